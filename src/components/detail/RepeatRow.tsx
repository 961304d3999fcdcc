import type { EventRecord } from '../../domain/records/recordTypes';
import { useNextOccurrence } from '../../hooks/useCounter';
import { useLocale } from '../../hooks/useStores';
import { formatYearNumber } from '../../i18n/eventText';
import { Row } from '../common/Row';

export function RepeatRow({ event }: { event: EventRecord }) {
  const locale = useLocale();
  const { t } = locale;
  const { occurrence } = useNextOccurrence(event);
  if (event.repeat === 'none') return null;

  const repeat = t(`repeats.${event.repeat}`);
  const yearNumber = formatYearNumber(locale, event, occurrence);
  return (
    <Row
      icon="repeat"
      label={t('detail.nextRepeat')}
      value={locale.formatDate(occurrence.localMs, 'medium')}
      description={
        yearNumber ? t('event.dateWithDetail', { date: repeat, detail: yearNumber }) : repeat
      }
    />
  );
}
