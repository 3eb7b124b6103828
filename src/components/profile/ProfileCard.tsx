import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { User } from '@/lib/auth/session';
import { useImageSource } from '@/lib/media/useImageSource';
import { spacing } from '@/lib/theme/tokens';

import { ActivityTotals } from './ActivityTotals';
import { ProfileSheet } from './ProfileSheet';

export function ProfileCard({ user }: { user: User }) {
  const { t } = useTranslation('profile');
  const photoSource = useImageSource(user.photoKey);
  const [isEditing, setIsEditing] = useState(false);
  const startEditing = () => setIsEditing(true);

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar displayName={user.displayName} source={photoSource} size={64} />
        <Touchable onPress={startEditing} style={styles.texts}>
          {user.displayName === null ? (
            <Text variant="heading" color="textCaption">
              {t('unnamed')}
            </Text>
          ) : (
            <Text variant="sheetTitle" numberOfLines={2}>
              {user.displayName}
            </Text>
          )}
          {user.email !== null && (
            <Text
              variant="secondary"
              color="textSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {user.email}
            </Text>
          )}
        </Touchable>
        <IconButton label={t('form.editTitle')} icon="create-outline" onPress={startEditing} />
      </View>
      <ActivityTotals />
      {isEditing && (
        <ProfileSheet title={t('form.editTitle')} user={user} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
});
