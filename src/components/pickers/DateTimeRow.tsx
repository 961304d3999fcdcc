import { useState } from 'react';
import { View } from 'react-native';

import { parseDate } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Row } from '../common/Row';
import { Touchable } from '../common/Touchable';
import { DateSheet } from './DateSheet';
import { TimeSheet } from './TimeSheet';

interface DateTimeRowProps {
  label: string;
  date: string;
  /** Null shows the date alone. */
  time: string | null;
  isYearHidden?: boolean;
  onDateChange(date: string): void;
  onTimeChange(time: string): void;
}

export function DateTimeRow({
  label,
  date,
  time,
  isYearHidden = false,
  onDateChange,
  onTimeChange,
}: DateTimeRowProps) {
  const styles = useStyles();
  const { t, formatDate, formatTime } = useLocale();
  const [openSheet, setOpenSheet] = useState<'date' | 'time' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const renderButton = (sheet: 'date' | 'time', buttonLabel: string, value: string) => (
    <Touchable
      label={t('common.labelWithValue', { label: buttonLabel, value })}
      onPress={() => setOpenSheet(sheet)}
    >
      <View style={styles.value}>
        <AppText variant="label" maxFontSizeMultiplier={1.5}>
          {value}
        </AppText>
      </View>
    </Touchable>
  );

  return (
    <>
      <Row
        icon="calendar-outline"
        label={label}
        trailing={
          <View style={styles.values}>
            {renderButton(
              'date',
              label,
              formatDate(parseDate(date), isYearHidden ? 'dayMonth' : 'medium'),
            )}
            {time && renderButton('time', t('pickers.time'), formatTime(parseDate(date, time)))}
          </View>
        }
      />
      {openSheet === 'date' && (
        <DateSheet title={label} date={date} onSelect={onDateChange} onClose={closeSheet} />
      )}
      {openSheet === 'time' && time && (
        <TimeSheet
          title={t('pickers.time')}
          time={time}
          onSelect={onTimeChange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((palette) => ({
  values: {
    maxWidth: '56%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: 6,
  },
  value: {
    paddingHorizontal: 9,
    paddingVertical: 7,
    borderRadius: radii.tile,
    backgroundColor: palette.surfaceMuted,
  },
}));
