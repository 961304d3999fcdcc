import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Replaces `label` for a screen reader, if `label` is an abbreviation. */
  spokenLabel?: string;
  emoji?: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  fontFamily?: string;
  onPress(): void;
}

export function Chip({
  label,
  spokenLabel = label,
  emoji,
  role = 'button',
  isSelected = false,
  fontFamily,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {emoji && <AppText variant="label">{emoji}</AppText>}
        <AppText
          variant={isSelected ? 'labelStrong' : 'label'}
          tone={isSelected ? 'onAccent' : 'text'}
          style={[styles.label, fontFamily ? { fontFamily } : null]}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    marginVertical: spacing.xs,
    paddingHorizontal: 14,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.accent },
  label: { flexShrink: 1 },
}));
