import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MapScreen } from '@/components/map/MapScreen';
import { MapSheet } from '@/components/map/MapSheet';
import { SportPicker } from '@/components/routeForm/SportPicker';
import { IconButton } from '@/components/ui/IconButton';
import { Overline } from '@/components/ui/Overline';
import { Text } from '@/components/ui/Text';
import type { FollowedRoute } from '@/lib/recording/outing';
import type { Bbox, Sport } from '@/lib/routes/types';
import type { LocationFix } from '@/platform/location';

import { FieldHeader } from './FieldHeader';
import { FollowedRouteLine } from './FollowedRouteLine';
import { LivePosition } from './LivePosition';
import { RecenterButton } from './RecenterButton';
import { StartButton } from './StartButton';
import { useFollowCamera } from './useFollowCamera';

interface ReadyLayoutProps {
  title: string;
  description: string;
  fix: LocationFix | null;
  initialSport: Sport;
  route: FollowedRoute | null;
  fitBbox?: Bbox;
  onClose?: () => void;
  onStarted?: () => void;
  /** The options below the sport. */
  children: ReactNode;
}

export function ReadyLayout({
  title,
  description,
  fix,
  initialSport,
  route,
  fitBbox,
  onClose,
  onStarted,
  children,
}: ReadyLayoutProps) {
  const { t } = useTranslation(['recording', 'common']);
  const [sport, setSport] = useState(initialSport);
  const { mapProps, isFollowing, followPosition } = useFollowCamera(fix, {
    isInitiallyFollowing: !fitBbox,
  });

  return (
    <MapScreen
      {...mapProps}
      fitBbox={fitBbox}
      topControls={
        <FieldHeader
          fix={fix}
          leadingButton={
            onClose && (
              <IconButton
                variant="map"
                icon="close"
                label={t('common:actions.close')}
                onPress={onClose}
              />
            )
          }
        />
      }
      bottomControls={
        !fitBbox && <RecenterButton isFollowing={isFollowing} onPress={followPosition} />
      }
      sheet={
        <MapSheet
          snapPoints={['header', 'content']}
          initialIndex={1}
          header={
            <View>
              <Overline>{t('ready.overline')}</Overline>
              <Text role="heading" variant="sheetTitle" numberOfLines={2}>
                {title}
              </Text>
              <Text variant="secondary" color="textSecondary">
                {description}
              </Text>
            </View>
          }
          footer={<StartButton sport={sport} route={route} onStarted={onStarted} />}
        >
          <SportPicker value={sport} onChange={setSport} />
          {children}
        </MapSheet>
      }
    >
      {route && <FollowedRouteLine points={route.points} />}
      {fix && <LivePosition fix={fix} />}
    </MapScreen>
  );
}
