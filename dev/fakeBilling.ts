import type { BillingService } from '../src/services/billing/BillingService';
import type { FakeDevice } from './fakeDevice';

export function createFakeBilling(_device: FakeDevice): BillingService {
  return {};
}
