import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import type { PublicRoute } from '@/lib/community/usePublicRoute';
import { useImageSource } from '@/lib/media/useImageSource';

interface AuthorLineProps {
  route: Pick<PublicRoute, 'author' | 'isOwn'>;
  /** Follows the name, which is truncated first. */
  caption?: string;
  isCompact?: boolean;
}

export function AuthorLine({
  route: { author, isOwn },
  caption,
  isCompact = false,
}: AuthorLineProps) {
  const { t } = useTranslation('community');
  const source = useImageSource(author.photoPath);
  const textProps = {
    variant: isCompact ? 'caption' : 'secondary',
    color: 'textCaption',
    numberOfLines: 1,
  } as const;

  return (
    <View style={styles.row}>
      <Avatar displayName={author.displayName} source={source} size={isCompact ? 22 : 26} />
      <Text {...textProps} style={styles.name}>
        {isOwn ? t('author.own') : (author.displayName ?? t('author.anonymous'))}
      </Text>
      {caption !== undefined && (
        <Text {...textProps} style={styles.caption}>
          · {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { flexShrink: 1, marginLeft: 3 },
  caption: { flexShrink: 0, maxWidth: '60%' },
});
