import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { reportError } from '@/lib/errors/reportError';
import type { RouteRecord } from '@/lib/routes/routeRecord';
import { useRoute } from '@/lib/routes/useRoute';
import { useUserServices } from '@/lib/services/context';
import { useManualSync } from '@/lib/sync/useManualSync';
import { type Tone, toneColors } from '@/lib/theme/colors';
import { radii, spacing } from '@/lib/theme/tokens';
import { useColor } from '@/lib/theme/useColor';

import { describeSyncState } from './describeSyncState';
import { SYNC_STATE_APPEARANCES } from './syncAppearances';

interface SyncNoticeProps {
  route: RouteRecord;
}

/** Explains a rejected route or a conflict copy. Showing a copy marks it as opened. */
export function SyncNotice({ route }: SyncNoticeProps) {
  if (route.syncState === 'local') return <RejectionNotice route={route} />;
  return route.conflictRouteId === null ? null : <ConflictNotice key={route.id} route={route} />;
}

function RejectionNotice({ route }: SyncNoticeProps) {
  const { t } = useTranslation('sync');
  const { syncNow, isSyncing } = useManualSync();

  return (
    <Notice
      {...SYNC_STATE_APPEARANCES.local}
      title={t('notice.rejectedTitle')}
      message={describeSyncState(t, route)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={t('actions.retry', { ns: 'common' })}
        isLoading={isSyncing}
        onPress={syncNow}
        style={styles.action}
      />
    </Notice>
  );
}

function ConflictNotice({ route }: SyncNoticeProps) {
  const { t } = useTranslation('sync');
  const router = useRouter();
  const { routes } = useUserServices();
  const otherVersion = useRoute(route.conflictRouteId);
  const [isFirstVisit] = useState(route.syncState === 'conflict');
  const { icon } = SYNC_STATE_APPEARANCES.conflict;
  const openOtherVersion = () => router.navigate(`/routes/${route.conflictRouteId}`);

  useEffect(() => {
    routes.markConflictCopyOpened(route.id).catch(reportError);
  }, [routes, route.id]);

  // The user can keep both versions, so later visits show only a link, and only while it has a target.
  if (!isFirstVisit) {
    return otherVersion ? (
      <Banner
        icon={icon}
        tone="neutral"
        message={t('notice.conflictTitle')}
        actionLabel={t('notice.openOtherVersion')}
        onPress={openOtherVersion}
      />
    ) : null;
  }
  return (
    <Notice
      icon={icon}
      tone="warning"
      title={t('notice.conflictTitle')}
      message={t(otherVersion ? 'notice.conflictMessage' : 'notice.conflictWithoutOtherVersion')}
    >
      {otherVersion && (
        <Button
          variant="secondary"
          label={t('notice.openOtherVersion')}
          onPress={openOtherVersion}
          style={styles.action}
        />
      )}
    </Notice>
  );
}

interface NoticeProps {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  children: ReactNode;
}

function Notice({ children, ...bannerProps }: NoticeProps) {
  const backgroundColor = useColor(toneColors[bannerProps.tone].background);

  return (
    <View style={[styles.notice, { backgroundColor }]}>
      <Banner {...bannerProps} style={styles.banner} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: spacing.xs, borderRadius: radii.card, overflow: 'hidden' },
  banner: { alignItems: 'flex-start', paddingVertical: spacing.md },
  action: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
