import { useTranslation } from 'react-i18next';

import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { MapSheet } from '@/components/map/MapSheet';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Stat, StatRow } from '@/components/ui/Stat';
import { useIsShortScreen } from '@/components/ui/useIsShortScreen';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Planner } from '@/lib/planner/planner';
import { usePlanStats } from '@/lib/planner/usePlanStats';
import { MAX_POINT_COUNT } from '@/lib/routes/limits';

import { PlanActions } from './PlanActions';
import { PlannerHint } from './PlannerHint';

const SNAP_POINTS = ['header', 'content'] as const;
const PROFILE_HEIGHTS = { regular: 92, short: 64 };

interface PlannerSheetProps {
  planner: Planner;
  onOpenList: () => void;
  onSave: () => void;
}

export function PlannerSheet({ planner, onOpenList, onSave }: PlannerSheetProps) {
  const { t } = useTranslation(['planner', 'common']);
  const { formatDistance, formatDuration, formatElevation, formatNumber } = useFormatter();
  const stats = usePlanStats(planner);
  const isShortScreen = useIsShortScreen();
  const profileHeight = isShortScreen ? PROFILE_HEIGHTS.short : PROFILE_HEIGHTS.regular;

  const statRow = (
    <StatRow>
      <Stat label={t('common:stats.distance')} value={formatDistance(stats.distanceM)} />
      <Stat label={t('common:stats.climb')} value={formatElevation(stats.climbM)} />
      <Stat label={t('common:stats.descent')} value={formatElevation(stats.descentM)} />
      <Stat
        label={t('common:stats.estimatedDuration')}
        shortLabel={t('common:stats.duration')}
        value={formatDuration(stats.durationS)}
      />
    </StatRow>
  );
  const footer = (
    <>
      {stats.sizeError === 'tooManyPoints' && (
        <FieldError message={t('tooManyPoints', { limit: formatNumber(MAX_POINT_COUNT) })} />
      )}
      <Button
        label={t(planner.target.type === 'copy' ? 'save.copy' : 'save.route')}
        isDisabled={stats.sizeError !== null}
        onPress={onSave}
      />
    </>
  );

  const hasLine = stats.sizeError !== 'tooFewPoints';
  const profile = hasLine ? (
    <ElevationProfile
      points={stats.points}
      height={profileHeight}
      isLoading={stats.isResolving}
      onScrub={planner.setScrubbedCoordinate}
    />
  ) : (
    <PlannerHint hasStart={stats.points.length > 0} minHeight={profileHeight} />
  );
  const actions = <PlanActions planner={planner} onOpenList={onOpenList} />;

  if (isShortScreen) {
    // The sheet opens lowered, to leave room for the map: it shows the hint, then the actions.
    const header = (
      <>
        {statRow}
        {hasLine ? actions : profile}
      </>
    );
    return (
      <MapSheet snapPoints={SNAP_POINTS} header={header} footer={footer}>
        {hasLine ? profile : actions}
      </MapSheet>
    );
  }
  return (
    <MapSheet snapPoints={SNAP_POINTS} initialIndex={1} header={statRow} footer={footer}>
      {profile}
      {actions}
    </MapSheet>
  );
}
