import type { BillingService } from './BillingService';

export function createPhoneBilling(): BillingService {
  return {};
}
