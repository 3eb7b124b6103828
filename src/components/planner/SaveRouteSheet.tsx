import { useTranslation } from 'react-i18next';

import { RouteFormSheet } from '@/components/routeForm/RouteFormSheet';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Planner } from '@/lib/planner/planner';
import { usePlanStats } from '@/lib/planner/usePlanStats';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';

interface SaveRouteSheetProps {
  planner: Planner;
  onSubmit: (values: RouteFormValues) => Promise<void>;
  onClose: () => void;
}

export function SaveRouteSheet({ planner, onSubmit, onClose }: SaveRouteSheetProps) {
  const { t } = useTranslation('planner');
  const { formatClimb, formatDistance, formatDuration } = useFormatter();
  const { points, distanceM, climbM, durationS } = usePlanStats(planner);
  const isCopy = planner.target.type === 'copy';

  return (
    <RouteFormSheet
      title={t('save.route')}
      subtitle={joinLabels([
        formatDistance(distanceM).text,
        formatClimb(climbM),
        formatDuration(durationS),
      ])}
      notice={isCopy ? t('save.copyNotice') : undefined}
      kind="planned"
      points={points}
      initialValues={planner.getDraft().formValues}
      onValuesChange={planner.updateFormValues}
      onSubmit={onSubmit}
      onClose={onClose}
    />
  );
}
