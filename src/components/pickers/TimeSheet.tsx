import { useState } from 'react';
import { View } from 'react-native';

import { getMinuteOfDay, toTime } from '../../domain/time/calendar';
import { HOUR_MS, MINUTE_MS } from '../../domain/time/localTime';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { CLOCK_DIRECTION, radii } from '../../theme/tokens';
import { Sheet } from '../common/Sheet';
import { Wheel, WHEEL_ROW_HEIGHT, WHEEL_SIDE_ROW_COUNT } from './Wheel';

interface TimeSheetProps {
  title: string;
  /** HH:mm */
  time: string;
  onSelect(time: string): void;
  onClose(): void;
}

const listLabels = (length: number, format: (index: number) => string) =>
  Array.from({ length }, (_, index) => format(index));

export function TimeSheet({ title, time, onSelect, onClose }: TimeSheetProps) {
  const styles = useStyles();
  const { t, uses24HourClock, formatTwoDigits, formatNumber } = useLocale();
  const [hour, setHour] = useState(Math.floor(getMinuteOfDay(time) / 60));
  const [minute, setMinute] = useState(getMinuteOfDay(time) % 60);
  const periodIndex = Math.floor(hour / 12);

  function confirmTime() {
    onSelect(toTime(hour * HOUR_MS + minute * MINUTE_MS));
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} onDone={confirmTime}>
      <View style={[styles.wheels, CLOCK_DIRECTION]}>
        <View style={styles.selection} />
        {uses24HourClock ? (
          <Wheel
            label={t('pickers.hour')}
            items={listLabels(24, formatTwoDigits)}
            selectedIndex={hour}
            onChange={setHour}
          />
        ) : (
          <Wheel
            label={t('pickers.hour')}
            items={listLabels(12, (index) => formatNumber(index || 12))}
            selectedIndex={hour % 12}
            onChange={(index) => setHour(periodIndex * 12 + index)}
          />
        )}
        <Wheel
          label={t('pickers.minute')}
          items={listLabels(60, formatTwoDigits)}
          selectedIndex={minute}
          onChange={setMinute}
        />
        {!uses24HourClock && (
          <Wheel
            label={t('pickers.period')}
            items={[t('pickers.am'), t('pickers.pm')]}
            selectedIndex={periodIndex}
            onChange={(index) => setHour(index * 12 + (hour % 12))}
          />
        )}
      </View>
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: WHEEL_SIDE_ROW_COUNT * WHEEL_ROW_HEIGHT,
    width: '100%',
    height: WHEEL_ROW_HEIGHT,
    borderRadius: radii.button,
    backgroundColor: palette.accentSoft,
  },
}));
