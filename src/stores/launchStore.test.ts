import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { createTestServices } from '../../tests/support/testServices';
import { addEvent, buildEvent, openStores } from '../../tests/support/testStores';
import { MIGRATIONS } from '../services/database/migrations';
import { createLaunchStore } from './launchStore';

const TITLE = 'Surprise party';

async function createPhoneWithEvent() {
  const services = createTestServices();
  await addEvent(await openStores(services), { id: 'party', title: TITLE });
  return services;
}

async function launchAgain(services) {
  services.databaseFile.sqlite.close();
  const launch = createLaunchStore(services);
  await launch.getState().open();
  return launch;
}

const getEvent = (launch) => launch.getState().stores.records.getState().active.event.get('party');

/** Replaces the database with one of format version 1. */
function downgradeToVersion1({ databaseFile: { sqlite } }) {
  const { yearUnknown, ...content } = buildEvent({ title: TITLE });
  sqlite.exec(
    `DROP TABLE records; DROP TABLE device_values; ${MIGRATIONS[0]} PRAGMA user_version = 1`,
  );
  const json = JSON.stringify({ ...content, type: 'event', id: 'party', deletedAt: null });
  sqlite.prepare("INSERT INTO records VALUES ('event', 'party', ?)").run(json);
}

test('an event survives a restart', async () => {
  const launch = await launchAgain(await createPhoneWithEvent());

  expect(getEvent(launch).title).toBe(TITLE);
});

test('a title cannot be found in the bytes of the database file', async () => {
  const { databaseFile } = await createPhoneWithEvent();
  const bytes = readFileSync(databaseFile.path);

  expect(bytes.length).toBeGreaterThan(0);
  expect(bytes.includes(TITLE)).toBe(false);
});

test('a wrong key fails without touching the file', async () => {
  const services = await createPhoneWithEvent();
  const bytes = readFileSync(services.databaseFile.path);
  services.keychain.secrets.set('databaseKey', 'ab'.repeat(32));

  const launch = await launchAgain(services);

  expect(launch.getState().failure).toBe('unreadable');
  expect(readFileSync(services.databaseFile.path).equals(bytes)).toBe(true);
});

test('a missing key is not replaced while its database exists', async () => {
  const services = await createPhoneWithEvent();
  services.keychain.secrets.clear();

  const launch = await launchAgain(services);

  expect(launch.getState().failure).toBe('keyUnavailable');
  expect(services.keychain.secrets.size).toBe(0);
});

test('a retry opens the database once the keychain is readable', async () => {
  const services = await createPhoneWithEvent();
  jest.spyOn(services.keychain, 'get').mockRejectedValueOnce(new Error('Keychain is locked'));
  const launch = await launchAgain(services);

  await launch.getState().open();

  expect(getEvent(launch).title).toBe(TITLE);
});

test('starting again keeps the corrupt file under another name', async () => {
  const services = await createPhoneWithEvent();
  writeFileSync(services.databaseFile.path, Buffer.alloc(8192, 7));
  const launch = await launchAgain(services);

  await launch.getState().startAgain();

  expect(launch.getState().failure).toBeNull();
  expect(readdirSync(dirname(services.databaseFile.path))).toEqual([
    'yonday.db',
    expect.stringMatching(/^yonday\.db\.archived-/),
  ]);
});

describe('starting again with a key that cannot be decrypted', () => {
  async function startAgainWithoutKey(services) {
    jest.spyOn(services.keychain, 'get').mockImplementation(async (name) => {
      if (name === 'databaseKey') throw new Error('Could not decrypt the value');
      return services.keychain.secrets.get(name) ?? null;
    });
    const launch = await launchAgain(services);
    await launch.getState().startAgain();
    return launch;
  }

  test('gives a database that survives a restart', async () => {
    const services = await createPhoneWithEvent();
    const launch = await startAgainWithoutKey(services);

    await addEvent(launch.getState().stores, { id: 'party', title: 'New party' });

    expect(getEvent(await launchAgain(services)).title).toBe('New party');
  });

  test('keeps the key of the archived file', async () => {
    const services = await createPhoneWithEvent();
    const hexKey = services.keychain.secrets.get('databaseKey');

    await startAgainWithoutKey(services);

    expect(services.keychain.secrets.get('databaseKey')).toBe(hexKey);
  });
});

test('a database from a newer version is refused', async () => {
  const services = await createPhoneWithEvent();
  services.databaseFile.sqlite.pragma(`user_version = ${MIGRATIONS.length + 1}`);

  expect((await launchAgain(services)).getState().failure).toBe('newerVersion');
});

test('an event of format version 1 opens whole, with a known year', async () => {
  const services = await createPhoneWithEvent();
  downgradeToVersion1(services);

  expect(getEvent(await launchAgain(services))).toMatchObject(
    buildEvent({ title: TITLE, yearUnknown: false }),
  );
});

test('a corrupt setting takes its default, and the others are kept', async () => {
  const { settings } = await openStores(
    createTestServices({ settings: { appearance: 7, hapticsOn: false } }),
  );

  expect(settings.getState()).toMatchObject({ appearance: 'system', hapticsOn: false });
});

test('settings that are not JSON take their defaults', async () => {
  const services = createTestServices();
  services.keyValueStore.items.set('settings', '{"appear');

  expect((await openStores(services)).settings.getState().appearance).toBe('system');
});
