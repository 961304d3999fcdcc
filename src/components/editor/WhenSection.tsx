import { useState } from 'react';

import { canYearBeUnknown, type EventForm } from '../../domain/eventForm';
import { getEventTimeZone } from '../../domain/occurrences';
import { type EventContent, MODES, REPEATS } from '../../domain/records/event';
import type { UpdateEventForm } from '../../hooks/useEventEditor';
import { useDevice, useLocale } from '../../hooks/useStores';
import { formatTimeZone } from '../../i18n/eventText';
import { AppText } from '../common/AppText';
import { PickerRow } from '../common/PickerRow';
import { Row } from '../common/Row';
import { Section, SectionBlock } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { SwitchRow } from '../common/SwitchRow';
import { DateTimeRow } from '../pickers/DateTimeRow';
import { TimeZoneSheet } from '../pickers/TimeZoneSheet';

interface WhenSectionProps {
  values: EventForm;
  content: EventContent;
  onChange: UpdateEventForm;
}

export function WhenSection({ values, content, onChange }: WhenSectionProps) {
  const locale = useLocale();
  const { t } = locale;
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const [isZoneSheetOpen, setIsZoneSheetOpen] = useState(false);
  const targetMs = Date.parse(content.targetAt);
  const behavior = values.mode !== 'countup' && values.repeat !== 'none' ? 'repeat' : values.mode;

  return (
    <Section title={t('editor.when')}>
      <DateTimeRow
        label={t('editor.date')}
        date={values.date}
        time={values.allDay ? null : values.time}
        isYearHidden={content.yearUnknown}
        onDateChange={(date) => onChange({ date })}
        onTimeChange={(time) => onChange({ time })}
      />
      <SwitchRow
        icon="sunny-outline"
        label={t('editor.allDay')}
        isOn={values.allDay}
        onChange={(allDay) => onChange({ allDay })}
      />
      {!values.allDay && (
        <Row
          icon="globe-outline"
          label={t('editor.timeZone')}
          value={formatTimeZone(locale, getEventTimeZone(content, deviceTimeZone), targetMs)}
          onPress={() => setIsZoneSheetOpen(true)}
        />
      )}
      <PickerRow
        icon="repeat"
        label={t('editor.repeat')}
        values={REPEATS}
        selectedValue={values.repeat}
        getLabel={(repeat) => t(`repeats.${repeat}`)}
        onChange={(repeat) => onChange({ repeat })}
      />
      {canYearBeUnknown(values) && (
        <SwitchRow
          icon="help"
          label={t('editor.yearUnknown')}
          description={t('editor.yearUnknownDescription')}
          isOn={values.yearUnknown}
          onChange={(yearUnknown) => onChange({ yearUnknown })}
        />
      )}
      <SectionBlock>
        <SegmentedControl
          label={t('editor.mode')}
          values={MODES}
          selectedValue={values.mode}
          getLabel={(mode) => t(`modes.${mode}`)}
          onChange={(mode) => onChange({ mode })}
        />
        <AppText variant="caption" tone="textSecondary" isCentered>
          {t(`editor.modeDescriptions.${behavior}`)}
        </AppText>
      </SectionBlock>
      {isZoneSheetOpen && (
        <TimeZoneSheet
          selectedTimeZone={values.timeZone}
          instantMs={targetMs}
          onSelect={(timeZone) => onChange({ timeZone })}
          onClose={() => setIsZoneSheetOpen(false)}
        />
      )}
    </Section>
  );
}
