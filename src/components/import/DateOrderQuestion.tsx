import { UNKNOWN_YEAR } from '../../domain/import/createRow';
import { parseCsvDate } from '../../domain/import/csv/csvDates';
import type { DateOrder } from '../../domain/import/importTypes';
import { useLocale } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ChipGroup } from '../common/ChipGroup';
import { Surface } from '../common/Surface';

const DATE_ORDERS: DateOrder[] = ['dayFirst', 'monthFirst'];

interface DateOrderQuestionProps {
  /** A date of the file, such as 03/04/2027. */
  example: string;
  selectedOrder: DateOrder | undefined;
  onSelect(order: DateOrder): void;
}

export function DateOrderQuestion({ example, selectedOrder, onSelect }: DateOrderQuestionProps) {
  const { t, formatDate } = useLocale();

  function formatReading(order: DateOrder): string {
    const date = parseCsvDate(example, order);
    return date
      ? formatDate(Date.UTC(UNKNOWN_YEAR, date.month - 1, date.day), 'dayMonth')
      : example;
  }

  return (
    <Surface>
      <AppText role="heading" variant="headline">
        {t('import.dateOrderQuestion', { example })}
      </AppText>
      <ChipGroup>
        {DATE_ORDERS.map((order) => (
          <Chip
            key={order}
            role="radio"
            label={formatReading(order)}
            isSelected={order === selectedOrder}
            onPress={() => onSelect(order)}
          />
        ))}
      </ChipGroup>
      <AppText variant="caption" tone="textSecondary">
        {t('import.dateOrderHint')}
      </AppText>
    </Surface>
  );
}
