import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../hooks/useStores';
import type { EventTheme } from '../../theme/EventTheme';
import { durations, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { FocusedStatusBar } from '../common/FocusedStatusBar';
import { IconButton } from '../common/IconButton';
import { ScreenHeader } from '../common/ScreenHeader';
import { ThemeArtwork } from '../event/ThemeArtwork';

const APP_NAME = 'Yonday';

/** How far the step's preview reaches into the artwork. */
export const PREVIEW_OVERLAP = 64;
/** Keeps the text above the sun and the ridges. */
const LANDSCAPE_HEIGHT = 160;
/** A shorter window has a lower landscape, and shows the name on the first step only. */
const MIN_FULL_HEIGHT = 760;

interface OnboardingHeroProps {
  theme: EventTheme;
  /** Absent on the first step. */
  onBack?(): void;
}

export function OnboardingHero({ theme, onBack }: OnboardingHeroProps) {
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < MIN_FULL_HEIGHT;
  const color = theme.textColor;

  return (
    <View style={[styles.hero, { paddingTop: insets.top, backgroundColor: theme.colors[0] }]}>
      <FocusedStatusBar textColor={color} />
      <Animated.View
        key={theme.id}
        entering={FadeIn.duration(durations.normal)}
        style={StyleSheet.absoluteFill}
      >
        <ThemeArtwork
          theme={theme}
          layout={isShort ? 'backdrop' : 'hero'}
          bottomInset={PREVIEW_OVERLAP / 2}
        />
      </Animated.View>
      <ScreenHeader
        start={
          onBack && (
            <IconButton
              icon="chevron-back"
              label={t('common.back')}
              color={color}
              onPress={onBack}
            />
          )
        }
      />
      {(!isShort || !onBack) && (
        <View style={[styles.brand, !isShort && styles.aboveLandscape]}>
          <AppText variant="display" color={color} maxFontSizeMultiplier={1} style={styles.name}>
            {APP_NAME}
          </AppText>
          <AppText color={color} isCentered>
            {t('onboarding.tagline')}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, paddingBottom: PREVIEW_OVERLAP },
  brand: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: -sizes.header / 2,
    paddingHorizontal: spacing.section,
    pointerEvents: 'none',
  },
  aboveLandscape: { marginBottom: LANDSCAPE_HEIGHT - PREVIEW_OVERLAP },
  name: { fontSize: 48, lineHeight: 62 },
});
