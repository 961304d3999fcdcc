import { deepEqual } from 'fast-equals';

import { EVENT_TEMPLATES, type EventTemplateId } from './eventTemplates';
import { getAllDayLocalMs, getEventTimeZone } from './occurrences';
import { completeEventDraft, type EventContent, eventSchema } from './records/event';
import type { ReminderDraft } from './records/reminder';
import {
  addLocalDays,
  getDateAt,
  getTimeAt,
  parseDate,
  toDate,
  toIsoInstant,
} from './time/calendar';
import { findSupportedTimeZone } from './time/timeZones';

const DEFAULT_TIME = '09:00';
const MIDNIGHT = '00:00';

/** The fields of each group are only meaningful together, so they are saved together. */
const FIELD_GROUPS = [
  ['targetAt', 'startAt', 'allDay', 'timeZone'],
  ['themeId', 'colors', 'backgroundUrl'],
];

/** The Editor's values: the event's content, with local dates and times in place of instants. */
export interface EventForm extends Omit<EventContent, 'targetAt' | 'startAt'> {
  date: string;
  time: string;
  startDate: string | null;
  reminders: ReminderDraft[];
}

export type EventFormError = 'titleMissing' | 'tooLong' | 'startNotBefore';
export type EventFormErrors = Partial<Record<'title' | 'notes' | 'startDate', EventFormError>>;

export function createNewEvent(
  { templateId, ...defaults }: { title: string; themeId: string; templateId?: EventTemplateId },
  nowMs: number,
  timeZone: string,
): EventContent {
  const today = getDateAt(nowMs, timeZone);
  const template = templateId && EVENT_TEMPLATES[templateId];
  const targetAt = template
    ? toIsoInstant(template.getDate(today), MIDNIGHT, timeZone)
    : toIsoInstant(toDate(addLocalDays(parseDate(today), 1)), DEFAULT_TIME, timeZone);
  return completeEventDraft(
    { ...defaults, targetAt, timeZone, allDay: false, repeat: 'none', ...template?.content },
    nowMs,
  );
}

export function toEventForm(
  event: EventContent,
  reminders: ReminderDraft[],
  deviceTimeZone: string,
): EventForm {
  const { targetAt, startAt, ...content } = event;
  const timeZone = getEventTimeZone(event, deviceTimeZone);
  const readDate = (instant: string) =>
    event.allDay
      ? toDate(getAllDayLocalMs(instant, event))
      : getDateAt(Date.parse(instant), timeZone);
  return {
    ...content,
    date: readDate(targetAt),
    time: event.allDay ? DEFAULT_TIME : getTimeAt(Date.parse(targetAt), timeZone),
    startDate: startAt && readDate(startAt),
    reminders,
  };
}

/** A count-up measures from the year, so it needs a known one. */
export function canYearBeUnknown({ repeat, mode }: EventForm): boolean {
  return repeat === 'yearly' && mode !== 'countup';
}

/** `today`, or the day before the event if `today` does not start before it. */
export function getDefaultStartDate({ date, time, allDay }: EventForm, today: string): string {
  const isAhead = parseDate(date, allDay ? MIDNIGHT : time) > parseDate(today);
  return isAhead ? today : toDate(addLocalDays(parseDate(date), -1));
}

/** Instants that the user did not edit are kept from `original`, to the millisecond. */
export function toEventContent(
  form: EventForm,
  original: EventContent,
  deviceTimeZone: string,
): EventContent {
  const { date, time, startDate, reminders, ...content } = form;
  const originalForm = toEventForm(original, reminders, deviceTimeZone);
  const isUnchanged = (...fields: (keyof EventForm)[]) =>
    fields.every((field) => form[field] === originalForm[field]);

  // An edit of the dates in a zone that this phone lacks moves the event to the phone's zone.
  const keepsZone =
    findSupportedTimeZone(form.timeZone) !== undefined ||
    isUnchanged('date', 'time', 'startDate', 'allDay');
  const keepsInstants = keepsZone && isUnchanged('allDay', 'timeZone');
  const timeZone = getEventTimeZone(form, deviceTimeZone);
  return {
    ...content,
    // A pasted title can contain line breaks.
    title: form.title.replace(/[\r\n\t]+/g, ' ').trim(),
    yearUnknown: form.yearUnknown && canYearBeUnknown(form),
    timeZone: keepsZone ? form.timeZone : timeZone,
    targetAt:
      keepsInstants && isUnchanged('date', 'time')
        ? original.targetAt
        : toIsoInstant(date, form.allDay ? MIDNIGHT : time, timeZone),
    startAt:
      keepsInstants && isUnchanged('startDate')
        ? original.startAt
        : startDate && toIsoInstant(startDate, MIDNIGHT, timeZone),
  };
}

/** Maps the failures of `eventSchema` to the fields that a user can get wrong. */
export function getEventFormErrors(content: EventContent): EventFormErrors {
  const invalidFields = new Set(
    eventSchema.safeParse(content).error?.issues.map((issue) => issue.path[0]),
  );
  const errors: EventFormErrors = {};
  if (invalidFields.has('title')) errors.title = content.title ? 'tooLong' : 'titleMissing';
  if (invalidFields.has('notes')) errors.notes = 'tooLong';
  if (invalidFields.has('startAt')) errors.startDate = 'startNotBefore';
  return errors;
}

/** Only these are saved, so that a change synced while the Editor was open is not undone. */
export function getChangedFields(
  content: EventContent,
  original: EventContent,
): Partial<EventContent> {
  const isChanged = (field: string) =>
    !deepEqual(content[field as keyof EventContent], original[field as keyof EventContent]);
  return Object.fromEntries(
    Object.entries(content).filter(([field]) =>
      (FIELD_GROUPS.find((group) => group.includes(field)) ?? [field]).some(isChanged),
    ),
  );
}
