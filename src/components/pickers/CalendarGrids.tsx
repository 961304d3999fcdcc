import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  addLocalDays,
  addLocalMonths,
  getWeekday,
  MAX_YEAR,
  MIN_YEAR,
  parseDate,
  toDate,
} from '../../domain/time/calendar';
import { DAY_MS } from '../../domain/time/localTime';
import { useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { GridCell } from './GridCell';

interface GridProps {
  date: string;
  onSelect(date: string): void;
}

const listIndexes = (length: number) => Array.from({ length }, (_, index) => index);

/** Keeps the day of the month, clamped to the month's length. */
export function shiftMonths(date: string, monthCount: number): string {
  return toDate(addLocalMonths(parseDate(date), monthCount));
}

export function DayGrid({ date, onSelect }: GridProps) {
  const { firstWeekday, formatDate, formatNumber, formatWeekday } = useLocale();
  const today = useToday();
  const monthStartMs = parseDate(`${date.slice(0, 7)}-01`);
  const dayCount = (addLocalMonths(monthStartMs, 1) - monthStartMs) / DAY_MS;
  const blankCount = (getWeekday(monthStartMs) - firstWeekday + 7) % 7;

  return (
    <View style={styles.grid}>
      {listIndexes(7).map((index) => (
        <AppText
          key={`weekday${index}`}
          aria-hidden
          variant="captionStrong"
          tone="textSecondary"
          isCentered
          style={styles.weekday}
        >
          {formatWeekday(firstWeekday + index, 'narrowWeekday')}
        </AppText>
      ))}
      <View style={{ width: `${(blankCount * 99.9) / 7}%` }} />
      {listIndexes(dayCount).map((index) => {
        const dayMs = addLocalDays(monthStartMs, index);
        return (
          <GridCell
            key={index}
            text={formatNumber(index + 1)}
            label={formatDate(dayMs, 'long')}
            columnCount={7}
            isSelected={toDate(dayMs) === date}
            isCurrent={toDate(dayMs) === today}
            onPress={() => onSelect(toDate(dayMs))}
          />
        );
      })}
    </View>
  );
}

export function MonthGrid({ date, onSelect }: GridProps) {
  const { formatDate } = useLocale();
  const selectedIndex = Number(date.slice(5, 7)) - 1;
  return (
    <View style={[styles.grid, styles.months]}>
      {listIndexes(12).map((index) => {
        const monthDate = shiftMonths(date, index - selectedIndex);
        return (
          <GridCell
            key={index}
            text={formatDate(parseDate(monthDate), 'month')}
            columnCount={3}
            isSelected={index === selectedIndex}
            onPress={() => onSelect(monthDate)}
          />
        );
      })}
    </View>
  );
}

/** The years of one decade above a list of all decades, so that any year is two taps away. */
export function YearGrid({ date, onSelect }: GridProps) {
  const { t, formatPlainNumber } = useLocale();
  const selectedYear = Number(date.slice(0, 4));
  const [decade, setDecade] = useState(selectedYear - (selectedYear % 10));
  const years = listIndexes(10)
    .map((index) => decade + index)
    .filter((year) => year <= MAX_YEAR);
  const decades = listIndexes((MAX_YEAR - MIN_YEAR) / 10 + 1).map((index) => MIN_YEAR + 10 * index);

  return (
    <>
      <View style={[styles.grid, styles.years]}>
        {years.map((year) => (
          <GridCell
            key={year}
            text={formatPlainNumber(year)}
            columnCount={5}
            isSelected={year === selectedYear}
            onPress={() => onSelect(shiftMonths(date, 12 * (year - selectedYear)))}
          />
        ))}
      </View>
      <AppText role="heading" variant="captionStrong" tone="textSecondary" isCentered>
        {t('pickers.decades')}
      </AppText>
      <ScrollView nestedScrollEnabled style={styles.decades} contentContainerStyle={styles.grid}>
        {decades.map((year) => (
          <GridCell
            key={year}
            text={t('pickers.decade', { year: formatPlainNumber(year) })}
            columnCount={4}
            isSelected={false}
            isCurrent={year === decade}
            onPress={() => setDecade(year)}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${99.9 / 7}%`, paddingVertical: spacing.xs },
  months: { rowGap: spacing.xl, paddingTop: spacing.xl },
  years: { minHeight: 2 * sizes.touchTarget + spacing.md },
  decades: { height: 4.6 * sizes.touchTarget },
});
