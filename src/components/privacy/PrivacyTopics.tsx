import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/lib/theme/tokens';

const TOPIC_ICONS = {
  'stored.account': 'person-outline',
  'stored.routes': 'trail-sign-outline',
  'stored.location': 'navigate-outline',
  'visible.shared': 'share-social-outline',
  'visible.providers': 'globe-outline',
  'retention.account': 'calendar-clear-outline',
  'retention.deletedRoute': 'trash-outline',
  'retention.signIn': 'key-outline',
  'rights.gdpr': 'shield-checkmark-outline',
  'rights.inApp': 'phone-portrait-outline',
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
          <View style={styles.texts}>
            <Text variant="bodyStrong">{t(`${topic}.title`)}</Text>
            <Text variant="secondary" color="textSecondary">
              {t(`${topic}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
});
