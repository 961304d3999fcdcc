import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import type { Palette } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: keyof Palette;
  /** Overrides `tone`, for an icon on an event's background. */
  color?: string;
}

const DIRECTIONAL_NAME = /^(chevron|arrow)-(back|forward|undo|redo)|^log-(in|out)/;

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 22, tone = 'text', color }: IconProps) {
  const palette = usePalette();
  const { isRightToLeft } = useLocale();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette[tone]}
      style={isRightToLeft && DIRECTIONAL_NAME.test(name) && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
