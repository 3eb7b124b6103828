import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAction } from '@/components/ui/useAction';
import { useUserServices } from '@/lib/services/context';

export function TooShortOuting() {
  const { t } = useTranslation(['summary', 'common']);
  const { recorder } = useUserServices();
  const resume = useAction(recorder.resumeOuting);
  const discard = useAction(recorder.removeOuting);

  return (
    <Screen header={<ScreenHeader title={t('finished')} />}>
      <EmptyState
        icon={{ material: 'satellite-variant' }}
        title={t('tooShort.title')}
        message={t('tooShort.body')}
      >
        <Button icon="play" label={t('tooShort.resume')} onPress={resume.run} />
        <Button variant="danger" label={t('common:actions.delete')} onPress={discard.run} />
      </EmptyState>
    </Screen>
  );
}
