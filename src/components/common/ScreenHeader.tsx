import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title?: string;
  color?: string;
  start?: ReactNode;
  end?: ReactNode;
}

export function ScreenHeader({ title, color, start, end }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      <View style={styles.side}>{start}</View>
      {title ? (
        <AppText
          role="heading"
          variant="headline"
          color={color}
          isCentered
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          style={styles.title}
        >
          {title}
        </AppText>
      ) : null}
      <View style={[styles.side, styles.endSide]}>{end}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    paddingHorizontal: spacing.sm,
  },
  side: { flexDirection: 'row', flexGrow: 1, minWidth: 2 * sizes.touchTarget },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
