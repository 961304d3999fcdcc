import { useStore } from 'zustand';

import { PickerRow } from '../../src/components/common/PickerRow';
import { Section } from '../../src/components/common/Section';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useDevServices } from '../DevServices';

const DELAY_MS = 3000;

export function BillingControls() {
  const { billing } = useDevServices();
  const { status, purchaseResult, isReachable, delayMs } = useStore(billing.config);
  return (
    <Section title="Store">
      <PickerRow
        icon="sparkles-outline"
        label="Subscription"
        values={['none', 'active', 'expired', 'refunded', 'restorable']}
        selectedValue={status}
        getLabel={(value) => value}
        onChange={(value) => billing.setStatus(value)}
      />
      <PickerRow
        icon="card-outline"
        label="Next purchase"
        values={['purchased', 'pending', 'cancelled', 'failed']}
        selectedValue={purchaseResult}
        getLabel={(value) => value}
        onChange={(value) => billing.config.setState({ purchaseResult: value })}
      />
      <SwitchRow
        icon="storefront-outline"
        label="Store is reachable"
        isOn={isReachable}
        onChange={(isOn) => billing.config.setState({ isReachable: isOn })}
      />
      <SwitchRow
        icon="hourglass-outline"
        label="Store answers after 3 s"
        isOn={delayMs > 0}
        onChange={(isOn) => billing.config.setState({ delayMs: isOn ? DELAY_MS : 0 })}
      />
    </Section>
  );
}
