import { type Ref, useState } from 'react';
import { type TextInput, View } from 'react-native';

import type { EventForm } from '../../domain/eventForm';
import { MAX_TITLE_LENGTH } from '../../domain/records/event';
import type { UpdateEventForm } from '../../hooks/useEventEditor';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, sizes } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { EmojiSheet } from './EmojiSheet';

interface TitleFieldProps {
  ref: Ref<TextInput>;
  values: EventForm;
  error?: string;
  autoFocus: boolean;
  onChange: UpdateEventForm;
}

export function TitleField({ ref, values, error, autoFocus, onChange }: TitleFieldProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <TextField
        ref={ref}
        label={t('editor.title')}
        isLabelHidden
        placeholder={t('editor.titlePlaceholder')}
        autoFocus={autoFocus}
        returnKeyType="done"
        value={values.title}
        error={error}
        maxCharacterCount={MAX_TITLE_LENGTH}
        onChangeText={(title) => onChange({ title })}
        leading={
          <Touchable
            label={t('editor.emoji')}
            onPress={() => setIsSheetOpen(true)}
            style={styles.button}
          >
            <View style={styles.tile}>
              {values.emoji ? (
                <AppText maxFontSizeMultiplier={1}>{values.emoji}</AppText>
              ) : (
                <Icon name="happy-outline" size={19} tone="accent" />
              )}
            </View>
          </Touchable>
        }
      />
      {isSheetOpen && (
        <EmojiSheet
          selectedEmoji={values.emoji}
          onSelect={(emoji) => onChange({ emoji })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  button: { alignItems: 'center', marginStart: -6, marginEnd: -2 },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: palette.surfaceMuted,
  },
}));
