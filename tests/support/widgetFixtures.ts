import { completeEventDraft } from '../../src/domain/records/event';
import { DEFAULT_EVENT_DISPLAY } from '../../src/domain/records/eventDisplay';
import { EMPTY_COLLECTION, updateCollection } from '../../src/domain/records/recordTables';
import { createLocale } from '../../src/i18n/locale';

const locale = createLocale({
  language: 'en',
  languageTags: ['en-GB'],
  uses24HourClock: true,
  firstWeekday: 1,
});

/** A display context with no database. Each of `events` needs an `id`, and may have a `display`. */
export function buildDisplayContext(events, overrides = {}) {
  const records = events.flatMap(({ id, display, ...fields }) => {
    const draft = { title: 'Trip', allDay: false, timeZone: 'Europe/Berlin', repeat: 'none' };
    const metadata = { id, deletedAt: null };
    return [
      { type: 'event', ...metadata, ...completeEventDraft({ ...draft, ...fields }, 0) },
      { type: 'eventDisplay', ...metadata, eventId: id, ...DEFAULT_EVENT_DISPLAY, ...display },
    ];
  });
  return {
    tables: updateCollection(EMPTY_COLLECTION, records, []).active,
    locale,
    deviceTimeZone: 'Europe/Berlin',
    isPremium: true,
    hidesTitles: false,
    ...overrides,
  };
}

export function buildWidgetConfig(eventId, fields = {}) {
  return {
    id: `${eventId}-widget`,
    eventId,
    size: 'small',
    themeId: null,
    showSeconds: false,
    listsOtherEvents: true,
    ...fields,
  };
}
