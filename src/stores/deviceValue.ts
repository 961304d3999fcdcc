import type { z } from 'zod';

import type { RecordData, RecordStore } from './recordStore';

/** A typed value in the encrypted database that is neither synced nor backed up. */
export interface DeviceValue<Value> {
  key: string;
  /** Returns the same object until the value is next written, so it is safe as a selector. */
  read(data: Pick<RecordData, 'deviceValues'>): Value;
  update(records: RecordStore, getNextValue: (value: Value) => Value): Promise<void>;
}

/** A stored value that is missing or fails `schema` reads as `defaultValue`. */
export function defineDeviceValue<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: Value,
): DeviceValue<Value> {
  let cache: { stored: unknown; value: Value } | undefined;

  function read({ deviceValues }: Pick<RecordData, 'deviceValues'>): Value {
    const stored = deviceValues[key];
    if (!cache || cache.stored !== stored) {
      cache = { stored, value: schema.safeParse(stored).data ?? defaultValue };
    }
    return cache.value;
  }

  return {
    key,
    read,
    update: (records, getNextValue) =>
      records.getState().commit((data) => {
        const value = read(data);
        const nextValue = getNextValue(value);
        return nextValue === value ? {} : { deviceValues: { [key]: nextValue } };
      }),
  };
}
