import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface SectionProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

export function SectionTitle({ children }: { children: string }) {
  const styles = useStyles();
  return (
    <AppText role="heading" variant="captionStrong" tone="textSecondary" style={styles.title}>
      {children}
    </AppText>
  );
}

/** A group of rows. Each row draws a divider above itself, and the first one is clipped. */
export function Section({ title, footnote, children }: SectionProps) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View style={styles.group}>
        <View style={styles.rows}>{children}</View>
      </View>
      {footnote && (
        <AppText variant="caption" tone="textSecondary" style={styles.footnote}>
          {footnote}
        </AppText>
      )}
    </View>
  );
}

/** Free-form content between the rows of a `Section`. */
export function SectionBlock({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.block}>{children}</View>;
}

const useStyles = createStylesHook((palette) => ({
  section: { gap: spacing.sm },
  title: {
    marginTop: spacing.xs,
    paddingHorizontal: spacing.xs,
    textTransform: 'uppercase',
    letterSpacing: 0.6,
  },
  group: {
    borderRadius: radii.group,
    backgroundColor: palette.surface,
    boxShadow: shadows.surface,
    overflow: 'hidden',
  },
  rows: { marginTop: -1 },
  footnote: { paddingHorizontal: spacing.xs },
  block: {
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
    borderTopColor: palette.border,
  },
}));
