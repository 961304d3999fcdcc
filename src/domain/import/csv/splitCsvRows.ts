import { FORMULA_PATTERN } from '../../export/writeCsv';
import type { PausableTask } from '../../timeSlicing';
import { createRow } from '../createRow';
import { type ImportContext, RowError, type RowParser } from '../importTypes';
import type { Columns } from './csvColumns';
import { inspectDateColumn } from './csvDates';
import { type CsvFields, readCsvSchedule } from './csvSchedule';
import { type CsvRow, readCsvTable } from './csvTable';

const SPLIT_DATE = /^\s*[a-z]+\.? \d\d?(st|nd|rd|th)?, \d{4}\s*$/i;

/** Removes the apostrophe that keeps a spreadsheet from evaluating the cell. */
function readCell(cell = ''): string {
  const isEscaped = cell.startsWith("'") && FORMULA_PATTERN.test(cell);
  return (isEscaped ? cell.slice(1) : cell).trim();
}

function readFields(columns: Columns, cells: string[]): CsvFields {
  return Object.fromEntries(
    Object.entries(columns).map(([name, index]) => [name, readCell(cells[index])]),
  );
}

/** In a list of contacts, the Title column holds an honorific or a job, and Name the full name. */
function readTitle({ title = '', firstName, surname = '', date }: CsvFields): string {
  if (firstName === undefined) return `${title} ${surname}`;
  const fullName = `${firstName} ${surname}`.trim();
  return date === undefined ? fullName || title : title || fullName;
}

/** An unquoted "April 17, 2027" arrives as two cells, of which the first is a valid yearless date. */
function joinSplitDate(cells: string[], dateIndex: number): string[] {
  const dateText = cells.slice(dateIndex, dateIndex + 2).join(',');
  if (!SPLIT_DATE.test(dateText)) return cells;
  return [...cells.slice(0, dateIndex), dateText, ...cells.slice(dateIndex + 2)];
}

/** Birday quotes nothing, so each further line of a note arrives as a row with one cell. */
function joinBirdayNotes(rows: CsvRow[], notesIndex: number): CsvRow[] {
  const joinedRows: CsvRow[] = [];
  for (const row of rows) {
    const previousCells = joinedRows[joinedRows.length - 1]?.cells;
    if (row.cells.length === 1 && previousCells?.[notesIndex] !== undefined) {
      previousCells[notesIndex] += `\n${row.cells[0]}`;
    } else {
      joinedRows.push({ ...row, cells: [...row.cells] });
    }
  }
  return joinedRows;
}

export function* splitCsvRows(
  text: string,
  importContext: ImportContext,
): PausableTask<RowParser[]> {
  const { columns, columnCount, rows: tableRows } = readCsvTable(text);
  const rows =
    columns.yearMatter !== undefined && columns.notes !== undefined
      ? joinBirdayNotes(tableRows, columns.notes)
      : tableRows;
  const dateIndex = columns.date ?? columns.birthDate ?? 0;
  const column = yield* inspectDateColumn(rows.map(({ cells }) => cells[dateIndex] ?? ''));
  const context = {
    ...importContext,
    dateOrder: column.dateOrder ?? importContext.dateOrder,
    hasOnlyMidnights: column.hasOnlyMidnights,
  };

  return rows.map((row) => () => {
    const { lineNumber } = row;
    const cells = joinSplitDate(row.cells, dateIndex);
    const fields = readFields(columns, cells);
    const rowText = {
      lineNumber,
      title: readTitle(fields),
      notes: fields.notes ?? '',
      category: fields.date === undefined ? 'birthday' : (fields.category ?? ''),
      emoji: fields.emoji ?? '',
      mode: fields.mode ?? '',
    };
    return createRow(rowText, () => {
      // An unquoted delimiter has shifted the cells, so none of them can be trusted.
      const extraCell = cells.slice(columnCount).find((cell) => cell.trim() !== '');
      if (extraCell) throw new RowError('extraColumns', extraCell.trim());
      return readCsvSchedule(fields, context);
    });
  });
}
