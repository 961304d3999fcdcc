import {
  type DateDistance,
  DISTANCE_DIRECTIONS,
  DISTANCE_UNITS,
  getDateAtDistance,
} from '../../domain/dateDistance';
import { parseCount } from '../../domain/parseCount';
import { MAX_YEAR, MIN_YEAR, parseDate } from '../../domain/time/calendar';
import { useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';

export interface DistanceInput extends Omit<DateDistance, 'count'> {
  countText: string;
}

interface DistanceFieldsProps {
  input: DistanceInput;
  onChange(input: DistanceInput): void;
}

/** Null while the input is not a valid distance. */
export function getInputDate(today: string, input: DistanceInput): string | null {
  const count = parseCount(input.countText);
  return count === null ? null : getDateAtDistance(today, { ...input, count });
}

/** Date entry as "in 100 days" or "3 weeks ago". */
export function DistanceFields({ input, onChange }: DistanceFieldsProps) {
  const { t, formatDate, formatPlainNumber } = useLocale();
  const count = parseCount(input.countText);
  const date = getInputDate(useToday(), input);

  function getError(): string | undefined {
    if (count === null) return t('pickers.countInvalid');
    const [min, max] = [formatPlainNumber(MIN_YEAR), formatPlainNumber(MAX_YEAR)];
    return date === null ? t('pickers.dateOutOfRange', { min, max }) : undefined;
  }

  return (
    <>
      <TextField
        label={t('pickers.count')}
        inputMode="numeric"
        selectTextOnFocus
        value={input.countText}
        error={getError()}
        onChangeText={(countText) => onChange({ ...input, countText })}
      />
      <SegmentedControl
        label={t('pickers.unit')}
        values={DISTANCE_UNITS}
        selectedValue={input.unit}
        getLabel={(unit) => t(`pickers.units.${unit}`)}
        onChange={(unit) => onChange({ ...input, unit })}
      />
      <SegmentedControl
        label={t('pickers.direction')}
        values={DISTANCE_DIRECTIONS}
        selectedValue={input.direction}
        getLabel={(direction) => t(`pickers.directions.${direction}`)}
        onChange={(direction) => onChange({ ...input, direction })}
      />
      {date !== null && count !== null && (
        <Section>
          <Row
            icon="calendar-outline"
            label={formatDate(parseDate(date), 'full')}
            description={t(`pickers.${input.direction}.${input.unit}`, { count })}
          />
        </Section>
      )}
    </>
  );
}
