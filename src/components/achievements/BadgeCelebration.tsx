import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { AchievementCode } from '../../domain/achievements';
import { useHaptics } from '../../hooks/useHaptics';
import { useDevice, useLocale, useSettings, useStores } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { durations, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Celebration } from '../common/Celebration';
import { Icon } from '../common/Icon';
import { Illustration } from '../common/Illustration';
import { OverlaysHiddenContext } from '../common/Overlay';
import { Touchable } from '../common/Touchable';
import { BADGE_LOOKS } from './badgeLooks';

const DISPLAY_DURATION_MS = 4000;
/** Clears the tab bar, a screen's footer and a toast. A new event's title and counter stay visible. */
const BOTTOM_OFFSET = 140;

function CelebrationCard({ code }: { code: AchievementCode }) {
  const styles = useStyles();
  const { t } = useLocale();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const { finishCelebration } = useStores().achievements.getState();
  const name = t(`badges.${code}.name`);
  const label = t('common.labelWithValue', { label: t('badges.celebration'), value: name });

  useEffect(() => {
    playHaptic('success');
    AccessibilityInfo.announceForAccessibility(label);
    const timer = setTimeout(() => finishCelebration(code), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [code, label, playHaptic, finishCelebration]);

  function openBadges() {
    finishCelebration(code);
    navigation.navigate('Tabs', { screen: 'Badges' }, { pop: true });
  }

  return (
    <Animated.View
      entering={FadeInDown.duration(durations.normal)}
      exiting={FadeOut.duration(durations.fast)}
      style={[styles.container, { bottom: insets.bottom + BOTTOM_OFFSET }]}
    >
      <Touchable label={label} onPress={openBadges} style={styles.card}>
        <Illustration {...BADGE_LOOKS[code]} size={60} />
        <View style={styles.texts}>
          <AppText variant="captionStrong" tone="onAccent">
            {t('badges.celebration')}
          </AppText>
          <AppText variant="headline" tone="onAccent">
            {name}
          </AppText>
          <AppText variant="caption" tone="onAccent">
            {t(`badges.${code}.rule`)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={17} tone="onAccent" />
      </Touchable>
      <Celebration />
    </Animated.View>
  );
}

/** Shows each newly unlocked badge in turn, once the user can see it. It blocks nothing. */
export function BadgeCelebration() {
  const code = useStore(useStores().achievements, (state) => state.celebrationQueue[0]);
  const isOnboarded = useSettings((settings) => settings.onboardingCompleted);
  const isForeground = useDevice((device) => device.isForeground);
  const isHidden = useContext(OverlaysHiddenContext);

  if (!code || !isOnboarded || !isForeground || isHidden) return null;
  return <CelebrationCard key={code} code={code} />;
}

const useStyles = createStylesHook((palette) => ({
  container: { position: 'absolute', alignSelf: 'center', width: '90%', maxWidth: 420 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.accent,
    boxShadow: shadows.floating,
  },
  texts: { flex: 1 },
}));
