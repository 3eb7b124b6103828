import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { UNITS } from '@/lib/format/units';
import { LANGUAGES } from '@/lib/i18n/languages';
import { usePreferences } from '@/lib/preferences/usePreferences';
import { useServices, useUserServices } from '@/lib/services/context';
import { APPEARANCES } from '@/lib/theme/theme';

import { PreferenceRow } from './PreferenceRow';

const APPEARANCE_ICONS = {
  system: 'contrast',
  light: 'sunny-outline',
  dark: 'moon-outline',
} as const;

export function PreferencesSection() {
  const { t } = useTranslation(['profile', 'common']);
  const { preferences } = useServices();
  const { account } = useUserServices();
  const values = usePreferences();

  const unitOptions = UNITS.map((value) => ({ value, label: t(`units.${value}`) }));
  const languageOptions = LANGUAGES.map((value) => ({
    value,
    label: t(`common:languages.${value}`),
  }));
  const appearanceOptions = APPEARANCES.map((value) => ({
    value,
    label: t(`appearance.${value}`),
    description: value === 'system' ? t('appearance.systemDescription') : undefined,
    icon: APPEARANCE_ICONS[value],
  }));

  return (
    <Section title={t('preferences')}>
      <ListGroup>
        <PreferenceRow
          icon="speedometer-outline"
          title={t('units.title')}
          subtitle={t('units.subtitle')}
          options={unitOptions}
          value={values.units}
          onSave={account.setUnits}
        />
        <PreferenceRow
          icon="language-outline"
          title={t('language')}
          options={languageOptions}
          value={values.language}
          onSave={(language) => preferences.update({ language })}
        />
        <PreferenceRow
          icon="contrast"
          title={t('appearance.title')}
          options={appearanceOptions}
          value={values.appearance}
          onSave={(appearance) => preferences.update({ appearance })}
        />
      </ListGroup>
    </Section>
  );
}
