/** Header names without case, spaces or punctuation. An earlier name takes precedence. */
const COLUMN_NAMES = {
  title: ['title', 'subject', 'summary', 'eventtitle', 'eventname', 'name', 'fullname', 'event'],
  firstName: ['firstname', 'givenname'],
  surname: ['surname', 'lastname', 'familyname'],
  date: ['date', 'startdate', 'eventdate', 'targetdate', 'duedate', 'start', 'datetime'],
  birthDate: ['birthday', 'birthdate', 'dateofbirth', 'dob'],
  time: ['time', 'starttime'],
  allDay: ['allday', 'alldayevent'],
  timeZone: ['timezone'],
  repeat: ['repeat', 'repeats', 'recurrence'],
  mode: ['mode'],
  category: ['category', 'categories', 'type'],
  emoji: ['emoji'],
  notes: ['notes', 'note', 'description'],
  /** Birday's flag for a known year. */
  yearMatter: ['yearmatter'],
};

export type ColumnName = keyof typeof COLUMN_NAMES;

/** The index of each column that the file has. */
export type Columns = Partial<Record<ColumnName, number>>;

/** Returns undefined unless `cells` name a title column and a date column. */
export function findColumns(cells: string[]): Columns | undefined {
  const headers = cells.map((cell) => cell.toLowerCase().replace(/\(.*\)|[^a-z]/g, ''));
  const columns: Columns = {};
  for (const [column, names] of Object.entries(COLUMN_NAMES)) {
    const name = names.find((candidate) => headers.includes(candidate));
    if (name) columns[column as ColumnName] = headers.indexOf(name);
  }
  const hasDate = columns.date !== undefined || columns.birthDate !== undefined;
  const hasTitle = columns.title !== undefined || columns.firstName !== undefined;
  return hasTitle && hasDate ? columns : undefined;
}
