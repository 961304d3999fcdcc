import { useState } from 'react';
import { View } from 'react-native';

import { COUNTER_UNITS } from '../../domain/records/eventDisplay';
import { useEventDisplay } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { useUpdateDisplay } from '../../hooks/useUpdateDisplay';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { OptionRow } from '../common/OptionSheet';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { Sheet } from '../common/Sheet';

export function UnitRow({ eventId }: { eventId: string }) {
  const { t, firstWeekday, formatWeekday } = useLocale();
  const { unit, workingWeekdays } = useEventDisplay(eventId);
  const updateDisplay = useUpdateDisplay(eventId);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  const weekdays = Array.from({ length: 7 }, (_, index) => ((firstWeekday - 1 + index) % 7) + 1);

  function toggleWeekday(weekday: number) {
    const toggled = workingWeekdays.includes(weekday)
      ? workingWeekdays.filter((other) => other !== weekday)
      : [...workingWeekdays, weekday];
    if (toggled.length > 0) updateDisplay({ workingWeekdays: toggled });
  }

  return (
    <>
      <Row
        icon="calculator-outline"
        label={t('detail.unit')}
        value={t(`units.${unit}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('detail.unit')} onClose={closeSheet} onDone={closeSheet}>
          <View role="radiogroup" aria-label={t('detail.unit')}>
            <Section>
              {COUNTER_UNITS.map((value) => (
                <OptionRow
                  key={value}
                  label={t(`units.${value}`)}
                  isSelected={value === unit}
                  onPress={() => updateDisplay({ unit: value })}
                />
              ))}
            </Section>
          </View>
          {unit === 'workingDays' && (
            <Section title={t('detail.workingWeekdays')} footnote={t('detail.workingWeekdaysNote')}>
              <SectionBlock>
                <ChipGroup>
                  {weekdays.map((weekday) => (
                    <Chip
                      key={weekday}
                      role="checkbox"
                      label={formatWeekday(weekday, 'shortWeekday')}
                      spokenLabel={formatWeekday(weekday, 'weekday')}
                      isSelected={workingWeekdays.includes(weekday)}
                      onPress={() => toggleWeekday(weekday)}
                    />
                  ))}
                </ChipGroup>
              </SectionBlock>
            </Section>
          )}
        </Sheet>
      )}
    </>
  );
}
