import { useTranslation } from 'react-i18next';

import { OperatorContact } from '@/components/privacy/OperatorContact';
import { PrivacyTopics } from '@/components/privacy/PrivacyTopics';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';

export default function PrivacyScreen() {
  const { t } = useTranslation('privacy');

  return (
    <Screen header={<ScreenHeader title={t('title')} hasBackButton />}>
      <Text color="textSecondary">{t('summary')}</Text>
      <Section title={t('stored.title')}>
        <PrivacyTopics
          topics={['stored.account', 'stored.routes', 'stored.location', 'stored.device']}
        />
      </Section>
      <Section title={t('visible.title')}>
        <PrivacyTopics topics={['visible.shared', 'visible.providers']} />
      </Section>
      <Section title={t('retention.title')}>
        <PrivacyTopics
          topics={['retention.account', 'retention.deletedRoute', 'retention.signIn']}
        />
      </Section>
      <Section title={t('rights.title')}>
        <PrivacyTopics topics={['rights.gdpr', 'rights.inApp']} />
        <OperatorContact />
      </Section>
      <Section title={t('credits.title')}>
        <PrivacyTopics topics={['credits.ign', 'credits.osm']} />
      </Section>
    </Screen>
  );
}
