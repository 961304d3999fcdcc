import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { MAX_ACCOUNT_PHOTO_COUNT } from '../../domain/sync/protocol';
import { MINUTE_MS } from '../../domain/time/localTime';
import { useDevice, useLocale, useSettings, useStores } from '../../hooks/useStores';
import { type SyncObstacle, useSync, useSyncObstacle } from '../../hooks/useSync';
import { usePalette } from '../../hooks/useTheme';
import { useTick } from '../../hooks/useTick';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { formatInstant } from '../../i18n/syncText';
import type { SyncStatus } from '../../stores/sync/syncStatus';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { type SyncNotice, SyncNoticeBanner } from './SyncNoticeBanner';
import { TransferProgress } from './TransferProgress';

function listNotices(status: SyncStatus, obstacle: SyncObstacle | null): SyncNotice[] {
  const reasons = Object.values(status.rejectedEdits).map(({ reason }) => reason);
  const notices: (SyncNotice | false | null)[] = [
    obstacle,
    reasons.includes('premiumRequired') && 'premiumRequired',
    reasons.some((reason) => reason !== 'premiumRequired') && 'rejected',
    status.isPhotoQuotaReached && 'photoQuota',
    status.hasUnreadableRecords && 'newerVersion',
  ];
  return notices.filter((notice) => typeof notice === 'string');
}

function LastSyncRow() {
  const locale = useLocale();
  const timeZone = useDevice((device) => device.timeZone);
  const lastSyncAt = useSettings((settings) => settings.lastSyncAt);
  const isRecent = useTick((nowMs) => Math.abs(nowMs - Date.parse(lastSyncAt ?? '')) < MINUTE_MS);

  function formatLastSync(): string {
    if (lastSyncAt === null) return locale.t('sync.never');
    return isRecent ? locale.t('sync.justNow') : formatInstant(locale, lastSyncAt, timeZone);
  }

  return <Row icon="time-outline" label={locale.t('sync.lastSync')} value={formatLastSync()} />;
}

function PendingRow() {
  const { t } = useLocale();
  const { pendingCount, queuedPhotoCount } = useSync((sync) => sync);
  const [first = t('sync.nothingWaiting'), second] = [
    ...(pendingCount > 0 ? [t('sync.changeCount', { count: pendingCount })] : []),
    ...(queuedPhotoCount > 0 ? [t('sync.photoCount', { count: queuedPhotoCount })] : []),
  ];
  const value = second ? t('common.list', { first, second }) : first;
  return <Row icon="cloud-upload-outline" label={t('sync.waiting')} value={value} />;
}

function SyncNowRow() {
  const palette = usePalette();
  const { t } = useLocale();
  const isOnline = useDevice((device) => device.isOnline);
  const { isSyncing, progress, retry } = useSync((sync) => sync);
  if (progress) {
    return (
      <SectionBlock>
        <TransferProgress {...progress} />
      </SectionBlock>
    );
  }
  return (
    <Row
      icon="sync-outline"
      label={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
      isDisabled={!isOnline}
      trailing={isSyncing ? <ActivityIndicator aria-hidden color={palette.accent} /> : null}
      onPress={retry}
    />
  );
}

export function SyncSection() {
  const { t } = useLocale();
  const updateSettings = useUpdateSettings();
  const isSignedIn = useStore(useStores().account, ({ user }) => user !== null);
  const isOn = useSettings(({ syncOn }) => syncOn) && isSignedIn;
  const status = useSync((sync) => sync);
  const recordObstacle = useSyncObstacle();
  const photoObstacle = useSyncObstacle('photos');
  const offDescription = t(isSignedIn ? 'sync.off' : 'sync.signedOut');

  return (
    <>
      <Section
        title={t('sync.title')}
        footnote={isOn ? t('sync.photoLimit', { max: MAX_ACCOUNT_PHOTO_COUNT }) : undefined}
      >
        <SwitchRow
          icon="cloud-outline"
          label={t('sync.toggle')}
          description={isOn ? undefined : offDescription}
          isOn={isOn}
          isDisabled={!isSignedIn}
          onChange={(syncOn) => updateSettings({ syncOn })}
        />
        {isSignedIn && <LastSyncRow />}
        {isSignedIn && <PendingRow />}
        {isOn && <SyncNowRow />}
      </Section>
      {isOn &&
        listNotices(status, recordObstacle ?? photoObstacle).map((notice) => (
          <SyncNoticeBanner key={notice} notice={notice} />
        ))}
    </>
  );
}
