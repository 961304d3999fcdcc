import { useLocale } from '../../hooks/useStores';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** A subscriber's current period, and the way to the store's own page. */
export function SubscriptionRows() {
  const { t } = useLocale();
  const { periodText, canManage, manageSubscription } = useSubscriptionStatus();
  return (
    <>
      <Row
        icon="sparkles"
        label={t('premium.name')}
        description={periodText}
        trailing={<Icon name="checkmark-circle" tone="accent" />}
      />
      {canManage && (
        <Row
          icon="card-outline"
          label={t('premium.manage')}
          trailing={<Icon name="open-outline" size={18} tone="textSecondary" />}
          onPress={manageSubscription}
        />
      )}
    </>
  );
}
