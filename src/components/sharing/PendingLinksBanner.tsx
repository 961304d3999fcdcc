import { useRecords } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { storedLinks } from '../../stores/sharing/storedLinks';
import { Banner } from '../common/Banner';

/** Says that links still work although their event was deleted or their sharing was stopped. */
export function PendingLinksBanner() {
  const { t } = useLocale();
  const count = useRecords(
    (data) => storedLinks.read(data).filter((link) => link.isRevoking).length,
  );
  if (count === 0) return null;
  return <Banner icon="time-outline" message={t('sharing.links.pending', { count })} />;
}
