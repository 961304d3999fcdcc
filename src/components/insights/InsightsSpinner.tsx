import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { spacing } from '../../theme/tokens';

export function InsightsSpinner() {
  const { t } = useLocale();
  const palette = usePalette();
  return (
    <ActivityIndicator
      aria-label={t('tabs.Insights')}
      color={palette.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
