import { View, type ViewProps } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';

/** A padded card for free-form content. Rows go in a `Section`. */
export function Surface({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.surface, style]} />;
}

const useStyles = createStylesHook((palette) => ({
  surface: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.group,
    backgroundColor: palette.surface,
    boxShadow: shadows.surface,
  },
}));
