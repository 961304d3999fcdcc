import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isDateInRange, parseDate } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { DayGrid, MonthGrid, shiftMonths, YearGrid } from './CalendarGrids';

interface CalendarProps {
  date: string;
  onChange(date: string): void;
}

export function Calendar({ date, onChange }: CalendarProps) {
  const { t, formatDate, formatPlainNumber } = useLocale();
  const [gridName, setGridName] = useState<'day' | 'month' | 'year'>('day');

  function renderGridButton(name: 'month' | 'year', value: string) {
    const isOpen = gridName === name;
    return (
      <Touchable
        label={t('common.labelWithValue', { label: t(`pickers.${name}`), value })}
        aria-expanded={isOpen}
        onPress={() => setGridName(isOpen ? 'day' : name)}
        style={styles.gridButton}
      >
        <AppText variant="headline" tone={isOpen ? 'accent' : 'text'} maxFontSizeMultiplier={1.2}>
          {value}
        </AppText>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={15} tone="accent" />
      </Touchable>
    );
  }

  function renderStepButton(monthCount: 1 | -1) {
    const shiftedDate = shiftMonths(date, monthCount);
    return (
      <IconButton
        icon={monthCount === 1 ? 'chevron-forward' : 'chevron-back'}
        label={t(monthCount === 1 ? 'pickers.nextMonth' : 'pickers.previousMonth')}
        tone="accent"
        isDisabled={!isDateInRange(shiftedDate)}
        onPress={() => onChange(shiftedDate)}
      />
    );
  }

  function selectAndShowDays(selectedDate: string) {
    onChange(selectedDate);
    setGridName('day');
  }

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.gridButtons}>
          {renderGridButton('month', formatDate(parseDate(date), 'month'))}
          {renderGridButton('year', formatPlainNumber(Number(date.slice(0, 4))))}
        </View>
        {renderStepButton(-1)}
        {renderStepButton(1)}
      </View>
      <View style={styles.body}>
        {gridName === 'day' && <DayGrid date={date} onSelect={onChange} />}
        {gridName === 'month' && <MonthGrid date={date} onSelect={selectAndShowDays} />}
        {gridName === 'year' && <YearGrid date={date} onSelect={selectAndShowDays} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  gridButtons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  gridButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  // Six weeks, so that the sheet keeps its height from month to month. The minimum width keeps
  // the days 44 points wide on a 320-point screen.
  body: { minHeight: 292, width: '100%', minWidth: 310, alignSelf: 'center' },
});
