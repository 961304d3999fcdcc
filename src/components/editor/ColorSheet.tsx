import { colord } from 'colord';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import type { EventContent } from '../../domain/records/event';
import { useHaptics } from '../../hooks/useHaptics';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { COLOR_SWATCHES, radii } from '../../theme/tokens';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';
import { Touchable } from '../common/Touchable';
import { EventCard } from '../event/EventCard';

const FILLS = ['solid', 'gradient'] as const;
const STOPS = ['start', 'end'] as const;

interface ColorSheetProps {
  previewEvent: EventContent;
  onSelect(colors: string[]): void;
  onClose(): void;
}

/** Accepts RGB and RRGGBB, with or without "#". */
function parseHexColor(text: string): string | null {
  const digits = text.trim().replace(/^#/, '');
  return /^([0-9a-f]{3}){1,2}$/i.test(digits) ? colord(`#${digits}`).toHex().toUpperCase() : null;
}

export function ColorSheet({ previewEvent, onSelect, onClose }: ColorSheetProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const playHaptic = useHaptics();
  const [start = COLOR_SWATCHES[5], end = COLOR_SWATCHES[7]] = previewEvent.colors;
  const [stopColors, setStopColors] = useState({ start, end });
  const [fill, setFill] = useState<(typeof FILLS)[number]>(
    previewEvent.colors.length === 1 ? 'solid' : 'gradient',
  );
  const [selectedStop, setSelectedStop] = useState<(typeof STOPS)[number]>('start');
  const stop = fill === 'solid' ? 'start' : selectedStop;
  const [typed, setTyped] = useState({ stop, text: start });
  const text = typed.stop === stop ? typed.text : stopColors[stop];
  const isTextValid = parseHexColor(text) !== null;

  const preview = useMemo(() => {
    const colors = fill === 'solid' ? [stopColors.start] : [stopColors.start, stopColors.end];
    return { ...previewEvent, colors, backgroundUrl: null };
  }, [previewEvent, fill, stopColors]);

  function enterColor(enteredText: string) {
    setTyped({ stop, text: enteredText });
    setStopColors({ ...stopColors, [stop]: parseHexColor(enteredText) ?? stopColors[stop] });
  }

  function confirmColors() {
    if (!isTextValid) return playHaptic('error');
    onSelect(preview.colors);
    onClose();
  }

  return (
    <Sheet title={t('editor.customColor')} onClose={onClose} onDone={confirmColors}>
      <EventCard event={preview} />
      <SegmentedControl
        label={t('editor.fill')}
        values={FILLS}
        selectedValue={fill}
        getLabel={(value) => t(`editor.fills.${value}`)}
        onChange={setFill}
      />
      {fill === 'gradient' && (
        <SegmentedControl
          label={t('editor.stop')}
          values={STOPS}
          selectedValue={stop}
          getLabel={(value) => t(`editor.stops.${value}`)}
          onChange={setSelectedStop}
        />
      )}
      <View role="radiogroup" aria-label={t('editor.customColor')} style={styles.swatches}>
        {COLOR_SWATCHES.map((color) => (
          <Touchable
            key={color}
            role="radio"
            label={t('editor.colorSwatch', { code: color })}
            aria-checked={color === stopColors[stop]}
            onPress={() => enterColor(color)}
            style={styles.cell}
          >
            <View style={[styles.ring, color === stopColors[stop] && styles.selectedRing]}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
            </View>
          </Touchable>
        ))}
      </View>
      <TextField
        label={t('editor.colorCode')}
        autoCapitalize="characters"
        autoCorrect={false}
        value={text}
        error={isTextValid ? undefined : t('editor.errors.colorInvalid')}
        onChangeText={enterColor}
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${99.9 / 6}%`, alignItems: 'center' },
  ring: { padding: 2, borderRadius: radii.round, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: palette.accent },
  swatch: { width: 36, height: 36, borderRadius: 18, borderWidth: 1, borderColor: palette.border },
}));
