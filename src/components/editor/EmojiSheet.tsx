import { useState } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';

const SUGGESTED_EMOJI = [
  '🎂 🎉 🎁 💍 ❤️ 💐 👶 🥂 🎄 🎃 🎆 🕯️',
  '✈️ 🏖️ ⛵ 🏔️ ⛺ 🚗 🚆 🌍 🏠 ☀️ ❄️ 🌙',
  '🎓 📚 💼 💰 🚀 🏆 ⏰ 📌 🎸 🎬 🎮 ⚽',
  '🌱 💪 🏃 🧘 🚭 💧 🩺 🐶 🐱 🌸 ⭐ 🔥',
].flatMap((row) => row.split(' '));

/** A flag, or a character with its modifiers and joined characters. Hermes has no Intl.Segmenter. */
const FIRST_SYMBOL =
  /^(?:[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:\uFE0F|\u20E3|[\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\S){0,10})/u;

interface EmojiSheetProps {
  selectedEmoji: string;
  onSelect(emoji: string): void;
  onClose(): void;
}

export function EmojiSheet({ selectedEmoji, onSelect, onClose }: EmojiSheetProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const [typedText, setTypedText] = useState('');

  function selectEmoji(emoji: string) {
    onSelect(emoji);
    onClose();
  }

  const confirmTypedEmoji = () =>
    selectEmoji(FIRST_SYMBOL.exec(typedText.trim())?.[0] ?? selectedEmoji);

  return (
    <Sheet title={t('editor.emoji')} onClose={onClose} onDone={confirmTypedEmoji}>
      <TextField
        label={t('editor.typeEmoji')}
        isLabelHidden
        placeholder={t('editor.typeEmoji')}
        value={typedText}
        onChangeText={setTypedText}
        onSubmitEditing={confirmTypedEmoji}
      />
      <View role="radiogroup" aria-label={t('editor.emoji')} style={styles.grid}>
        {SUGGESTED_EMOJI.map((emoji) => (
          <Touchable
            key={emoji}
            role="radio"
            label={emoji}
            aria-checked={emoji === selectedEmoji}
            onPress={() => selectEmoji(emoji)}
            style={[styles.cell, emoji === selectedEmoji && styles.selected]}
          >
            <AppText maxFontSizeMultiplier={1.2} style={styles.emoji}>
              {emoji}
            </AppText>
          </Touchable>
        ))}
      </View>
      {selectedEmoji !== '' && (
        <Button label={t('editor.removeEmoji')} variant="text" onPress={() => selectEmoji('')} />
      )}
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${99.9 / 6}%`, height: 48, alignItems: 'center', borderRadius: radii.button },
  selected: { backgroundColor: palette.accentMuted },
  emoji: { fontSize: 26, lineHeight: 34 },
}));
