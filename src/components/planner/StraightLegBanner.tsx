import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '@/components/ui/Banner';
import { useIsOnline } from '@/lib/network/useIsOnline';
import type { Planner } from '@/lib/planner/planner';
import { isSnapRefusal } from '@/lib/planner/snapApi';
import { usePlan } from '@/lib/planner/usePlan';

interface StraightLegBannerProps {
  planner: Planner;
  style: StyleProp<ViewStyle>;
}

/** Says why legs do not follow trails, and offers a retry where one can succeed. */
export function StraightLegBanner({ planner, style }: StraightLegBannerProps) {
  const { t } = useTranslation(['planner', 'common']);
  const isOnline = useIsOnline();
  const isSnapEnabled = useStore(planner.store, (state) => state.isSnapEnabled);
  const errorCode = useStore(planner.store, (state) => state.snapErrorCode);
  const retryableCount = usePlan(planner).legs.filter((leg) => leg.canRetrySnap).length;
  const appearance = { icon: 'information-circle-outline', style } as const;

  if (isSnapEnabled && !isOnline) {
    return <Banner {...appearance} message={t('straightLeg.offline')} />;
  }
  if (errorCode !== null && isSnapRefusal(errorCode)) {
    return <Banner {...appearance} message={t(`straightLeg.${errorCode}`)} />;
  }
  if (!isSnapEnabled || retryableCount === 0) return null;

  const cause = errorCode === 'network_error' ? errorCode : 'unavailable';
  return (
    <Banner
      {...appearance}
      message={
        errorCode === null
          ? t('straightLeg.retryable', { count: retryableCount })
          : t(`straightLeg.${cause}`)
      }
      actionLabel={t('common:actions.retry')}
      onPress={() => planner.editPlan({ type: 'retrySnaps' })}
    />
  );
}
