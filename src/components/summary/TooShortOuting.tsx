import { useTranslation } from 'react-i18next';

import { useResumeOuting } from '@/components/recording/useResumeOuting';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/components/ui/useAction';
import { useUserServices } from '@/lib/services/context';

export function TooShortOuting() {
  const { t } = useTranslation(['summary', 'common']);
  const { recorder } = useUserServices();
  const resumeOuting = useResumeOuting();
  const discard = useAction(recorder.removeOuting);

  return (
    <Screen header={<ScreenHeader title={t('finished')} />}>
      <EmptyState
        icon={{ material: 'satellite-variant' }}
        title={t('tooShort.title')}
        message={t('tooShort.body')}
      >
        <Button icon="play" label={t('tooShort.resume')} onPress={resumeOuting} />
        <Button variant="danger" label={t('common:actions.delete')} onPress={discard.run} />
      </EmptyState>
    </Screen>
  );
}
