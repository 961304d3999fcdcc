import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';

export type PurchaseNotice = 'pending' | 'cancelled' | 'failed' | 'notFound' | 'unreachable';

/** The Paywall's two store requests, one at a time, and the notice that the last one left. */
export function usePurchase() {
  const { entitlement, diagnostics } = useStores();
  const { t } = useLocale();
  const { runAction, isRunning } = useAction();
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  function runRequest(failure: PurchaseNotice, request: () => Promise<PurchaseNotice | null>) {
    return runAction(async () => {
      setNotice(null);
      const outcome = await request().catch((error) => {
        diagnostics.getState().logError(`billing.${failure}`, error);
        return failure;
      });
      setNotice(outcome);
      if (outcome) AccessibilityInfo.announceForAccessibility(t(`premium.notices.${outcome}`));
    });
  }

  return {
    notice,
    isRunning,
    purchasePlan: (productId: string) =>
      runRequest('failed', async () => {
        const result = await entitlement.getState().purchase(productId);
        return result === 'purchased' ? null : result;
      }),
    restorePurchases: () =>
      runRequest('unreachable', async () => {
        const result = await entitlement.getState().restore();
        return result === 'notFound' ? result : null;
      }),
  };
}
