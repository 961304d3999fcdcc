import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../../hooks/useTheme';
import type { Palette } from '../../theme/tokens';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: keyof Palette;
  /** Overrides `tone`, for text on an event's background. */
  color?: string;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  color,
  isCentered,
  style,
  ...textProps
}: AppTextProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={2}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: color ?? palette[tone] },
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
  centered: { textAlign: 'center' },
});
