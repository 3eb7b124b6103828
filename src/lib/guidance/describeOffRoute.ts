import type { TFunction } from 'i18next';

import type { Formatter } from '@/lib/format/createFormatter';

import type { Guidance } from './guidance';

/** The text shared by the off-route banner and its notification. */
export function describeOffRoute(
  guidance: Guidance,
  t: TFunction<'recording'>,
  formatter: Formatter,
): { title: string; body: string } {
  return {
    title: t(guidance.offRoute.hasReachedRoute ? 'offRoute.leftTitle' : 'offRoute.notReachedTitle'),
    body: t('offRoute.body', {
      distance: formatter.formatShortDistance(guidance.deviationM).text,
      direction: formatter.formatDirection(guidance.bearingToRouteDeg),
    }),
  };
}
