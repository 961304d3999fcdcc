import { StyleSheet } from 'react-native';

import { pickTextColor, withOpacity } from '../../theme/contrast';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ArtworkButtonProps {
  label: string;
  icon: IconName;
  /** The text colour of the artwork behind the button. */
  color: string;
  isTranslucent?: boolean;
  onPress(): void;
}

/** The main button of an `ArtworkScreen`, where the accent colour would clash. */
export function ArtworkButton({ label, icon, color, isTranslucent, onPress }: ArtworkButtonProps) {
  const labelColor = isTranslucent ? color : pickTextColor([color]);
  const backgroundColor = isTranslucent ? withOpacity(color, 0.14) : color;
  return (
    <Touchable
      label={label}
      haptic="action"
      onPress={onPress}
      style={[styles.button, { backgroundColor }]}
    >
      <Icon name={icon} size={20} color={labelColor} />
      <AppText variant="bodyStrong" color={labelColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
