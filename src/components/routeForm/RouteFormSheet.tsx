import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ModalSheet } from '@/components/ui/ModalSheet';
import type { SheetHeaderProps } from '@/components/ui/SheetHeader';
import { useDiscardGuard } from '@/components/ui/useDiscardGuard';
import { reportError } from '@/lib/errors/reportError';
import {
  routeFormSchema,
  type RouteFormValues,
  selectRouteFormValues,
} from '@/lib/routes/routeFormSchema';

import { RouteFormFields, type RouteFormFieldsProps } from './RouteFormFields';

interface RouteFormSheetProps extends SheetHeaderProps, Omit<RouteFormFieldsProps, 'control'> {
  initialValues: RouteFormValues;
  /** Shown above the fields. */
  notice?: string;
  /** A rejection is shown in the sheet, which keeps its values. */
  onSubmit: (values: RouteFormValues) => Promise<void>;
  /** For a caller that keeps unsaved values. Without it, closing with changes asks first. */
  onValuesChange?: (values: RouteFormValues) => void;
}

export function RouteFormSheet({
  kind,
  points,
  initialValues,
  notice,
  onSubmit,
  onValuesChange,
  onClose,
  ...headerProps
}: RouteFormSheetProps) {
  const { t } = useTranslation(['routeForm', 'common']);
  const { control, formState, handleSubmit, setError, subscribe } = useForm<RouteFormValues>({
    resolver: zodResolver(routeFormSchema),
    defaultValues: selectRouteFormValues(initialValues),
    mode: 'onChange',
  });
  const { errors, isDirty, isSubmitting } = formState;
  const confirmClose = useDiscardGuard(isDirty && !onValuesChange, onClose);

  const reportValues = useEffectEvent((values: RouteFormValues) => onValuesChange?.(values));
  useEffect(
    () =>
      subscribe({ formState: { values: true }, callback: ({ values }) => reportValues(values) }),
    [subscribe],
  );

  const submitForm = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      reportError(error);
      setError('root', { type: 'saveFailed' });
    }
  });

  function closeSheet() {
    // The planner saves once its legs are snapped: an edit made meanwhile would be saved too.
    if (!isSubmitting) confirmClose();
  }

  const footer = (
    <>
      {errors.root && <FieldError message={t('saveFailed')} />}
      <Button
        label={t('common:actions.save')}
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
      />
    </>
  );

  return (
    <ModalSheet {...headerProps} footer={footer} onClose={closeSheet}>
      {notice !== undefined && <Banner tone="neutral" icon="copy-outline" message={notice} />}
      <RouteFormFields control={control} kind={kind} points={points} />
    </ModalSheet>
  );
}
