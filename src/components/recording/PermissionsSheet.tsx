import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Text } from '@/components/ui/Text';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, sizes, spacing } from '@/lib/theme/tokens';

interface PermissionsSheetProps {
  onContinue: () => void;
  onClose: () => void;
}

export function PermissionsSheet({ onContinue, onClose }: PermissionsSheetProps) {
  const { t } = useTranslation(['recording', 'common']);

  return (
    <ModalSheet
      title={t('permissions.title')}
      subtitle={t('permissions.subtitle')}
      onClose={onClose}
      footer={<Button label={t('common:actions.continue')} onPress={onContinue} />}
    >
      <PermissionReason
        icon="location-outline"
        title={t('permissions.locationTitle')}
        body={t('permissions.locationBody')}
      />
      <PermissionReason
        icon="notifications-outline"
        title={t('permissions.notificationsTitle')}
        body={t('permissions.notificationsBody')}
      />
    </ModalSheet>
  );
}

function PermissionReason({ icon, title, body }: { icon: IconName; title: string; body: string }) {
  const styles = useStyles();

  return (
    <View style={styles.reason}>
      <View style={styles.iconDisc}>
        <Icon name={icon} color="accentText" />
      </View>
      <View style={styles.texts}>
        <Text variant="title">{title}</Text>
        <Text variant="secondary" color="textSecondary">
          {body}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  reason: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.xs },
  iconDisc: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  texts: { flex: 1, gap: 2 },
}));
