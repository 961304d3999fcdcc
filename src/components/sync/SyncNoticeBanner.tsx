import { useLocale } from '../../hooks/useStores';
import type { TranslationKey } from '../../i18n/translate';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';

const NOTICES = {
  offline: { icon: 'cloud-offline-outline', messageKey: 'sync.notices.offline' },
  unreachable: { icon: 'cloud-offline-outline', messageKey: 'sync.notices.unreachable' },
  signInExpired: { icon: 'key-outline', messageKey: 'sync.notices.signInExpired' },
  // Shown only while this device's own deletion is unfinished. Any other deletion signs it out.
  accountDeleted: { icon: 'trash-outline', messageKey: 'account.deletion.failed' },
  storageFull: { icon: 'phone-portrait-outline', messageKey: 'errors.storageFull' },
  rejected: { icon: 'phone-portrait-outline', messageKey: 'sync.notices.rejected' },
  premiumRequired: { icon: 'phone-portrait-outline', messageKey: 'sync.notices.premiumRequired' },
  photoQuota: { icon: 'images-outline', messageKey: 'sync.notices.photoQuota' },
  newerVersion: { icon: 'arrow-up-circle-outline', messageKey: 'sync.notices.newerVersion' },
} as const satisfies Record<string, { icon: IconName; messageKey: TranslationKey }>;

export type SyncNotice = keyof typeof NOTICES;

export function SyncNoticeBanner({ notice }: { notice: SyncNotice }) {
  const { t } = useLocale();
  const { icon, messageKey } = NOTICES[notice];
  return <Banner icon={icon} message={t(messageKey)} />;
}
