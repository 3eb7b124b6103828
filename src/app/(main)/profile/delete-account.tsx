import { useTranslation } from 'react-i18next';

import { DeleteAccountButton } from '@/components/profile/DeleteAccountButton';
import { Banner } from '@/components/ui/Banner';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export default function DeleteAccountScreen() {
  const { t } = useTranslation('profile');

  return (
    <Screen
      header={<ScreenHeader title={t('deletion.title')} hasBackButton />}
      footer={<DeleteAccountButton />}
    >
      <Banner icon="warning-outline" message={t('deletion.warning')} />
      <Section title={t('deletion.immediately')}>
        <ListGroup>
          <ListRow icon="log-out-outline" label={t('deletion.devices')} />
          <ListRow icon="unlink-outline" label={t('deletion.sharing')} />
          <ListRow icon="phone-portrait-outline" label={t('deletion.phones')} />
        </ListGroup>
      </Section>
      <Section title={t('deletion.within30Days')}>
        <ListGroup>
          <ListRow icon="server-outline" label={t('deletion.servers')} />
        </ListGroup>
      </Section>
      <Text variant="secondary" color="textSecondary">
        {t('deletion.copies')}
      </Text>
    </Screen>
  );
}
