import { planRestore } from '../../src/domain/sync/conflicts';
import { DAY_MS } from '../../src/domain/time/localTime';
import {
  buildEventEdits,
  dropResponse,
  EVENT_ID,
  openPhone,
  openSyncedPhones,
  syncInOrder,
} from '../support/sync/syncedPhones';
import { buildEvent } from '../support/testStores';

const REMINDER_EDIT = {
  type: 'reminder',
  id: 'reminder',
  content: { eventId: EVENT_ID, offsetMinutes: 60, soundId: null, enabled: true },
};

async function deleteAndPurge(server, phone) {
  await phone.stores.events.setDeleted(EVENT_ID, true);
  await phone.sync();
  server.nowMs += 30 * DAY_MS;
  await server.purge();
}

/** Rewrites the stored event as a newer app version would. */
function editAsNewerVersion(account, fields) {
  const document = account.documents.get(`event:${EVENT_ID}`);
  const revision = ++account.counters.revision;
  const content = { ...document.record.content, ...fields };
  document.record = { ...document.record, content, revision, mutationId: 'newer' };
}

describe('a device that missed a purge', () => {
  test('drops the purged event', async () => {
    const { server, first, second } = await openSyncedPhones();
    await deleteAndPurge(server, first);

    await second.sync();

    expect(second.getEvent()).toBeUndefined();
  });

  test('can restore its pending edit of the purged event', async () => {
    const { server, first, second } = await openSyncedPhones();
    await second.rename('Edited while away');
    await deleteAndPurge(server, first);
    await second.sync();

    await second.stores.records.getState().save(planRestore(second.listConflicts()[0]));
    await syncInOrder(second, first);

    expect(first.getEvent().title).toBe('Edited while away');
  });

  test('finishes an interrupted resync after a restart', async () => {
    const { server, first, second } = await openSyncedPhones();
    await first.stores.records.getState().save(buildEventEdits(600, buildEvent));
    await deleteAndPurge(server, first);
    second.interceptNextResponse('pullChanges', () =>
      second.interceptNextResponse('pullChanges', dropResponse),
    );
    await second.sync();
    const restarted = await openPhone(second.services);
    restarted.takeCalls();

    await restarted.sync();

    expect(restarted.takeCalls()).toEqual(['pullChanges']);
    expect(restarted.getEvent()).toBeUndefined();
    expect(restarted.getTables().event.size).toBe(600);
  });
});

describe('a purge on the device', () => {
  test('keeps a deletion that the server has not acknowledged', async () => {
    const { first, second } = await openSyncedPhones();
    await first.stores.events.setDeleted(EVENT_ID, true);
    first.services.device.setNow('2027-03-01T00:00:00.000Z');

    await first.stores.records.getState().purgeExpired();
    await syncInOrder(first, second);

    expect(second.getEvent()).toBeUndefined();
  });

  test('is reversed, reminders included, if another device restores the event', async () => {
    const { first, second } = await openSyncedPhones();
    await first.save(REMINDER_EDIT);
    await first.stores.events.setDeleted(EVENT_ID, true);
    await syncInOrder(first, second);
    first.services.device.setNow('2027-03-01T00:00:00.000Z');
    await first.stores.records.getState().purgeExpired();

    await second.stores.events.setDeleted(EVENT_ID, false);
    await syncInOrder(second, first);

    expect(first.listChildren('reminder')).toHaveLength(1);
  });
});

test('a device uploads again what a server restored from a backup has lost', async () => {
  const { server, first } = await openSyncedPhones();
  server.storage.accounts.clear();

  await first.sync();

  expect(first.getEvent()).toMatchObject({ title: 'Trip', syncState: 'synced' });
  expect(server.storage.getAccount('first').documents.size).toBe(1);
});

describe('a record from a newer app version', () => {
  test('keeps its unknown fields when this version edits it', async () => {
    const { account, first } = await openSyncedPhones();
    editAsNewerVersion(account, { route: [[52.5, 13.4]] });
    await first.sync();

    await first.rename('Edited');
    await first.sync();

    expect(account.documents.get(`event:${EVENT_ID}`).record.content).toMatchObject({
      title: 'Edited',
      route: [[52.5, 13.4]],
    });
  });

  test('leaves the local copy in place if this version cannot read it', async () => {
    const { account, first } = await openSyncedPhones();
    editAsNewerVersion(account, { repeat: 'daily' });

    await first.sync();

    expect(first.getEvent().repeat).toBe('none');
    expect(first.getStatus().hasUnreadableRecords).toBe(true);
  });

  test('is downloaded at the first launch that can read it', async () => {
    const { account, first } = await openSyncedPhones();
    editAsNewerVersion(account, { repeat: 'daily' });
    await first.sync();
    account.documents.get(`event:${EVENT_ID}`).record.content.repeat = 'weekly';

    const updated = await openPhone(first.services);
    await updated.sync();

    expect(updated.getEvent().repeat).toBe('weekly');
    expect(updated.getStatus().hasUnreadableRecords).toBe(false);
  });
});
