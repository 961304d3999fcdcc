import { OTHER_USER, signInTestUser } from '../../tests/support/fakeCloud';
import {
  createConnectedServices,
  createPhoneDriver,
  dropResponse,
  EVENT_ID,
  openPhone,
  openSyncedPhones,
  refuseDeletedAccount,
} from '../../tests/support/sync/syncedPhones';
import { createSyncServer } from '../../tests/support/sync/syncServer';
import { addEvent, launchStores } from '../../tests/support/testStores';

const CAPSULE_EDIT = {
  type: 'capsule',
  id: EVENT_ID,
  content: {
    eventId: EVENT_ID,
    message: 'Hello',
    mediaPaths: [],
    unlockAt: '2027-02-01T00:00:00.000Z',
    openedAt: null,
  },
};

const advanceTime = (milliseconds = 10) => jest.advanceTimersByTimeAsync(milliseconds);

/** A running app with the synced event "Trip", and a second phone that syncs on demand. */
async function launchSyncedPhone() {
  const { server, account, second } = await openSyncedPhones();
  const phone = createPhoneDriver(await launchStores(createConnectedServices(server)));
  await advanceTime(5000);
  phone.takeCalls();
  return { phone, account, other: second };
}

async function renameOnOtherPhone(other) {
  await other.rename('Edited');
  await other.sync();
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('requests', () => {
  test('a signed-out app makes none', async () => {
    const services = createConnectedServices(createSyncServer());
    services.auth.setUser(null);
    const stores = await launchStores(services);

    await addEvent(stores);
    await advanceTime(60_000);

    expect(services.backend.calls).toEqual([]);
  });

  test('an idle app makes none', async () => {
    const { phone } = await launchSyncedPhone();

    await advanceTime(3_600_000);

    expect(phone.takeCalls()).toEqual([]);
  });

  test('one edit costs one push, even when its revision is reported back', async () => {
    const { phone, account } = await launchSyncedPhone();
    phone.interceptNextResponse('pushChanges', () =>
      phone.services.backend.emitRevision(account.counters.revision),
    );

    await phone.rename('Edited');
    await advanceTime(60_000);

    expect(phone.takeCalls()).toEqual(['pushChanges']);
  });

  test('a reconnect with an edit costs one push if no other device has written', async () => {
    const { phone } = await launchSyncedPhone();
    phone.setOnline(false);
    await phone.rename('Edited');

    phone.setOnline(true);
    await advanceTime(60_000);

    expect(phone.takeCalls()).toEqual(['pushChanges']);
  });

  test('a failure just after a reconnect is retried within a second', async () => {
    const { phone } = await launchSyncedPhone();
    phone.services.backend.handlers.pushChanges = dropResponse;
    await phone.rename('Edited');
    await advanceTime(600_000);
    phone.setOnline(false);
    phone.takeCalls();

    phone.setOnline(true);
    await advanceTime(1000);

    expect(phone.takeCalls()).toEqual(['pushChanges', 'pushChanges']);
  });

  test('none is made while sync is off', async () => {
    const { phone } = await launchSyncedPhone();
    await phone.stores.settings.getState().update({ syncOn: false });

    await phone.rename('Edited');
    await phone.sync();

    expect(phone.takeCalls()).toEqual([]);
  });

  test('a failed push is repeated after a growing delay', async () => {
    const { phone } = await launchSyncedPhone();
    phone.services.backend.handlers.pushChanges = dropResponse;

    await phone.rename('Edited');
    await advanceTime(60_000);

    // Delays of 0.5-1 s, 1-2 s, 2-4 s and so on allow 5 or 6 retries in a minute.
    expect([6, 7]).toContain(phone.takeCalls().length);
    expect(phone.getStatus()).toMatchObject({ failure: 'unreachable', pendingCount: 1 });
  });
});

describe('a pull follows', () => {
  test('a new revision', async () => {
    const { phone, other, account } = await launchSyncedPhone();
    await renameOnOtherPhone(other);

    phone.services.backend.emitRevision(account.counters.revision);
    await advanceTime();

    expect(phone.getEvent().title).toBe('Edited');
  });

  test('a push message', async () => {
    const { phone, other } = await launchSyncedPhone();
    await renameOnOtherPhone(other);

    phone.services.push.emitMessage();
    await advanceTime();

    expect(phone.getEvent().title).toBe('Edited');
  });

  test.each(['isForeground', 'isOnline'])('the return of %s', async (name) => {
    const { phone, other } = await launchSyncedPhone();
    phone.services.device.overrides.setState({ [name]: false });
    await renameOnOtherPhone(other);

    phone.services.device.overrides.setState({ [name]: true });
    await advanceTime();

    expect(phone.getEvent().title).toBe('Edited');
  });
});

describe('the pending queue', () => {
  test('holds types and ids but no content', async () => {
    const { phone } = await launchSyncedPhone();
    phone.setOnline(false);

    await phone.rename('Secret');
    await advanceTime();

    expect(phone.services.keyValueStore.items.get('pendingQueue')).toBe('["event:trip"]');
  });

  test('is rebuilt from the database if it is damaged', async () => {
    const { first } = await openSyncedPhones();
    await first.rename('Edited');
    first.services.keyValueStore.items.set('pendingQueue', '{');

    const restarted = await openPhone(first.services);
    await restarted.sync();

    expect(restarted.getEvent()).toMatchObject({ title: 'Edited', syncState: 'synced' });
  });
});

describe('a rejected record', () => {
  test('stays on the device and is not sent again with later edits', async () => {
    const { phone } = await launchSyncedPhone();
    await phone.save(CAPSULE_EDIT);
    await advanceTime();

    await phone.rename('Edited');
    await advanceTime();

    const { changes } = phone.services.backend.calls.at(-1).request;
    expect(changes.map(({ type }) => type)).toEqual(['event']);
    expect(phone.getStatus().rejectedEdits['capsule:trip'].reason).toBe('premiumRequired');
  });

  test('is sent again once the account has a subscription', async () => {
    const { phone, account } = await launchSyncedPhone();
    await phone.save(CAPSULE_EDIT);
    await advanceTime();

    account.hasSubscribed = true;
    phone.stores.entitlement.setState({ hasAccountEntitlement: true });
    await advanceTime();

    expect(phone.getStatus()).toMatchObject({ pendingCount: 0, rejectedEdits: {} });
  });
});

describe('after another device has deleted the account', () => {
  async function launchPhoneOfDeletedAccount() {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    const { phone, account } = await launchSyncedPhone();
    const { backend } = phone.services;
    backend.emitRevision(account.counters.revision);
    Object.assign(backend.handlers, {
      pushChanges: refuseDeletedAccount,
      pullChanges: refuseDeletedAccount,
    });
    return phone;
  }

  test('the removal of its revision signs this device out', async () => {
    const phone = await launchPhoneOfDeletedAccount();

    phone.services.backend.emitRevision(0);
    await advanceTime();

    expect(await phone.services.auth.getUser()).toBeNull();
  });

  test('a pending edit stays, with no owner and no revision', async () => {
    const phone = await launchPhoneOfDeletedAccount();

    await phone.rename('Edited');
    await advanceTime();

    expect(phone.getEvent()).toMatchObject({ title: 'Edited', ownerId: null, revision: 0 });
  });
});

describe('after a switch of account', () => {
  test("the first account's pending edit is not uploaded", async () => {
    const { server, first } = await openSyncedPhones();
    await first.rename('Private');

    await signInTestUser(first.stores, OTHER_USER);
    await first.sync();

    expect(server.storage.getAccount(OTHER_USER.uid).documents.size).toBe(0);
  });

  test('a late response for the first account is dropped', async () => {
    const { first, second } = await openSyncedPhones();
    await renameOnOtherPhone(second);
    first.interceptNextResponse('pullChanges', () => signInTestUser(first.stores, OTHER_USER));

    await first.sync();

    expect(first.getEvent().title).toBe('Trip');
  });
});
