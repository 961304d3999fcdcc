import { parseImportFile } from '../../src/domain/import/parseImportFile';
import { getDateAt, getTimeAt } from '../../src/domain/time/calendar';
import { TEST_NOW } from './testServices';

/** Parses on a device in Berlin at TEST_NOW. */
export function parseFile(text, dateOrder) {
  return parseImportFile(text, 'Europe/Berlin', Date.parse(TEST_NOW), dateOrder);
}

/** "2027-04-17" for an all-day draft, otherwise "2027-04-17 18:30", in the draft's own zone. */
export function formatDraftDate({ targetAt, timeZone, allDay }) {
  const date = getDateAt(Date.parse(targetAt), timeZone);
  return allDay ? date : `${date} ${getTimeAt(Date.parse(targetAt), timeZone)}`;
}

export function buildVevent(...lines) {
  const hasSummary = lines.some((line) => line.startsWith('SUMMARY'));
  return ['BEGIN:VEVENT', ...(hasSummary ? [] : ['SUMMARY:Trip']), ...lines, 'END:VEVENT'];
}

export function buildCalendar(...parts) {
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...parts.flat(), 'END:VCALENDAR', ''].join('\r\n');
}
