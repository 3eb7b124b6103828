import { Image } from 'expo-image';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthorLine } from '@/components/community/AuthorLine';
import { ElevationProfile } from '@/components/elevation/ElevationProfile';
import { useExportGpx } from '@/components/gpx/useExportGpx';
import { Photo } from '@/components/photos/Photo';
import { PhotoGallery } from '@/components/photos/PhotoGallery';
import { AlpineWarning } from '@/components/routeDetail/AlpineWarning';
import { RouteDescription } from '@/components/routeDetail/RouteDescription';
import { RouteHeading } from '@/components/routeDetail/RouteHeading';
import { RouteStats } from '@/components/routeDetail/RouteStats';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useGoBack } from '@/components/ui/useGoBack';
import type { PublicRoute } from '@/lib/community/usePublicRoute';
import { createThemedStyles } from '@/lib/theme/createThemedStyles';
import { radii, spacing } from '@/lib/theme/tokens';

import logoImage from '../../../assets/splash-icon.png';

/** A shared route without a session. Tiles need a token, so the map is the server's picture. */
export function GuestRouteDetail({
  route,
  shareToken,
}: {
  route: PublicRoute;
  shareToken: string;
}) {
  const styles = useStyles();
  const router = useRouter();
  const { t } = useTranslation('sharing');
  const exportGpx = useExportGpx(route, route.points);

  const footer = (
    <>
      <Text variant="secondary" color="textSecondary" align="center">
        {t('guest.invitation')}
      </Text>
      {/* Signing in removes the pushed screens from the stack, which returns to this link. */}
      <Button label={t('guest.signIn')} onPress={() => router.navigate('/sign-in?from=link')} />
    </>
  );

  return (
    <Screen header={<BrandHeader />} footer={footer}>
      <View style={styles.heading}>
        <RouteHeading route={route} points={route.points} />
        <AuthorLine route={route} caption={t('sharedByLink')} />
      </View>
      <RouteStats route={route} />
      <AlpineWarning waypoints={route.waypoints} />
      <View accessible role="img" aria-label={t('guest.map')} style={styles.map}>
        <Photo
          photo={`/s/${shareToken}/map.jpg`}
          contentFit="cover"
          placeholderColor="textCaption"
        />
      </View>
      <ElevationProfile points={route.points} />
      <PhotoGallery photos={route.photoPaths} />
      <RouteDescription description={route.description} />
      <Button
        variant="secondary"
        label={t('guest.export')}
        icon={{ material: 'file-export-outline' }}
        onPress={exportGpx}
      />
    </Screen>
  );
}

function BrandHeader() {
  const styles = useStyles();
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View style={styles.header}>
      <Image aria-hidden source={logoImage} style={styles.logo} />
      <Text variant="heading" style={styles.appName}>
        {t('appName')}
      </Text>
      <IconButton label={t('actions.close')} icon="close" onPress={goBack} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  logo: { width: 32, height: 32 },
  appName: { flex: 1 },
  heading: { gap: 6, paddingTop: spacing.sm },
  map: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
}));
