import { useStore } from 'zustand';

import { PickerRow } from '../../src/components/common/PickerRow';
import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { SwitchRow } from '../../src/components/common/SwitchRow';
import { useReportAuthError, useUser } from '../../src/hooks/useAccount';
import { useStores } from '../../src/hooks/useStores';
import { signInControls } from '../emulatorServices';
import { TEST_LOGINS, TEST_PASSWORD } from '../testLogins';

const SLOW_SIGN_IN_MS = 10_000;
const PROVIDER_OUTCOMES = ['authorized', 'cancelled', 'providerRefused'] as const;

export function AccountControls() {
  const { auth } = useStores().services;
  const user = useUser();
  const reportAuthError = useReportAuthError();
  const { delayMs, outcome } = useStore(signInControls);

  return (
    <Section title="Account" footnote={`The test logins' password is ${TEST_PASSWORD}.`}>
      {TEST_LOGINS.map((login) => (
        <Row
          key={login.email}
          icon="person-outline"
          label={`Sign in as ${login.email}`}
          trailing={null}
          isDisabled={user !== null}
          onPress={() => auth.signIn({ provider: 'password', ...login }).catch(reportAuthError)}
        />
      ))}
      <SwitchRow
        icon="hourglass-outline"
        label="Slow sign-in"
        isOn={delayMs > 0}
        onChange={(isOn) => signInControls.setState({ delayMs: isOn ? SLOW_SIGN_IN_MS : 0 })}
      />
      <PickerRow
        icon="logo-apple"
        label="Apple and Google"
        values={PROVIDER_OUTCOMES}
        selectedValue={outcome}
        getLabel={(value) => value}
        onChange={(value) => signInControls.setState({ outcome: value })}
      />
    </Section>
  );
}
