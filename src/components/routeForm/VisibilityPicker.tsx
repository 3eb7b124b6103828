import { useTranslation } from 'react-i18next';

import { useRequireDisplayName } from '@/components/profile/useRequireDisplayName';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { VISIBILITIES, type Visibility } from '@/lib/routes/types';

interface VisibilityPickerProps {
  value: Visibility;
  onChange: (visibility: Visibility) => void;
}

export function VisibilityPicker({ value, onChange }: VisibilityPickerProps) {
  const { t } = useTranslation(['routeForm', 'common']);
  const { requireDisplayName, displayNameSheet } = useRequireDisplayName();
  const options = VISIBILITIES.map((visibility) => ({
    value: visibility,
    label: t(`common:visibility.${visibility}`),
  }));

  async function selectVisibility(visibility: Visibility) {
    if (await requireDisplayName(visibility)) onChange(visibility);
  }

  return (
    <>
      <SegmentedControl
        label={t('visibility')}
        options={options}
        value={value}
        onChange={(visibility) => void selectVisibility(visibility)}
      />
      {displayNameSheet}
    </>
  );
}
