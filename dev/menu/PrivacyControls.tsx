import { Row } from '../../src/components/common/Row';
import { Section } from '../../src/components/common/Section';
import { useSettings, useStores } from '../../src/hooks/useStores';

export function PrivacyControls() {
  const { appLock, achievements, settings } = useStores();
  const isLockEnabled = useSettings((state) => state.appLock);

  return (
    <Section title="Privacy and badges">
      <Row
        icon="lock-closed-outline"
        label="Show the lock screen"
        isDisabled={!isLockEnabled}
        onPress={() => appLock.setState({ isLocked: true, unlockResult: 'cancelled' })}
      />
      <Row
        icon="share-social-outline"
        label="Count a share"
        onPress={achievements.getState().recordShare}
      />
      <Row
        icon="refresh-outline"
        label="Repeat onboarding"
        onPress={() => settings.getState().update({ onboardingCompleted: false })}
      />
    </Section>
  );
}
