import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteFormSheet } from '@/components/routeForm/RouteFormSheet';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import { joinLabels } from '@/lib/format/joinLabels';
import { useFormatter } from '@/lib/format/useFormatter';
import type { Recording } from '@/lib/recording/recording';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { Coordinate } from '@/lib/routes/types';
import { useUserServices } from '@/lib/services/context';
import { spacing } from '@/lib/theme/tokens';

const MAX_LARGE_TITLE_LENGTH = 20;

interface SummaryTitleProps {
  recording: Recording;
  points: readonly Coordinate[];
}

export function SummaryTitle({ recording: { details, startedAtMs }, points }: SummaryTitleProps) {
  const { t } = useTranslation('summary');
  const { recorder } = useUserServices();
  const { formatLongDate } = useFormatter();
  const [isFormOpen, setIsFormOpen] = useState(false);

  async function applyValues(values: RouteFormValues) {
    await recorder.updateDetails(values);
    setIsFormOpen(false);
  }

  return (
    <View>
      <Overline>{joinLabels([t('finished'), formatLongDate(startedAtMs)])}</Overline>
      <View style={styles.row}>
        <Text
          role="heading"
          variant={details.name.length > MAX_LARGE_TITLE_LENGTH ? 'sheetTitle' : 'pageTitle'}
          style={styles.name}
        >
          {details.name}
        </Text>
        <IconButton
          variant="plain"
          icon="create-outline"
          label={t('edit')}
          onPress={() => setIsFormOpen(true)}
        />
      </View>
      {isFormOpen && (
        <RouteFormSheet
          title={t('editTitle')}
          kind="recorded"
          points={points}
          initialValues={details}
          onSubmit={applyValues}
          onClose={() => setIsFormOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.md },
  name: { flex: 1 },
});
