import { useTranslation } from 'react-i18next';

import { ActionTile, ActionTileRow } from '@/components/ui/ActionTile';
import { canApplyEdit } from '@/lib/planner/planEdits';
import type { Planner } from '@/lib/planner/planner';
import { usePlan } from '@/lib/planner/usePlan';

const EDIT_ACTIONS = [
  { type: 'closeLoop', icon: 'sync' },
  { type: 'outAndBack', icon: 'swap-horizontal' },
  { type: 'reverse', icon: 'swap-vertical' },
] as const;

export function PlanActions({ planner, onOpenList }: { planner: Planner; onOpenList: () => void }) {
  const { t } = useTranslation('planner');
  const plan = usePlan(planner);
  const count = plan.waypoints.length;

  return (
    <ActionTileRow>
      <ActionTile
        label={t('actions.list', { count })}
        icon="list"
        isDisabled={count === 0}
        onPress={onOpenList}
      />
      {EDIT_ACTIONS.map(({ type, icon }) => (
        <ActionTile
          key={type}
          label={t(`actions.${type}`)}
          icon={icon}
          isDisabled={!canApplyEdit(plan, { type })}
          onPress={() => planner.editPlan({ type })}
        />
      ))}
    </ActionTileRow>
  );
}
