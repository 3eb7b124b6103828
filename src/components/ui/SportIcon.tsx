import type { Sport } from '@/lib/routes/types';

import { Icon, type IconName, type IconProps } from './Icon';

export const SPORT_ICONS: Record<Sport, IconName> = {
  hike: { material: 'hiking' },
  trail: { material: 'run-fast' },
  bike: { material: 'bike' },
  other: { material: 'dots-horizontal' },
};

export function SportIcon({ sport, ...iconProps }: { sport: Sport } & Omit<IconProps, 'name'>) {
  return <Icon name={SPORT_ICONS[sport]} {...iconProps} />;
}
