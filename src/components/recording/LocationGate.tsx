import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { reportError } from '@/lib/errors/reportError';
import { useLocationAccess } from '@/lib/location/usePermissions';
import { useServices } from '@/lib/services/context';
import type { LocationAccess } from '@/platform/location';

import { ReadySkeleton } from './ReadySkeleton';
import { StartPage } from './StartPage';
import { useOpenLocationSettings } from './useOpenLocationSettings';

const EXPLANATIONS = {
  undetermined: { textKey: 'required', icon: { material: 'map-marker' } },
  denied: { textKey: 'required', icon: { material: 'map-marker-off' } },
  approximate: { textKey: 'approximate', icon: { material: 'map-marker-question' } },
  servicesOff: { textKey: 'servicesOff', icon: { material: 'crosshairs-off' } },
} as const;

interface LocationGateProps {
  hasBackButton: boolean;
  children: ReactNode;
}

/** Renders `children` once precise location is available, and until then explains what is missing. */
export function LocationGate({ hasBackButton, children }: LocationGateProps) {
  const { data: access, error, refetch } = useLocationAccess();
  const refreshAccess = () => void refetch();

  if (access === 'granted') return children;
  if (!access && !error) return <ReadySkeleton />;
  return (
    <StartPage hasBackButton={hasBackButton}>
      {access ? (
        <AccessExplanation access={access} onAnswer={refreshAccess} />
      ) : (
        <ErrorState error={error} onRetry={refreshAccess} />
      )}
    </StartPage>
  );
}

interface AccessExplanationProps {
  access: Exclude<LocationAccess, 'granted'>;
  onAnswer: () => void;
}

function AccessExplanation({ access, onAnswer }: AccessExplanationProps) {
  const { t } = useTranslation(['recording', 'common']);
  const router = useRouter();
  const { location } = useServices().platform;
  const openLocationSettings = useOpenLocationSettings();
  const request = useMutation({
    mutationFn: () => location.requestAccess(),
    onSuccess: onAnswer,
    onError: reportError,
  });
  const { textKey, icon } = EXPLANATIONS[access];

  return (
    <EmptyState
      icon={icon}
      title={t(`access.${textKey}.title`)}
      message={t(`access.${textKey}.body`)}
    >
      {access === 'undetermined' ? (
        <Button
          label={t('common:actions.continue')}
          isLoading={request.isPending}
          onPress={request.mutate}
        />
      ) : (
        <Button
          icon="settings-outline"
          label={t('common:actions.openSettings')}
          onPress={() => openLocationSettings(access)}
        />
      )}
      <Button
        variant="secondary"
        label={t('access.planRoute')}
        onPress={() => router.navigate('/planner')}
      />
    </EmptyState>
  );
}
