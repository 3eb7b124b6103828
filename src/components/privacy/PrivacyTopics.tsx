import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DescribedLabel } from '@/components/ui/DescribedLabel';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { spacing } from '@/lib/theme/tokens';

const TOPIC_ICONS = {
  'stored.account': 'person-outline',
  'stored.routes': 'trail-sign-outline',
  'stored.location': 'navigate-outline',
  'stored.device': 'phone-portrait-outline',
  'visible.shared': 'share-social-outline',
  'visible.providers': 'globe-outline',
  'retention.account': 'calendar-clear-outline',
  'retention.deletedRoute': 'trash-outline',
  'retention.signIn': 'key-outline',
  'rights.gdpr': 'shield-checkmark-outline',
  'rights.inApp': 'options-outline',
  'credits.ign': 'map-outline',
  'credits.osm': 'people-outline',
} as const;

export function PrivacyTopics({ topics }: { topics: (keyof typeof TOPIC_ICONS)[] }) {
  const { t } = useTranslation('privacy');

  return (
    <ListGroup>
      {topics.map((topic) => (
        <View key={topic} accessible style={styles.topic}>
          <Icon name={TOPIC_ICONS[topic]} color="textSecondary" />
          <DescribedLabel label={t(`${topic}.title`)} description={t(`${topic}.text`)} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
});
