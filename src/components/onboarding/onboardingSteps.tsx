import { StyleSheet, View } from 'react-native';

import { useLocale, useSettings } from '../../hooks/useStores';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { spacing } from '../../theme/tokens';
import { Section } from '../common/Section';
import { ThemeSwatches } from '../event/ThemeSwatches';
import { LanguageRow } from '../settings/LanguageRow';
import { OnboardingStep } from './OnboardingStep';
import { SampleEventCard } from './SampleEventCard';
import { SampleNotification } from './SampleNotification';

export function WelcomeStep() {
  const { t } = useLocale();
  return (
    <OnboardingStep title={t('onboarding.welcomeTitle')} message={t('onboarding.welcomeBody')}>
      <Section>
        <LanguageRow />
      </Section>
    </OnboardingStep>
  );
}

export function ThemeStep() {
  const { t } = useLocale();
  const themeId = useSettings((settings) => settings.defaultThemeId);
  const updateSettings = useUpdateSettings();
  return (
    <OnboardingStep
      preview={<SampleEventCard themeId={themeId} />}
      title={t('onboarding.themeTitle')}
      message={t('onboarding.themeBody')}
    >
      <View style={styles.swatches}>
        <ThemeSwatches
          selectedThemeId={themeId}
          onSelect={(defaultThemeId) => updateSettings({ defaultThemeId })}
        />
      </View>
    </OnboardingStep>
  );
}

export function NotificationStep() {
  const { t } = useLocale();
  return (
    <OnboardingStep
      preview={<SampleNotification />}
      title={t('onboarding.notificationsTitle')}
      message={t('onboarding.notificationsBody')}
    />
  );
}

const styles = StyleSheet.create({
  swatches: { alignSelf: 'center', width: '100%', maxWidth: 320, paddingHorizontal: spacing.sm },
});
