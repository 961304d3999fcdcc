import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCharacters } from '../../domain/records/fields';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { TEXT_VARIANTS } from '../../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { SectionTitle } from './Section';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'maxLength'> {
  ref?: Ref<TextInput>;
  label: string;
  /** The label is then only spoken, and the placeholder names the field. */
  isLabelHidden?: boolean;
  value: string;
  error?: string;
  /** Shows a character count. Longer text is not cut, so that a paste loses nothing. */
  maxCharacterCount?: number;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  maxCharacterCount,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCharacters(inputProps.value);

  return (
    <View style={styles.field}>
      {!isLabelHidden && <SectionTitle>{label}</SectionTitle>}
      <View
        style={[
          styles.box,
          inputProps.multiline && styles.multilineBox,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.textSecondary}
          selectionColor={palette.accentMuted}
          cursorColor={palette.accent}
          maxFontSizeMultiplier={2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline ? styles.multiline : styles.singleLine]}
        />
        {maxCharacterCount !== undefined && (
          <AppText
            variant="caption"
            tone={characterCount > maxCharacterCount ? 'danger' : 'textSecondary'}
            style={inputProps.multiline && styles.multilineCount}
          >
            {t('common.characterCount', { length: characterCount, max: maxCharacterCount })}
          </AppText>
        )}
        {trailing}
      </View>
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 13,
    borderRadius: radii.group,
    borderWidth: 1.5,
    borderColor: palette.surface,
    backgroundColor: palette.surface,
    boxShadow: shadows.surface,
  },
  multilineBox: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  focused: { borderColor: palette.accent },
  invalid: { borderColor: palette.danger },
  input: {
    fontFamily: TEXT_VARIANTS.body.fontFamily,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: palette.text,
    // The box shows the focus instead.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  singleLine: { flex: 1, minWidth: 0, minHeight: sizes.row - 3 },
  multiline: {
    minHeight: 104,
    maxHeight: 220,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  multilineCount: { alignSelf: 'flex-end', paddingBottom: spacing.sm },
}));
