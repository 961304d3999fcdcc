import { useState } from 'react';

import { useHaptics } from '../../hooks/useHaptics';
import { useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { Calendar } from './Calendar';
import { DistanceFields, type DistanceInput, getInputDate } from './DistanceFields';

const ENTRY_METHODS = ['calendar', 'distance'] as const;

interface DateSheetProps {
  title: string;
  /** YYYY-MM-DD */
  date: string;
  onSelect(date: string): void;
  onClose(): void;
}

export function DateSheet({ title, date, onSelect, onClose }: DateSheetProps) {
  const { t, formatPlainNumber } = useLocale();
  const today = useToday();
  const playHaptic = useHaptics();
  const [method, setMethod] = useState<(typeof ENTRY_METHODS)[number]>('calendar');
  const [calendarDate, setCalendarDate] = useState(date);
  const [distance, setDistance] = useState<DistanceInput>({
    countText: formatPlainNumber(100),
    unit: 'days',
    direction: 'future',
  });

  function confirmDate() {
    const selectedDate = method === 'calendar' ? calendarDate : getInputDate(today, distance);
    if (selectedDate === null) return playHaptic('error');
    onSelect(selectedDate);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose} onDone={confirmDate}>
      <SegmentedControl
        label={t('pickers.method')}
        values={ENTRY_METHODS}
        selectedValue={method}
        getLabel={(value) => t(`pickers.methods.${value}`)}
        onChange={setMethod}
      />
      {method === 'calendar' ? (
        <>
          <Calendar date={calendarDate} onChange={setCalendarDate} />
          <Button
            label={t('counter.today')}
            variant="text"
            onPress={() => setCalendarDate(today)}
          />
        </>
      ) : (
        <DistanceFields input={distance} onChange={setDistance} />
      )}
    </Sheet>
  );
}
