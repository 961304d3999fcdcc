import { useLocale } from '../../hooks/useStores';
import { Banner } from '../common/Banner';
import type { IconName } from '../common/Icon';

const NOTICE_ICONS = {
  offline: 'cloud-offline-outline',
  unreachable: 'cloud-offline-outline',
  signInExpired: 'key-outline',
  rejected: 'phone-portrait-outline',
  premiumRequired: 'phone-portrait-outline',
  photoQuota: 'images-outline',
  newerVersion: 'arrow-up-circle-outline',
} satisfies Record<string, IconName>;

export type SyncNotice = keyof typeof NOTICE_ICONS;

export function SyncNoticeBanner({ notice }: { notice: SyncNotice }) {
  const { t } = useLocale();
  return <Banner icon={NOTICE_ICONS[notice]} message={t(`sync.notices.${notice}`)} />;
}
