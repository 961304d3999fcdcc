import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ActionTileProps {
  icon: IconName;
  label: string;
  isActive?: boolean;
  onPress(): void;
}

export function ActionTile({ icon, label, isActive = false, onPress }: ActionTileProps) {
  const styles = useStyles();
  const flexBasis = useIsTextLarge() ? '45%' : 0;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.tile, { flexBasis }, isActive && styles.active]}
    >
      <Icon name={icon} tone={isActive ? 'onAccent' : 'accent'} />
      <AppText variant="caption" tone={isActive ? 'onAccent' : 'text'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
    backgroundColor: palette.surface,
    boxShadow: shadows.surface,
  },
  active: { backgroundColor: palette.accent },
}));
