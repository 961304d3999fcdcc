import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

export function StepDots({ stepIndex, stepCount }: { stepIndex: number; stepCount: number }) {
  const styles = useStyles();
  const label = useLocale().t('onboarding.step', { step: stepIndex + 1, total: stepCount });
  return (
    <View accessible role="img" aria-label={label} style={styles.dots}>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === stepIndex && styles.current]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  dots: { flexDirection: 'row', alignSelf: 'center', gap: 6, paddingVertical: spacing.md },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: palette.switchTrack },
  current: { width: 24, backgroundColor: palette.accent },
}));
