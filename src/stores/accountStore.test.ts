import { TEST_PASSWORD } from '../../dev/testLogins';
import { OTHER_USER, signInTestUser, TEST_USER } from '../../tests/support/fakeCloud';
import { createTestServices, TEST_NOW } from '../../tests/support/testServices';
import { addEvent, openStores } from '../../tests/support/testStores';
import { BackendError } from '../services/backend/Backend';
import { signOutReason } from './accountStore';
import { syncCheckpoint } from './sync/checkpointValue';

const KEEP = { shouldKeepEvents: true };
const REMOVE = { shouldKeepEvents: false };
const CONFIRMATION = { provider: 'password', email: TEST_USER.email, password: TEST_PASSWORD };

const getEvent = (stores, id) => stores.records.getState().active.event.get(id);

/** TEST_USER is signed in, with one event that the server has acknowledged. */
async function setUpSignedIn() {
  const stores = await openStores();
  await signInTestUser(stores);
  const eventId = await addEvent(stores);
  await stores.records.getState().commit(() => ({
    put: [{ ...getEvent(stores, eventId), syncState: 'synced', revision: 7 }],
    deviceValues: { [syncCheckpoint.key]: { revision: 7 } },
  }));
  stores.services.backend.handlers.deleteAccount = () => null;
  return { stores, eventId, account: stores.account.getState() };
}

/** OTHER_USER is signed in, and TEST_USER's event was kept. */
async function setUpSecondAccount() {
  const setup = await setUpSignedIn();
  await setup.account.signOut(KEEP);
  await signInTestUser(setup.stores, OTHER_USER);
  return setup;
}

describe('signing in', () => {
  test('adopts an event with no owner', async () => {
    const stores = await openStores();
    const eventId = await addEvent(stores);

    await signInTestUser(stores);

    expect(getEvent(stores, eventId)).toMatchObject({
      ownerId: TEST_USER.uid,
      syncState: 'pending',
    });
  });

  test('is restored at launch', async () => {
    const services = createTestServices();
    services.auth.setUser(TEST_USER);
    const { account } = await openStores(services);

    await account.getState().refresh();

    expect(account.getState()).toMatchObject({ user: TEST_USER, isLoaded: true });
  });
});

describe('signing out', () => {
  test("keeps the account's events with their owner", async () => {
    const { stores, eventId, account } = await setUpSignedIn();

    await account.signOut(KEEP);

    expect(await stores.services.auth.getUser()).toBeNull();
    expect(getEvent(stores, eventId)).toMatchObject({ ownerId: TEST_USER.uid, revision: 7 });
  });

  test('leaves a later event with no owner', async () => {
    const { stores, account } = await setUpSignedIn();

    await account.signOut(KEEP);

    expect(getEvent(stores, await addEvent(stores)).ownerId).toBeNull();
  });

  test('removes events without a soft delete that could upload', async () => {
    const { stores, account } = await setUpSignedIn();

    await account.signOut(REMOVE);

    const { active, deleted } = stores.records.getState();
    expect([active.event.size, deleted.event.size]).toEqual([0, 0]);
  });

  test('resets the sync checkpoint with the removed events', async () => {
    const { stores, account } = await setUpSignedIn();

    await account.signOut(REMOVE);

    expect(stores.records.getState().deviceValues[syncCheckpoint.key]).toBeNull();
  });

  test("does not remove another account's kept events", async () => {
    const { stores, eventId, account } = await setUpSecondAccount();

    await account.signOut(REMOVE);

    expect(getEvent(stores, eventId)).toBeDefined();
  });
});

describe('the reason for a sign-out', () => {
  async function setUpSynced() {
    const setup = await setUpSignedIn();
    await setup.stores.settings.getState().update({ lastSyncAt: TEST_NOW });
    return setup;
  }

  async function readReasonAfterRestart({ services }) {
    const { account, records } = await openStores(services);
    await account.getState().refresh();
    return signOutReason.read(records.getState());
  }

  test('is recorded if Firebase ended the login while the app was closed', async () => {
    const { stores } = await setUpSynced();

    stores.services.auth.setUser(null);

    expect(await readReasonAfterRestart(stores)).toBe('signInRevoked');
  });

  test('is not recorded if the user signed out', async () => {
    const { stores, account } = await setUpSynced();

    await account.signOut(KEEP);

    expect(await readReasonAfterRestart(stores)).toBeNull();
  });
});

describe('a different account', () => {
  test('does not become the owner of a kept event by editing it', async () => {
    const { stores, eventId, account } = await setUpSecondAccount();
    await account.resolveForeignEvents(KEEP);

    await addEvent(stores, { id: eventId, title: 'Edited' });

    expect(getEvent(stores, eventId)).toMatchObject({ title: 'Edited', ownerId: TEST_USER.uid });
  });

  test('can remove the kept events and keep its own', async () => {
    const { stores, account } = await setUpSecondAccount();
    const ownEventId = await addEvent(stores);

    await account.resolveForeignEvents(REMOVE);

    expect([...stores.records.getState().active.event.keys()]).toEqual([ownEventId]);
  });

  test("does not inherit the previous account's achievements", async () => {
    const { stores, account } = await setUpSignedIn();
    const content = { code: 'shares', unlockedAt: null, progress: 3, target: 5 };
    await stores.records.getState().save([{ type: 'achievement', id: 'shares', content }]);
    await account.signOut(KEEP);

    await signInTestUser(stores, OTHER_USER);

    expect(stores.records.getState().active.achievement.size).toBe(0);
  });
});

describe('deleting the account', () => {
  test('leaves local events with no owner and no revision', async () => {
    const { stores, eventId, account } = await setUpSignedIn();

    await account.deleteAccount(CONFIRMATION, KEEP);

    expect(getEvent(stores, eventId)).toMatchObject({
      ownerId: null,
      revision: 0,
      syncState: 'local',
    });
  });

  test('wipes local events if the user chooses to', async () => {
    const { stores, eventId, account } = await setUpSignedIn();

    await account.deleteAccount(CONFIRMATION, REMOVE);

    expect(getEvent(stores, eventId)).toBeUndefined();
  });

  test('has released the events by the time that the login is removed', async () => {
    const { stores, eventId, account } = await setUpSignedIn();
    stores.services.auth.signOut = () => Promise.reject(new Error('The process ended'));

    await expect(account.deleteAccount(CONFIRMATION, KEEP)).rejects.toThrow('The process ended');

    expect(getEvent(stores, eventId).ownerId).toBeNull();
  });

  test('calls no function if the password is wrong', async () => {
    const { stores, account } = await setUpSignedIn();

    await expect(
      account.deleteAccount({ ...CONFIRMATION, password: 'wrong' }, REMOVE),
    ).rejects.toMatchObject({ code: 'invalidCredentials' });

    expect(stores.services.backend.calls).toEqual([]);
  });

  test("passes Apple's authorization code to the server", async () => {
    const { stores, account } = await setUpSignedIn();

    await account.deleteAccount({ provider: 'apple' }, KEEP);

    expect(stores.services.backend.calls).toEqual([
      { functionName: 'deleteAccount', request: { appleAuthorizationCode: 'apple-code' } },
    ]);
  });

  describe('after a failed request', () => {
    async function setUpFailedDeletion() {
      const setup = await setUpSignedIn();
      const handler = jest.fn().mockRejectedValueOnce(new BackendError('unavailable', 'Outage'));
      setup.stores.services.backend.handlers.deleteAccount = handler;
      await expect(setup.account.deleteAccount(CONFIRMATION, REMOVE)).rejects.toThrow('Outage');
      const reauthenticate = jest.spyOn(setup.stores.services.auth, 'reauthenticate');
      return { ...setup, handler, reauthenticate };
    }

    test('changes nothing on the device', async () => {
      const { stores, eventId } = await setUpFailedDeletion();

      expect(stores.account.getState().user).toEqual(TEST_USER);
      expect(getEvent(stores, eventId)).toMatchObject({ ownerId: TEST_USER.uid, revision: 7 });
    });

    test('repeats without a sign-in, because the user may no longer exist', async () => {
      const { stores, account, reauthenticate } = await setUpFailedDeletion();

      await account.deleteAccount(CONFIRMATION, KEEP);

      expect(reauthenticate).not.toHaveBeenCalled();
      expect(stores.account.getState().user).toBeNull();
    });

    test('still wipes local events if a sync has found the account deleted', async () => {
      const { stores, eventId, account } = await setUpFailedDeletion();
      await account.handleRemoteDeletion(TEST_USER.uid);

      await account.deleteAccount(CONFIRMATION, REMOVE);

      expect(getEvent(stores, eventId)).toBeUndefined();
    });

    test('signs in again if the server requires it', async () => {
      const { account, handler, reauthenticate } = await setUpFailedDeletion();
      handler.mockRejectedValueOnce(new BackendError('failed-precondition', 'Old sign-in'));

      await account.deleteAccount(CONFIRMATION, KEEP);

      expect(reauthenticate).toHaveBeenCalledTimes(1);
    });
  });
});
