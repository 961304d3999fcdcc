import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';

interface ScreenHeaderProps {
  title?: string;
  color?: string;
  start?: ReactNode;
  end?: ReactNode;
}

export function ScreenHeader({ title, color, start, end }: ScreenHeaderProps) {
  const startLayout = useLayoutSize();
  const endLayout = useLayoutSize();
  // Equal sides centre the title. A wide button takes only its own room, to leave the title some.
  const sideWidth = Math.max(startLayout.size?.width ?? 0, endLayout.size?.width ?? 0);
  const sideStyle = [styles.side, { minWidth: Math.min(sideWidth, 2 * sizes.touchTarget) }];
  return (
    <View style={styles.header}>
      <View style={sideStyle}>
        <View onLayout={startLayout.onLayout} style={styles.buttons}>
          {start}
        </View>
      </View>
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
      <View style={[sideStyle, styles.endSide]}>
        <View onLayout={endLayout.onLayout} style={styles.buttons}>
          {end}
        </View>
      </View>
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
  side: { flexDirection: 'row', flexGrow: 1 },
  buttons: { flexDirection: 'row' },
  endSide: { justifyContent: 'flex-end' },
  title: { flexShrink: 1 },
});
