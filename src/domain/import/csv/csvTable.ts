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

/**
 * Rewrites the two faults of typed files that papaparse misreads: it keeps the quotes of a cell
 * that has a space before them, and merges the following rows into a cell such as `"Big" day`.
 */
function repairQuotes(text: string, delimiter: string): string {
  const quotedCell = '"[^"]*(?:""[^"]*)*"';
  const plainCell = `[^${delimiter}\\n]*`;
  const cell = new RegExp(` *(${quotedCell}) *(?=[${delimiter}\\n]|$)|${plainCell}`, 'g');
  return text.replace(cell, (cellText, quotedText: string | undefined) => {
    if (quotedText) return quotedText;
    return cellText.startsWith('"') ? `"${cellText.replace(/"/g, '""')}"` : cellText;
  });
}

function parseRows(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(repairQuotes(text, delimiter), { delimiter, newline: '\n' }).data;
}

function findHeader(lines: string[]) {
  for (const [lineIndex, line] of lines.slice(0, MAX_HEADER_LINE_NUMBER).entries()) {
    for (const delimiter of DELIMITERS) {
      const [cells = []] = parseRows(line, delimiter);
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

/** The line endings of `text` must be line feeds. Throws an ImportError if it has no header. */
export function readCsvTable(text: string): CsvTable {
  const lines = text.split('\n');
  const { lineIndex, delimiter, columns, columnCount } = findHeader(lines);

  const rows: CsvRow[] = [];
  let lineNumber = lineIndex + 2;
  for (const cells of parseRows(lines.slice(lineIndex + 1).join('\n'), delimiter)) {
    if (cells.some((cell) => cell.trim() !== '')) rows.push({ lineNumber, cells });
    lineNumber += cells.join('').split('\n').length;
  }
  return { columns, columnCount, rows };
}
