import { useTranslation } from 'react-i18next';

import { useRequireDisplayName } from '@/components/profile/useRequireDisplayName';
import { PrivacyTrimSwitch } from '@/components/routeForm/PrivacyTrimSwitch';
import { Button } from '@/components/ui/Button';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { RadioCard } from '@/components/ui/RadioCard';
import { useAction } from '@/components/ui/useAction';
import type { RouteRecord, RouteSharing } from '@/lib/routes/routeRecord';
import { VISIBILITIES, type TrackPoint } from '@/lib/routes/types';
import { useServices, useUserServices } from '@/lib/services/context';
import { getShareStatus } from '@/lib/sharing/shareStatus';

import { PendingShareBanner } from './PendingShareBanner';
import { VISIBILITY_ICONS } from './visibilityIcons';

interface ShareSheetProps {
  route: RouteRecord;
  points: TrackPoint[];
  onClose: () => void;
}

export function ShareSheet({ route, points, onClose }: ShareSheetProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { api, platform } = useServices();
  const { routes } = useUserServices();
  const { requireDisplayName, displayNameSheet } = useRequireDisplayName();
  const status = getShareStatus(route);

  const changeSharing = useAction(async (changes: Partial<RouteSharing>) => {
    if (changes.visibility && !(await requireDisplayName(changes.visibility))) return;
    await routes.setSharing(route.id, changes);
  });
  const sendLink = useAction(async () => {
    if (status.type !== 'shared') return;
    await platform.shareSheet.shareText(
      t('message', { name: route.name, url: api.buildUrl(status.path) }),
    );
  });

  const footer = (
    <>
      <PendingShareBanner route={route} />
      <Button
        label={t('sendLink')}
        icon="share-social-outline"
        isDisabled={status.type !== 'shared'}
        onPress={sendLink.run}
      />
    </>
  );

  return (
    <>
      <ModalSheet
        title={t('common:actions.share')}
        subtitle={route.name}
        footer={footer}
        onClose={onClose}
      >
        {VISIBILITIES.map((visibility) => (
          <RadioCard
            key={visibility}
            label={t(`common:visibility.${visibility}`)}
            description={t(`audience.${visibility}`)}
            icon={VISIBILITY_ICONS[visibility]}
            isSelected={visibility === route.visibility}
            onPress={() => changeSharing.run({ visibility })}
          />
        ))}
        <PrivacyTrimSwitch
          points={points}
          value={route.isPrivacyTrimEnabled}
          onChange={(isPrivacyTrimEnabled) => changeSharing.run({ isPrivacyTrimEnabled })}
        />
      </ModalSheet>
      {displayNameSheet}
    </>
  );
}
