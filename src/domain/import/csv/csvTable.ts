import Papa from 'papaparse';

import { ImportError } from '../importTypes';
import { type Columns, findColumns } from './csvColumns';

export interface CsvRow {
  lineNumber: number;
  cells: string[];
}

interface CsvTable {
  columns: Columns;
  columnCount: number;
  /** The rows below the header, without empty ones. */
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_LINE_NUMBER = 50;

/** Quotes that do not pair up are text. */
function parseLine(line: string, delimiter: string): string[] {
  const { data, errors } = Papa.parse<string[]>(line, { delimiter, newline: '\n' });
  return errors.length > 0 ? line.split(delimiter) : (data[0] ?? []);
}

function findHeader(lines: string[]) {
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const cells = parseLine(line, delimiter);
      const columns = findColumns(cells);
      if (columns) return { lineIndex, delimiter, columns, columnCount: cells.length };
    }
  }
  throw new ImportError(
    'missingHeader',
    `The file is not an iCalendar file, and its first ${MAX_HEADER_LINE_NUMBER} lines have no CSV ` +
      'header with a title column (title, name or subject) and a date column (date or start date)',
  );
}

function parseRows(lines: string[], delimiter: string): string[][] {
  const { data, errors } = Papa.parse<string[]>(lines.join('\n'), { delimiter, newline: '\n' });
  // A stray quote would merge the rows after it into one cell, so each line is then its own row.
  return errors.length > 0 ? lines.map((line) => parseLine(line, delimiter)) : data;
}

/** The line endings of `text` must be line feeds. Throws an ImportError if it has no header. */
export function readCsvTable(text: string): CsvTable {
  const lines = text.split('\n');
  const { lineIndex, delimiter, columns, columnCount } = findHeader(lines);

  const rows: CsvRow[] = [];
  let lineNumber = lineIndex + 2;
  for (const cells of parseRows(lines.slice(lineIndex + 1), delimiter)) {
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells });
    lineNumber += cells.join('').split('\n').length;
  }
  return { columns, columnCount, rows };
}
