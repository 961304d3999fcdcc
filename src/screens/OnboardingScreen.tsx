import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { Button } from '../components/common/Button';
import { columnStyles } from '../components/common/Screen';
import { OnboardingHero } from '../components/onboarding/OnboardingHero';
import { NotificationStep, ThemeStep, WelcomeStep } from '../components/onboarding/onboardingSteps';
import { StepDots } from '../components/onboarding/StepDots';
import { useAction } from '../hooks/useAction';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useLocale, useSettings, useStores } from '../hooks/useStores';
import { getDisplayedTheme } from '../theme/eventLook';
import { sizes, spacing } from '../theme/tokens';

const STEPS = [WelcomeStep, ThemeStep, NotificationStep];

export function OnboardingScreen() {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { account, notifications, settings, diagnostics } = useStores();
  const { runAction } = useAction();
  const themeId = useSettings((state) => state.defaultThemeId);
  const isSignedIn = useStore(account, (state) => state.user !== null);
  const canRequest = useStore(notifications, (state) => state.permission === 'undetermined');
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? WelcomeStep;

  const showPreviousStep = stepIndex > 0 ? () => setStepIndex(stepIndex - 1) : undefined;
  useAndroidBack(useIsFocused() ? showPreviousStep : undefined);

  const finishOnboarding = () => settings.getState().update({ onboardingCompleted: true });

  async function allowNotifications() {
    // A refusal or an error does not block onboarding: the first reminder asks again.
    await notifications
      .getState()
      .requestPermission()
      .catch((error) => diagnostics.getState().logError('onboarding.permission', error));
    await finishOnboarding();
  }

  function advanceStep() {
    if (stepIndex < STEPS.length - 1) setStepIndex(stepIndex + 1);
    else void runAction(finishOnboarding);
  }

  return (
    <View style={styles.fill}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <OnboardingHero theme={getDisplayedTheme(themeId, false)} onBack={showPreviousStep} />
        <Step />
      </ScrollView>
      <View
        style={[columnStyles.column, styles.footer, { paddingBottom: insets.bottom + spacing.sm }]}
      >
        <StepDots stepIndex={stepIndex} stepCount={STEPS.length} />
        {Step === NotificationStep && canRequest ? (
          <>
            <Button label={t('onboarding.allow')} onPress={() => runAction(allowNotifications)} />
            <Button label={t('common.notNow')} variant="text" onPress={advanceStep} />
          </>
        ) : (
          <>
            <Button label={t('common.continue')} onPress={advanceStep} />
            <View style={styles.secondaryAction}>
              {Step === WelcomeStep && !isSignedIn && (
                <Button
                  label={t('onboarding.signIn')}
                  variant="text"
                  onPress={() => navigation.navigate('SignIn')}
                />
              )}
            </View>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1 },
  footer: { maxWidth: 440, gap: spacing.xs },
  // Reserved on every step, so that the primary button does not move.
  secondaryAction: { minHeight: sizes.touchTarget },
});
