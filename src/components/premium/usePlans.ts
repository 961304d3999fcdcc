import { useEffect, useState } from 'react';

import { useDevice, useStores } from '../../hooks/useStores';
import type { Plan } from '../../services/billing/BillingService';

/** `plans` is null while loading, and empty if the store is unreachable or offers none. */
export function usePlans(): { plans: Plan[] | null; reloadPlans(): void } {
  const { services, diagnostics } = useStores();
  const isOnline = useDevice((device) => device.isOnline);
  const [plans, setPlans] = useState<Plan[] | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void services.billing
      .getPlans()
      .catch((error) => {
        diagnostics.getState().logError('billing.getPlans', error);
        return [];
      })
      .then((loadedPlans) => isCurrent && setPlans(loadedPlans));
    return () => {
      isCurrent = false;
    };
  }, [services, diagnostics, isOnline, attemptCount]);

  return {
    plans,
    reloadPlans() {
      setPlans(null);
      setAttemptCount(attemptCount + 1);
    },
  };
}
