import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Switch } from '@/components/ui/Switch';
import { isTooShortToTrim } from '@/lib/routes/privacyTrim';
import type { Coordinate } from '@/lib/routes/types';

interface PrivacyTrimSwitchProps {
  /** The track to trim, or undefined while it loads. */
  points: readonly Coordinate[] | undefined;
  value: boolean;
  onChange: (isEnabled: boolean) => void;
}

export function PrivacyTrimSwitch({ points, value, onChange }: PrivacyTrimSwitchProps) {
  const { t } = useTranslation('routeForm');
  const isTooShort = useMemo(() => isTooShortToTrim(points ?? []), [points]);

  return (
    <>
      <Switch
        label={t('privacyTrim.label')}
        description={t(value ? 'privacyTrim.enabled' : 'privacyTrim.disabled')}
        value={value}
        onChange={onChange}
      />
      {value && isTooShort && <Banner icon="eye-off-outline" message={t('privacyTrim.tooShort')} />}
    </>
  );
}
