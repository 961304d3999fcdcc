import { StyleSheet } from 'react-native';

import type { Palette } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  tone?: keyof Palette;
  color?: string;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({ icon, label, tone, color, isDisabled, onPress }: IconButtonProps) {
  return (
    <Touchable label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={23} tone={tone} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
