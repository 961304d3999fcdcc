import {
  getMaxOffsetCount,
  listPresetOffsets,
  OFFSET_UNITS,
  type OffsetUnit,
  parseOffset,
  toOffsetAmount,
} from '../../domain/reminders/offsets';
import { useLocale } from '../../hooks/useStores';
import { formatOffset } from '../../i18n/reminderText';
import type { TranslationKey } from '../../i18n/translate';
import { Chip } from '../common/Chip';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { ChipGrid } from './ChipGrid';

export interface OffsetInput {
  isCustom: boolean;
  countText: string;
  unit: OffsetUnit;
}

interface OffsetFieldsProps {
  allDay: boolean;
  input: OffsetInput;
  onChange(input: OffsetInput): void;
}

const UNIT_LABEL_KEYS: Record<OffsetUnit, TranslationKey> = {
  minutes: 'reminders.units.minutes',
  hours: 'reminders.units.hours',
  days: 'pickers.units.days',
  weeks: 'pickers.units.weeks',
};

export function createOffsetInput(offsetMinutes: number, allDay: boolean): OffsetInput {
  const { count, unit } = toOffsetAmount(offsetMinutes);
  const isCustom = !listPresetOffsets(allDay).includes(offsetMinutes);
  return { isCustom, countText: String(count), unit };
}

export function OffsetFields({ allDay, input, onChange }: OffsetFieldsProps) {
  const locale = useLocale();
  const { t } = locale;
  const offsetMinutes = parseOffset(input.countText, input.unit);
  const rangeError = t('reminders.errors.range', { min: 0, max: getMaxOffsetCount(input.unit) });

  return (
    <>
      <ChipGrid radioLabel={t('reminders.when')}>
        {listPresetOffsets(allDay).map((preset) => (
          <Chip
            key={preset}
            role="radio"
            label={formatOffset(locale, preset, allDay)}
            isSelected={!input.isCustom && preset === offsetMinutes}
            onPress={() => onChange(createOffsetInput(preset, allDay))}
          />
        ))}
        <Chip
          role="radio"
          label={t('reminders.custom')}
          isSelected={input.isCustom}
          onPress={() => onChange({ ...input, isCustom: true })}
        />
      </ChipGrid>
      {input.isCustom && (
        <>
          <TextField
            label={t('reminders.howLong')}
            inputMode="numeric"
            selectTextOnFocus
            value={input.countText}
            error={offsetMinutes === null ? rangeError : undefined}
            onChangeText={(countText) => onChange({ ...input, countText })}
          />
          <SegmentedControl
            label={t('pickers.unit')}
            values={OFFSET_UNITS}
            selectedValue={input.unit}
            getLabel={(unit) => t(UNIT_LABEL_KEYS[unit])}
            onChange={(unit) => onChange({ ...input, unit })}
          />
        </>
      )}
    </>
  );
}
