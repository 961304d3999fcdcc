import {
  type EventChildType,
  RECORD_TYPE_NAMES,
  type RecordKey,
  type RecordType,
  type StoredRecord,
} from './recordTypes';

/** Immutable maps by id. A map keeps its identity until one of its records changes. */
export type RecordTables = { [Type in RecordType]: ReadonlyMap<string, StoredRecord<Type>> };

export interface RecordCollection {
  active: RecordTables;
  /** Soft-deleted records that have not been purged. */
  deleted: RecordTables;
}

const EMPTY_TABLES = Object.fromEntries(
  RECORD_TYPE_NAMES.map((type) => [type, new Map()]),
) as unknown as RecordTables;

export const EMPTY_COLLECTION: RecordCollection = { active: EMPTY_TABLES, deleted: EMPTY_TABLES };

function updateTables(
  tables: RecordTables,
  put: StoredRecord[],
  remove: RecordKey[],
): RecordTables {
  const copies: Partial<Record<RecordType, Map<string, StoredRecord>>> = {};
  const getCopy = (type: RecordType) =>
    (copies[type] ??= new Map<string, StoredRecord>(tables[type]));

  for (const { type, id } of remove) {
    if (tables[type].has(id)) getCopy(type).delete(id);
  }
  for (const record of put) getCopy(record.type).set(record.id, record);
  return { ...tables, ...copies } as RecordTables;
}

export function updateCollection(
  { active, deleted }: RecordCollection,
  put: StoredRecord[],
  purge: RecordKey[],
): RecordCollection {
  const activeRecords = put.filter((record) => record.deletedAt === null);
  const deletedRecords = put.filter((record) => record.deletedAt !== null);
  return {
    active: updateTables(active, activeRecords, [...purge, ...deletedRecords]),
    deleted: updateTables(deleted, deletedRecords, [...purge, ...activeRecords]),
  };
}

/** Finds a record whether it is active or soft-deleted. */
export function findRecord(
  { active, deleted }: RecordCollection,
  { type, id }: RecordKey,
): StoredRecord | undefined {
  return active[type].get(id) ?? deleted[type].get(id);
}

export function listAllRecords({ active, deleted }: RecordCollection): StoredRecord[] {
  return RECORD_TYPE_NAMES.flatMap((type) => [...active[type].values(), ...deleted[type].values()]);
}

const NO_RECORDS: readonly never[] = [];
const recordsByEventId = new WeakMap<object, Map<string, StoredRecord[]>>();

function groupByEventId(table: RecordTables[EventChildType]): Map<string, StoredRecord[]> {
  const groups = new Map<string, StoredRecord[]>();
  for (const record of table.values()) {
    const group = groups.get(record.eventId) ?? [];
    group.push(record);
    groups.set(record.eventId, group);
  }
  return groups;
}

/** Constant time after the first call for each version of the table. */
export function getEventChildren<Type extends EventChildType>(
  tables: Pick<RecordTables, Type>,
  type: Type,
  eventId: string,
): readonly StoredRecord<Type>[] {
  const table = tables[type];
  const groups = recordsByEventId.get(table) ?? groupByEventId(table);
  recordsByEventId.set(table, groups);
  return (groups.get(eventId) as StoredRecord<Type>[] | undefined) ?? NO_RECORDS;
}
