import { getOccurrence } from '../occurrences';
import type { EventDraft, EventSchedule } from '../records/event';
import { DAY_MS } from '../time/localTime';
import { createMapTask, type PausableTask, runToCompletion } from '../timeSlicing';
import { escapeIcsText, foldIcsLine, formatIcsDateTime } from './icsText';
import { writeIcsTimeZone } from './icsTimeZone';

export type IcsEvent = EventDraft & {
  /** Stable across exports, so that a calendar updates the event instead of adding a copy. */
  id: string;
  /** Minutes before the start, which is midnight for an all-day event. Negative is after it. */
  alarmOffsets?: number[];
};

function getStart(event: IcsEvent) {
  return getOccurrence({ ...event, mode: 'auto' }, 0, 'UTC');
}

/** A repeat keeps its local time across daylight saving only if its start has a TZID. */
function needsTimeZone({ allDay, repeat }: IcsEvent): boolean {
  return !allDay && repeat !== 'none';
}

/** iCalendar skips a month that lacks the start's day, whereas Yonday uses its last day. */
export function writeRecurrenceRule(repeat: EventSchedule['repeat'], localMs: number): string {
  const date = new Date(localMs);
  const day = date.getUTCDate();
  if (repeat === 'yearly' && date.getUTCMonth() === 1 && day === 29) {
    return 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=-1';
  }
  if (repeat === 'monthly' && day === 31) return 'FREQ=MONTHLY;BYMONTHDAY=-1';
  if (repeat === 'monthly' && day > 28) {
    return `FREQ=MONTHLY;BYMONTHDAY=${day === 29 ? '28,29' : '28,29,30'};BYSETPOS=-1`;
  }
  return `FREQ=${repeat.toUpperCase()}`;
}

function writeSchedule(event: IcsEvent): string[] {
  const { instantMs, localMs, timeZone } = getStart(event);
  const rule =
    event.repeat === 'none' ? [] : [`RRULE:${writeRecurrenceRule(event.repeat, localMs)}`];
  if (event.allDay) {
    return [
      `DTSTART;VALUE=DATE:${formatIcsDateTime(localMs).slice(0, 8)}`,
      `DTEND;VALUE=DATE:${formatIcsDateTime(localMs + DAY_MS).slice(0, 8)}`,
      ...rule,
    ];
  }
  return needsTimeZone(event)
    ? [`DTSTART;TZID=${timeZone}:${formatIcsDateTime(localMs)}`, ...rule]
    : [`DTSTART:${formatIcsDateTime(instantMs)}Z`, `X-YONDAY-TIMEZONE:${timeZone}`];
}

function writeAlarm(title: string, offsetMinutes: number): string[] {
  return [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${escapeIcsText(title)}`,
    `TRIGGER:${offsetMinutes > 0 ? '-' : ''}PT${Math.abs(offsetMinutes)}M`,
    'END:VALARM',
  ];
}

function writeEvent(event: IcsEvent, nowMs: number): string[] {
  const textProperties = {
    UID: `${event.id}@yonday`,
    SUMMARY: event.title,
    DESCRIPTION: event.notes,
    CATEGORIES: event.category === 'other' ? '' : event.category,
    'X-YONDAY-EMOJI': event.emoji,
    'X-YONDAY-MODE': event.mode === 'auto' ? '' : event.mode,
    'X-YONDAY-YEAR-UNKNOWN': event.yearUnknown ? 'TRUE' : '',
  };
  return [
    'BEGIN:VEVENT',
    `DTSTAMP:${formatIcsDateTime(nowMs)}Z`,
    ...writeSchedule(event),
    ...Object.entries(textProperties).flatMap(([name, text]) =>
      text ? [`${name}:${escapeIcsText(text)}`] : [],
    ),
    ...(event.alarmOffsets ?? []).flatMap((offset) => writeAlarm(event.title, offset)),
    'END:VEVENT',
  ];
}

function joinLines(lines: string[]): string {
  return lines.map((line) => `${foldIcsLine(line)}\r\n`).join('');
}

export function* createIcsTask(events: IcsEvent[], nowMs: number): PausableTask<string> {
  const timeZones = new Set<string>();
  const eventTexts = yield* createMapTask(events, (event) => {
    if (needsTimeZone(event)) timeZones.add(getStart(event).timeZone);
    return joinLines(writeEvent(event, nowMs));
  });

  const header = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Yonday//Yonday//EN'];
  for (const timeZone of timeZones) header.push(...(yield* writeIcsTimeZone(timeZone, nowMs)));
  return `${joinLines(header)}${eventTexts.join('')}${joinLines(['END:VCALENDAR'])}`;
}

/** Returns an RFC 5545 calendar. */
export function writeIcs(events: IcsEvent[], nowMs: number): string {
  return runToCompletion(createIcsTask(events, nowMs));
}
