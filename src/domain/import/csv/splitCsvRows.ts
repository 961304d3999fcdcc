import { FORMULA_PATTERN } from '../../export/writeCsv';
import { createRow } from '../createRow';
import { type ImportContext, RowError, type RowParser } from '../importTypes';
import type { Columns } from './csvColumns';
import { findDateOrder } from './csvDates';
import { type CsvFields, readCsvSchedule } from './csvSchedule';
import { type CsvRow, readCsvTable } from './csvTable';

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

export function splitCsvRows(text: string, importContext: ImportContext): RowParser[] {
  const { columns, columnCount, rows: tableRows } = readCsvTable(text);
  const rows =
    columns.yearMatter !== undefined && columns.notes !== undefined
      ? joinBirdayNotes(tableRows, columns.notes)
      : tableRows;
  const dateIndex = columns.date ?? columns.birthDate ?? 0;
  const columnOrder = findDateOrder(rows.map(({ cells }) => readCell(cells[dateIndex])));
  const context = { ...importContext, dateOrder: columnOrder ?? importContext.dateOrder };

  return rows.map(({ lineNumber, cells }) => () => {
    const fields = readFields(columns, cells);
    const rowText = {
      lineNumber,
      title: `${fields.title} ${fields.surname ?? ''}`,
      notes: fields.notes ?? '',
      category: fields.date === undefined ? 'birthday' : (fields.category ?? ''),
      emoji: fields.emoji ?? '',
      mode: fields.mode ?? '',
    };
    return createRow(rowText, () => {
      // An unquoted "April 17, 2027" shifts its year into the next cell.
      const extraCell = cells.slice(columnCount).find((cell) => cell.trim() !== '');
      if (extraCell) throw new RowError('extraColumns', extraCell.trim());
      return readCsvSchedule(fields, context);
    });
  });
}
