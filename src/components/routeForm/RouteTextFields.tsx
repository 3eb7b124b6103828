import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { useFormatter } from '@/lib/format/useFormatter';
import { MAX_DESCRIPTION_LENGTH, MAX_NAME_LENGTH } from '@/lib/routes/limits';
import type { RouteFormValues } from '@/lib/routes/routeFormSchema';

/** The counter takes width from the text, so it appears only near the limit. */
const DESCRIPTION_COUNTER_MIN_LENGTH = 0.9 * MAX_DESCRIPTION_LENGTH;

export function RouteNameField({ control }: { control: Control<RouteFormValues> }) {
  const { t } = useTranslation('routeForm');
  const { field, fieldState } = useController({ control, name: 'name' });
  const { ref, value, onChange } = field;
  const errorKey = fieldState.error?.type === 'too_big' ? 'nameTooLong' : 'nameRequired';

  return (
    <TextField
      ref={ref}
      label={t('name')}
      placeholder={t('namePlaceholder')}
      value={value}
      onChangeText={onChange}
      characterLimit={MAX_NAME_LENGTH}
      returnKeyType="done"
      error={fieldState.error && t(errorKey, { limit: MAX_NAME_LENGTH })}
    />
  );
}

export function RouteDescriptionField({ control }: { control: Control<RouteFormValues> }) {
  const { t } = useTranslation('routeForm');
  const { formatNumber } = useFormatter();
  const { field, fieldState } = useController({ control, name: 'description' });
  const { ref, value, onChange } = field;

  return (
    <TextField
      ref={ref}
      multiline
      label={t('description')}
      placeholder={t('descriptionPlaceholder')}
      value={value}
      onChangeText={onChange}
      characterLimit={
        value.length >= DESCRIPTION_COUNTER_MIN_LENGTH ? MAX_DESCRIPTION_LENGTH : undefined
      }
      error={
        fieldState.error && t('descriptionTooLong', { limit: formatNumber(MAX_DESCRIPTION_LENGTH) })
      }
    />
  );
}
