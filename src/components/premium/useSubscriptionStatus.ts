import { useStore } from 'zustand';

import { OFFLINE_GRACE_MS } from '../../domain/entitlement';
import { DAY_MS, toLocalMs } from '../../domain/time/localTime';
import { useAction } from '../../hooks/useAction';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import type { Translate } from '../../i18n/translate';
import type { EntitlementState } from '../../stores/entitlementStore';

function getStatusNote(t: Translate, state: EntitlementState): string | undefined {
  const { source, productId } = state.entitlement;
  if (!state.isPremium) return productId === null ? undefined : t('premium.status.lapsed');
  if (state.isChecked && source === 'cache') {
    return t('premium.status.cached', { count: OFFLINE_GRACE_MS / DAY_MS });
  }
  if (state.isFromAccount) return t('premium.status.fromAccount');
  return state.isLinkedElsewhere ? t('premium.status.linkedElsewhere') : undefined;
}

/** What Settings and the Paywall say about the user's subscription. */
export function useSubscriptionStatus() {
  const { t, formatDate } = useLocale();
  const { entitlement, services } = useStores();
  const timeZone = useDevice((device) => device.timeZone);
  const { runAction } = useAction('premium.notices.unreachable');
  const state = useStore(entitlement);
  const { expiresAt } = state.entitlement;
  const expiryDate = expiresAt && formatDate(toLocalMs(Date.parse(expiresAt), timeZone), 'medium');

  return {
    periodText: expiryDate ? t('premium.status.until', { date: expiryDate }) : undefined,
    note: getStatusNote(t, state),
    canManage: state.isPremium && !state.isFromAccount,
    manageSubscription: () => runAction(() => services.billing.manageSubscription()),
  };
}
