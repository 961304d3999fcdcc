import { useNavigation } from '@react-navigation/native';

import { useAction } from '../../hooks/useAction';
import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useIsPremium, useLocale, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SubscriptionRows } from './SubscriptionRows';
import { useSubscriptionStatus } from './useSubscriptionStatus';

/** The subscription's part of Settings. */
export function PremiumSection() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const { entitlement } = useStores();
  const isPremium = useIsPremium();
  const requirePremium = usePremiumGate();
  const { note } = useSubscriptionStatus();
  const { runAction, isRunning } = useAction('premium.notices.unreachable');
  const { showSuccess, showError } = useToast();

  async function restorePurchases() {
    const result = await entitlement.getState().restore();
    if (result === 'restored') showSuccess(t('premium.welcome'));
    if (result === 'notFound') showError(t('premium.notices.notFound'));
  }

  return (
    <Section title={t('common.premium')} footnote={note}>
      {isPremium ? (
        <SubscriptionRows />
      ) : (
        <Row
          icon="sparkles"
          label={t('premium.see')}
          description={t('premium.headlines.general')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      <Row
        icon="chatbubbles-outline"
        label={t('premium.features.prioritySupport')}
        description={t('premium.prioritySupportDetail')}
        trailing={
          isPremium ? undefined : <Icon name="lock-closed" size={16} tone="textSecondary" />
        }
        onPress={() => requirePremium('prioritySupport', () => navigation.navigate('ReportIssue'))}
      />
      <Row
        icon="refresh"
        label={t('premium.restorePurchases')}
        isDisabled={isRunning}
        trailing={null}
        onPress={() => runAction(restorePurchases)}
      />
    </Section>
  );
}
