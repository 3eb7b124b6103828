import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RouteNameField } from '@/components/routeForm/RouteTextFields';
import { SportPicker } from '@/components/routeForm/SportPicker';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useToast } from '@/components/ui/useToast';
import { buildImportedRoute } from '@/lib/gpx/buildImportedRoute';
import type { GpxImport, GpxSource } from '@/lib/gpx/readGpxFile';
import { useFilledPoints } from '@/lib/gpx/useGpxImport';
import { routeFormSchema, type RouteFormValues } from '@/lib/routes/routeFormSchema';
import type { RouteKind } from '@/lib/routes/types';
import { useServices, useUserServices } from '@/lib/services/context';

import { ImportNotices } from './ImportNotices';
import { ImportPreview } from './ImportPreview';

const KINDS: RouteKind[] = ['planned', 'recorded'];

export function ImportForm({ gpx, source }: { gpx: GpxImport; source: GpxSource }) {
  const router = useRouter();
  const { t } = useTranslation('gpx');
  const { showSuccess } = useToast();
  const { media, routes } = useUserServices();
  const { points, isFilling } = useFilledPoints(source, gpx.points);
  // With a fixed id, a double tap saves one route.
  const [routeId] = useState(useServices().createId);
  const [kind, setKind] = useState<RouteKind>('planned');
  const { control, handleSubmit } = useForm<RouteFormValues>({
    resolver: zodResolver(routeFormSchema),
    mode: 'onChange',
    defaultValues: {
      name: gpx.name ?? t('defaultName'),
      sport: gpx.sport ?? 'hike',
      description: gpx.description,
      visibility: 'private',
      isPrivacyTrimEnabled: false,
    },
  });
  const sport = useController({ control, name: 'sport' }).field;

  const save = useAction(async (values: RouteFormValues) => {
    const fileKey = await media.importFile(source.uri, 'gpx');
    await routes.createRoute({
      ...buildImportedRoute({ ...gpx, points }, values, kind),
      id: routeId,
      fileKey,
    });
    showSuccess(t('saved'));
    router.replace(`/routes/${routeId}`);
  });

  return (
    <Screen
      header={<ScreenHeader hasBackButton title={t('title')} />}
      footer={
        <Button
          label={t('save')}
          isLoading={save.isPending}
          onPress={() => void handleSubmit(save.run)()}
        />
      }
    >
      <ImportPreview
        points={points}
        sport={sport.value}
        durationS={kind === 'recorded' ? gpx.durationS : null}
        isFilling={isFilling}
      />
      <ImportNotices gpx={gpx} />
      {gpx.durationS !== null && (
        <>
          <Text variant="label" color="textSecondary">
            {t('kind.label')}
          </Text>
          <SegmentedControl
            label={t('kind.label')}
            options={KINDS.map((value) => ({ value, label: t(`kind.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
        </>
      )}
      <RouteNameField control={control} />
      <SportPicker value={sport.value} onChange={sport.onChange} />
    </Screen>
  );
}
