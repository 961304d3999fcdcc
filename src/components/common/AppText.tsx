import { I18nManager, StyleSheet, Text, type TextProps } from 'react-native';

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
  // In a right-to-left layout 'left' means the start, where a Latin title belongs too.
  text: { includeFontPadding: false, textAlign: I18nManager.isRTL ? 'left' : 'auto' },
  centered: { textAlign: 'center' },
});
