import { copyFileSync, cpSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createPickedFile } from '../dev/fakeFilePicker';
import { listAllRecords } from '../src/domain/records/recordTables';
import { RECORD_TYPES } from '../src/domain/records/recordTypes';
import { MIGRATIONS } from '../src/services/database/migrations';
import { refreshInBackground } from '../src/stores/refreshInBackground';
import { importDrafts, previewImport } from '../src/stores/transfer/importActions';
import expectedRecords from './fixtures/version2.json';
import { createSqliteFile } from './support/sqliteFile';
import { createTemporaryDirectory, createTestServices } from './support/testServices';
import { addEvent, buildEvent, openStores } from './support/testStores';

const FIXTURE_KEY = '0123456789abcdef'.repeat(4);

/** Copies the files after each SQL statement: what the process would leave if it ended there. */
function createCrashingPhone() {
  const services = createTestServices();
  const { connect, path } = services.databaseFile;
  const crashDirectories = [];

  const copyFilesAfter =
    (runStatement) =>
    async (...statement) => {
      await runStatement(...statement);
      crashDirectories.push(createTemporaryDirectory());
      cpSync(dirname(path), crashDirectories.at(-1), { recursive: true });
    };
  services.databaseFile.connect = async () => {
    const connection = await connect();
    return {
      ...connection,
      execAsync: copyFilesAfter(connection.execAsync),
      runAsync: copyFilesAfter(connection.runAsync),
    };
  };

  /** The distinct results of `readState` after a restart from each step of `runOperation`. */
  async function listRecoveredStates(runOperation, readState) {
    crashDirectories.length = 0;
    await runOperation();
    const states = new Set();
    for (const directory of crashDirectories) {
      const databaseFile = createSqliteFile(join(directory, 'yonday.db'));
      states.add(
        readState((await openStores({ ...services, databaseFile })).records.getState().active),
      );
    }
    return [...states];
  }
  return { services, listRecoveredStates };
}

describe('a process that ends at any step', () => {
  test('of a save leaves the event and its reminder both or neither', async () => {
    const { services, listRecoveredStates } = createCrashingPhone();
    const { events } = await openStores(services);
    const savedReminders = [{ id: 'reminder', offsetMinutes: 0, soundId: null, enabled: true }];

    const states = await listRecoveredStates(
      () =>
        events.saveEvent({
          eventId: 'trip',
          content: buildEvent(),
          savedReminders,
          removedReminderIds: [],
        }),
      ({ event, reminder }) => `${event.size} events, ${reminder.size} reminders`,
    );

    expect(states).toEqual(['0 events, 0 reminders', '1 events, 1 reminders']);
  });

  test('of an import leaves all its events or none', async () => {
    const { services, listRecoveredStates } = createCrashingPhone();
    const stores = await openStores(services);
    const rows = Array.from({ length: 300 }, (_, index) => `Event ${index},2027-06-02`);
    const { drafts } = await previewImport(
      stores,
      createPickedFile('dates.csv', ['title,date', ...rows].join('\n')),
    );
    // A small cache makes SQLite write pages to the file before the commit.
    services.databaseFile.sqlite.pragma('cache_size = 1');

    const states = await listRecoveredStates(
      () => importDrafts(stores, drafts),
      ({ event }) => event.size,
    );

    expect(states).toEqual([0, 300]);
  });

  test('of a migration leaves a database that the next launch migrates', async () => {
    const { services, listRecoveredStates } = createCrashingPhone();
    await addEvent(await openStores(services), { id: 'trip' });
    services.databaseFile.sqlite.exec(
      `UPDATE records SET json = json_remove(json, '$.yearUnknown'); PRAGMA user_version = ${MIGRATIONS.length - 1}`,
    );

    const states = await listRecoveredStates(
      () => openStores(services),
      ({ event }) => event.get('trip').yearUnknown,
    );

    expect(states).toEqual([false]);
  });

  test('of the first launch leaves a database that opens', async () => {
    const { services, listRecoveredStates } = createCrashingPhone();

    expect(
      await listRecoveredStates(
        () => openStores(services),
        ({ event }) => event.size,
      ),
    ).toEqual([0]);
  });
});

describe('the database fixture of format version 2', () => {
  async function readFixture() {
    const services = createTestServices();
    copyFileSync(join(__dirname, 'fixtures/version2.db'), services.databaseFile.path);
    services.keychain.secrets.set('databaseKey', FIXTURE_KEY);
    return listAllRecords((await openStores(services)).records.getState());
  }

  test('opens whole', async () => {
    expect(await readFixture()).toMatchObject(expectedRecords);
  });

  test('holds only records that the current schemas accept', async () => {
    const invalidRecords = (await readFixture()).filter(
      (record) => !RECORD_TYPES[record.type].schema.safeParse(record).success,
    );

    expect(invalidRecords).toEqual([]);
  });
});

test('the background task schedules reminders when the store is unreachable', async () => {
  const services = createTestServices();
  services.device.setPermission('notifications', 'granted');
  const stores = await openStores(services);
  const savedReminders = [{ id: 'reminder', offsetMinutes: 60, soundId: null, enabled: true }];
  await stores.events.saveEvent({
    eventId: 'trip',
    content: buildEvent(),
    savedReminders,
    removedReminderIds: [],
  });
  jest.spyOn(services.billing, 'getEntitlement').mockRejectedValue(new Error('Timeout'));
  const schedule = jest.spyOn(services.notifications, 'schedule');

  await refreshInBackground(services);

  expect(schedule).toHaveBeenCalledTimes(1);
});
