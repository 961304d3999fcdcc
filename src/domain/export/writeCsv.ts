import Papa from 'papaparse';

import { getOccurrence } from '../occurrences';
import type { EventContent } from '../records/event';
import { toDate, toTime } from '../time/calendar';
import { mapInSlices } from '../timeSlicing';

const FIELDS = [
  'Title',
  'Date',
  'Time',
  'Time zone',
  'Repeat',
  'Mode',
  'Category',
  'Emoji',
  'Notes',
];

/** Matches leading apostrophes too, so that an import can remove exactly the one that was added. */
export const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';

function writeRow(event: EventContent): string[] {
  const { localMs, timeZone } = getOccurrence(event, 0, 'UTC');
  const date = toDate(localMs);
  return [
    event.title,
    event.yearUnknown && event.repeat === 'yearly' ? `-${date.slice(4)}` : date,
    event.allDay ? '' : toTime(localMs),
    event.allDay ? '' : timeZone,
    event.repeat,
    event.mode,
    event.category,
    event.emoji,
    event.notes,
  ];
}

/** A cell that a spreadsheet would evaluate as a formula is prefixed with an apostrophe. */
function writeLine(cells: string[]): string {
  return `${Papa.unparse([cells], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

export async function writeCsv(events: EventContent[]): Promise<string> {
  const lines = await mapInSlices(events, (event) => writeLine(writeRow(event)));
  return `${BYTE_ORDER_MARK}${writeLine(FIELDS)}${lines.join('')}`;
}
