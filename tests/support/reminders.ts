import { EMPTY_COLLECTION, updateCollection } from '../../src/domain/records/recordTables';
import { createTestServices } from './testServices';
import { buildEvent } from './testStores';

export const BERLIN_SETTINGS = { deviceTimeZone: 'Europe/Berlin', allDayReminderTime: '09:00' };

/** The active tables for `records`, each of which is `{ type, id, ...content }`. */
export function buildTables(records) {
  const storedRecords = records.map((record) => ({ deletedAt: null, ...record }));
  return updateCollection(EMPTY_COLLECTION, storedRecords, []).active;
}

/** An event record followed by a reminder record for each of `offsets`. */
export function buildEventRecords({ id = 'trip', offsets = [], ...fields } = {}) {
  return [
    { type: 'event', id, ...buildEvent(fields) },
    ...offsets.map((offsetMinutes, index) => ({
      type: 'reminder',
      id: `${id}-reminder-${index}`,
      eventId: id,
      offsetMinutes,
      soundId: null,
      enabled: true,
    })),
  ];
}

/** Saves a reminder, by default for one day before, and resolves to its id. */
export async function addReminder(stores, eventId, fields = {}) {
  const id = stores.services.cryptography.createId();
  const content = { eventId, offsetMinutes: 1440, soundId: null, enabled: true, ...fields };
  await stores.records.getState().save([{ type: 'reminder', id, content }]);
  return id;
}

/** Test services on a device with the given system permissions. */
export function createServicesWithPermissions(permissions, options) {
  const services = createTestServices(options);
  for (const [name, status] of Object.entries(permissions)) {
    services.device.setPermission(name, status);
  }
  return services;
}

/** Leaves the app, changes a permission in the system settings, and returns. */
export function changeSystemPermission(device, name, status) {
  device.overrides.setState({ isForeground: false });
  device.setPermission(name, status);
  device.overrides.setState({ isForeground: true });
}

export function toFireTimes(notifications) {
  return notifications.map(({ fireAtMs }) => new Date(fireAtMs).toISOString());
}

/** By default a one-off all-day entry on 1 March 2027, in Android's form. */
export function buildCalendarEntry({ startAt = '2027-03-01T00:00:00Z', ...fields } = {}) {
  const title = fields.title ?? 'Festival';
  return {
    seriesId: title,
    title,
    startMs: Date.parse(startAt),
    allDay: true,
    timeZone: 'UTC',
    frequency: null,
    isInBirthdayCalendar: false,
    ...fields,
  };
}
