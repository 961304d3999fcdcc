import { useState } from 'react';

import { type EventForm, getDefaultStartDate } from '../../domain/eventForm';
import { CATEGORIES, toKnownCategory } from '../../domain/records/event';
import { parseDate } from '../../domain/time/calendar';
import type { UpdateEventForm } from '../../hooks/useEventEditor';
import { useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { FieldError } from '../common/FieldError';
import { PickerRow } from '../common/PickerRow';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { CATEGORY_ICONS } from '../event/categoryIcons';
import { DateSheet } from '../pickers/DateSheet';

interface DetailsSectionProps {
  values: EventForm;
  startDateError?: string;
  onChange: UpdateEventForm;
}

export function DetailsSection({ values, startDateError, onChange }: DetailsSectionProps) {
  const { t, formatDate } = useLocale();
  const today = useToday();
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);
  const { startDate } = values;
  // After a repeat's first occurrence, progress starts at the previous occurrence.
  const isStartDateUsed = values.repeat === 'none' || values.date >= today;

  return (
    <Section title={t('editor.details')}>
      <PickerRow
        icon="pricetag-outline"
        label={t('editor.category')}
        values={CATEGORIES}
        selectedValue={toKnownCategory(values.category)}
        getLabel={(category) => t(`categories.${category}`)}
        getIcon={(category) => CATEGORY_ICONS[category]}
        onChange={(category) => onChange({ category })}
      />
      <SwitchRow
        icon="speedometer-outline"
        label={t('editor.showProgress')}
        isOn={startDate !== null}
        onChange={(isOn) =>
          onChange({ startDate: isOn ? getDefaultStartDate(values, today) : null })
        }
      />
      {startDate !== null && (isStartDateUsed || startDateError) && (
        <Row
          icon="flag-outline"
          label={t('editor.startDate')}
          value={formatDate(parseDate(startDate), 'medium')}
          onPress={() => setIsDateSheetOpen(true)}
        />
      )}
      {startDateError && (
        <SectionBlock>
          <FieldError message={startDateError} />
        </SectionBlock>
      )}
      {isDateSheetOpen && (
        <DateSheet
          title={t('editor.startDate')}
          date={startDate ?? today}
          onSelect={(date) => onChange({ startDate: date })}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Section>
  );
}
