import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LandscapeId } from '../../theme/landscapeThemes';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';

interface EmptyStateProps {
  landscapeId?: LandscapeId;
  icon?: IconName;
  title: string;
  message: string;
  /** What to do next: usually buttons. */
  children?: ReactNode;
}

/** Fills its parent. Also used for error, offline, permission and locked states. */
export function EmptyState({
  landscapeId = 'sage',
  icon,
  title,
  message,
  children,
}: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <Illustration landscapeId={landscapeId} icon={icon} size={icon ? 132 : 176} />
      <AppText role="heading" variant="title" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText tone="textSecondary" isCentered style={styles.message}>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xxl,
  },
  title: { marginTop: spacing.xxl },
  message: { marginTop: spacing.sm, maxWidth: 320 },
  actions: { alignSelf: 'stretch', gap: spacing.md, marginTop: spacing.xxl },
});
