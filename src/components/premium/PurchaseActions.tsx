import { useLocale } from '../../hooks/useStores';
import type { Plan } from '../../services/billing/BillingService';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import type { IconName } from '../common/Icon';
import type { PurchaseNotice } from './usePurchase';

const NOTICE_ICONS: Record<PurchaseNotice, IconName> = {
  pending: 'hourglass-outline',
  cancelled: 'information-circle-outline',
  failed: 'alert-circle-outline',
  notFound: 'search-outline',
  unreachable: 'cloud-offline-outline',
};

function NoticeBanner({ notice }: { notice: PurchaseNotice }) {
  const { t } = useLocale();
  return (
    <Banner
      icon={NOTICE_ICONS[notice]}
      message={t(`premium.notices.${notice}`)}
      isWarning={notice === 'failed'}
    />
  );
}

interface PurchaseActionsProps {
  /** Undefined while the plans are loading or unavailable. */
  plan: Plan | undefined;
  isUnavailable: boolean;
  isRunning: boolean;
  notice: PurchaseNotice | null;
  onPurchase(productId: string): void;
  onRetry(): void;
}

export function PurchaseActions({
  plan,
  isUnavailable,
  isRunning,
  notice,
  onPurchase,
  onRetry,
}: PurchaseActionsProps) {
  const { t } = useLocale();
  if (isUnavailable) {
    return (
      <>
        <NoticeBanner notice={notice ?? 'unreachable'} />
        <Button label={t('common.retry')} icon="refresh" isLoading={isRunning} onPress={onRetry} />
      </>
    );
  }
  return (
    <>
      {notice && <NoticeBanner notice={notice} />}
      <Button
        label={t('premium.subscribe')}
        isLoading={isRunning}
        isDisabled={!plan || notice === 'pending'}
        onPress={() => plan && onPurchase(plan.productId)}
      />
      {plan && (
        <AppText variant="caption" tone="textSecondary" isCentered>
          {t('premium.renewalTerms', { price: plan.price })}
        </AppText>
      )}
    </>
  );
}
