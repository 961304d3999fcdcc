import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface GridCellProps {
  text: string;
  /** Replaces `text` for a screen reader. */
  label?: string;
  columnCount: number;
  isSelected: boolean;
  isCurrent?: boolean;
  onPress(): void;
}

/** A day, month, year or decade in a wrapping row. */
export function GridCell({
  text,
  label,
  columnCount,
  isSelected,
  isCurrent,
  onPress,
}: GridCellProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={label ?? text}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, { width: `${99.9 / columnCount}%` }]}
    >
      <View style={[styles.pill, isCurrent && styles.current, isSelected && styles.selected]}>
        <AppText
          variant={isSelected || isCurrent ? 'bodyStrong' : 'body'}
          tone={isSelected ? 'onAccent' : 'text'}
          maxFontSizeMultiplier={1.2}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: { minWidth: 0, alignItems: 'center' },
  pill: {
    minWidth: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.round,
  },
  current: { backgroundColor: palette.accentSoft },
  selected: { backgroundColor: palette.accent },
}));
