import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { Coordinate, RouteKind } from '@/lib/routes/types';

import { PrivacyTrimSwitch } from './PrivacyTrimSwitch';
import { RouteDescriptionField, RouteNameField } from './RouteTextFields';
import { SportPicker } from './SportPicker';
import { VisibilityPicker } from './VisibilityPicker';

export interface RouteFormFieldsProps {
  control: Control<RouteFormValues>;
  kind: RouteKind;
  /** The route's track, or undefined while it loads. */
  points: readonly Coordinate[] | undefined;
}

export function RouteFormFields({ control, kind, points }: RouteFormFieldsProps) {
  const { t } = useTranslation('routeForm');
  const sport = useController({ control, name: 'sport' }).field;
  const visibility = useController({ control, name: 'visibility' }).field;
  const privacyTrim = useController({ control, name: 'isPrivacyTrimEnabled' }).field;

  return (
    <>
      <RouteNameField control={control} />
      <LabelledGroup label={t('sport')}>
        <SportPicker value={sport.value} onChange={sport.onChange} />
      </LabelledGroup>
      <RouteDescriptionField control={control} />
      <LabelledGroup label={t('visibility')}>
        <VisibilityPicker value={visibility.value} onChange={visibility.onChange} />
        <Text variant="caption" color="textCaption">
          {t(`visibilityHints.${kind}.${visibility.value}`)}
        </Text>
      </LabelledGroup>
      {visibility.value !== 'private' && (
        <PrivacyTrimSwitch
          points={points}
          value={privacyTrim.value}
          onChange={privacyTrim.onChange}
        />
      )}
    </>
  );
}

function LabelledGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Text aria-hidden variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
});
