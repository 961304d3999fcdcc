import type { PausableTask } from '../../timeSlicing';
import { createRow, findCategory } from '../createRow';
import { type ImportContext, type ImportRow, RowError, type RowParser } from '../importTypes';
import { type IcsComponent, listChildren, readText, splitCalendars } from './icsComponents';
import { type CalendarContext, isCancelled, readIcsSchedule } from './icsSchedule';
import { readTimeZones } from './icsTimeZones';

const ENTRY_NAMES = ['VEVENT', 'VTODO', 'VJOURNAL'];

function isOverride(event: IcsComponent): boolean {
  return event.lines.has('RECURRENCE-ID');
}

/** Groups the VEVENTs that have a UID by its unparsed line. */
function groupByUid(calendar: IcsComponent): Map<string | undefined, IcsComponent[]> {
  const groups = new Map<string | undefined, IcsComponent[]>();
  for (const event of listChildren(calendar, 'VEVENT')) {
    const uidLine = event.lines.get('UID')?.[0];
    const group = groups.get(uidLine) ?? [];
    group.push(event);
    if (uidLine) groups.set(uidLine, group);
  }
  return groups;
}

/** `group` holds the VEVENTs with the UID of `entry`. */
function parseEntry(
  entry: IcsComponent,
  group: IcsComponent[],
  context: CalendarContext,
): ImportRow {
  const text = {
    lineNumber: entry.lineNumber,
    title: readText(entry, 'SUMMARY'),
    notes: readText(entry, 'DESCRIPTION'),
    category: readText(entry, 'CATEGORIES').split(',').find(findCategory) ?? '',
    emoji: readText(entry, 'X-YONDAY-EMOJI'),
    mode: readText(entry, 'X-YONDAY-MODE'),
  };
  return createRow(text, () => {
    if (entry.name !== 'VEVENT') throw new RowError('notAnEvent');
    if (!entry.isClosed) throw new RowError('malformed');
    if (isCancelled(entry)) throw new RowError('cancelled');
    if (!isOverride(entry)) return readIcsSchedule(entry, group.filter(isOverride), context);
    // An invitation to one occurrence arrives without its series, and is an event of its own.
    if (group.every(isOverride)) return readIcsSchedule(entry, [], context);
    throw new RowError('occurrenceOverride');
  });
}

export function* splitIcsRows(
  text: string,
  importContext: ImportContext,
): PausableTask<RowParser[]> {
  const calendars = yield* splitCalendars(text);
  return calendars.flatMap((calendar) => {
    const context = { ...importContext, zones: readTimeZones(calendar, importContext) };
    const groups = groupByUid(calendar);
    return calendar.children
      .filter(({ name }) => ENTRY_NAMES.includes(name))
      .map((entry) => () => {
        const group = groups.get(entry.lines.get('UID')?.[0]) ?? [];
        return parseEntry(entry, group, context);
      });
  });
}
