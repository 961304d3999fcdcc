import { getOccurrence } from '../domain/occurrences';
import { toKnownCategory } from '../domain/records/event';
import { countCharacters } from '../domain/records/fields';
import type { EventRecord, StoredRecord } from '../domain/records/recordTypes';
import { toKnownSound } from '../domain/reminders/sounds';
import type { Conflict } from '../domain/sync/conflicts';
import { toLocalMs } from '../domain/time/localTime';
import { formatOccurrence } from './eventText';
import type { Locale } from './locale';
import { formatOffset } from './reminderText';

export interface VersionField {
  label: string;
  value: string;
}

interface DescriptionContext {
  locale: Locale;
  deviceTimeZone: string;
  /** The event that the described record is or belongs to. */
  event: EventRecord;
}

/** "10 Jan · 09:41" */
export function formatInstant(locale: Locale, isoInstant: string, timeZone: string): string {
  const localMs = toLocalMs(Date.parse(isoInstant), timeZone);
  return locale.t('event.dateTime', {
    date: locale.formatDate(localMs, 'dayMonth'),
    time: locale.formatTime(localMs),
  });
}

/** Formats `targetAt` in the event's own time zone, with its year. */
function formatEventDate({ locale, deviceTimeZone, event }: DescriptionContext, targetAt: string) {
  const occurrence = getOccurrence({ ...event, targetAt }, 0, deviceTimeZone);
  const { allDay } = event;
  return formatOccurrence(locale, occurrence, { allDay, dateStyle: 'medium', deviceTimeZone });
}

function describeEvent(context: DescriptionContext): VersionField[] {
  const { event } = context;
  const { t } = context.locale;
  const formatFlag = (isSet: boolean) => t(isSet ? 'conflict.yes' : 'conflict.no');
  const startDate = event.startAt && formatEventDate(context, event.startAt);
  return [
    { label: t('editor.title'), value: event.title },
    { label: t('editor.date'), value: formatEventDate(context, event.targetAt) },
    { label: t('editor.timeZone'), value: event.timeZone },
    { label: t('editor.repeat'), value: t(`repeats.${event.repeat}`) },
    { label: t('editor.yearUnknown'), value: formatFlag(event.yearUnknown) },
    { label: t('editor.mode'), value: t(`modes.${event.mode}`) },
    { label: t('editor.startDate'), value: startDate ?? t('conflict.none') },
    { label: t('editor.category'), value: t(`categories.${toKnownCategory(event.category)}`) },
    { label: t('editor.notes'), value: event.notes || t('conflict.none') },
    { label: t('detail.archived'), value: formatFlag(event.archived) },
  ];
}

function describeRecord(context: DescriptionContext, record: StoredRecord): VersionField[] {
  const { locale, deviceTimeZone, event } = context;
  const { t } = locale;
  switch (record.type) {
    case 'event':
      return describeEvent({ ...context, event: record });
    case 'reminder': {
      const soundId = toKnownSound(record.soundId);
      return [
        {
          label: t('conflict.reminder'),
          value: formatOffset(locale, record.offsetMinutes, event.allDay),
        },
        { label: t('conflict.enabled'), value: t(record.enabled ? 'conflict.yes' : 'conflict.no') },
        {
          label: t('conflict.sound'),
          value: t(soundId ? `sounds.names.${soundId}` : 'conflict.standardSound'),
        },
      ];
    }
    case 'capsule': {
      const unlockMs = toLocalMs(Date.parse(record.unlockAt), deviceTimeZone);
      // A conflict must not reveal a message that has not been opened.
      const sealed = t('conflict.sealed', { count: countCharacters(record.message) });
      return [
        { label: t('conflict.message'), value: record.openedAt === null ? sealed : record.message },
        { label: t('conflict.photos'), value: locale.formatNumber(record.mediaPaths.length) },
        { label: t('conflict.opens'), value: locale.formatDate(unlockMs, 'medium') },
      ];
    }
    case 'reset':
      return [
        { label: t('resets.restart'), value: formatEventDate(context, record.resetAt) },
        { label: t('editor.notes'), value: record.note || t('conflict.none') },
      ];
    default:
      return [];
  }
}

/** The fields to show for one side of `conflict`. An event's card shows the rest of an event. */
export function listVersionFields(
  locale: Locale,
  deviceTimeZone: string,
  { event, current, losing }: Conflict,
  side: 'current' | 'losing',
): VersionField[] {
  const describe = (record: StoredRecord | undefined) =>
    record?.deletedAt === null ? describeRecord({ locale, deviceTimeZone, event }, record) : [];
  const fields = describe(side === 'current' ? current : losing);
  const otherFields = describe(side === 'current' ? losing : current);
  if (losing.type !== 'event') return fields;
  return fields.filter(({ value }, index) => value !== (otherFields[index]?.value ?? value));
}
