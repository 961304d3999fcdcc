import { ActivityIndicator, StyleSheet } from 'react-native';

import { usePalette } from '../../hooks/useTheme';
import { type Palette, radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'accent', tone: 'onAccent' },
  secondary: { fill: 'accentSoft', tone: 'accent' },
  danger: { fill: 'danger', tone: 'onDanger' },
  text: { fill: null, tone: 'accent' },
  dangerText: { fill: null, tone: 'danger' },
} satisfies Record<string, { fill: keyof Palette | null; tone: keyof Palette }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  onPress,
}: ButtonProps) {
  const palette = usePalette();
  const { fill, tone } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      haptic={fill ? 'action' : 'selection'}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, fill && { minHeight: sizes.button, backgroundColor: palette[fill] }]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={palette[tone]} />}
      {icon && !isLoading && <Icon name={icon} size={20} tone={tone} />}
      <AppText variant="bodyStrong" tone={tone} isCentered style={styles.label}>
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
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
