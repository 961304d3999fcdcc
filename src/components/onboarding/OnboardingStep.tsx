import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { durations, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { columnStyles } from '../common/Screen';
import { PREVIEW_OVERLAP } from './OnboardingHero';

interface OnboardingStepProps {
  /** Overlaps the hero's artwork. */
  preview?: ReactNode;
  title: string;
  message: string;
  children?: ReactNode;
}

export function OnboardingStep({ preview, title, message, children }: OnboardingStepProps) {
  return (
    <Animated.View
      entering={FadeIn.duration(durations.normal)}
      style={[columnStyles.column, styles.step]}
    >
      {preview && <View style={styles.preview}>{preview}</View>}
      <View style={styles.texts}>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText tone="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  step: { maxWidth: 440, paddingBottom: spacing.sm },
  preview: { marginTop: -PREVIEW_OVERLAP },
  texts: { gap: spacing.xs, marginTop: spacing.xxl, marginBottom: spacing.lg },
});
