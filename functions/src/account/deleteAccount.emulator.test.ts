import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import { createEmulatorClient, createSignedInClient } from '../../../tests/support/emulatorClient';
import { deleteAccount } from './deleteAccount';
import { finishInterruptedDeletions } from './removeAccount';

function listAccountPaths(uid) {
  return [
    `users/${uid}`,
    `users/${uid}/records/event-1`,
    `users/${uid}/media/photo.jpg`,
    `entitlements/${uid}`,
    `shareLinks/${uid}`,
    `shareLinks/${uid}/viewShards/0`,
    `issueReports/${uid}`,
    `purchases/${uid}`,
  ];
}

/** A signed-in account with a document in each collection. */
async function setUpAccount(client?) {
  const dependencies = {
    ...createAdminDependencies(),
    appleSignIn: { secrets: [], revoke: jest.fn() },
  };
  const signedInClient = client ?? (await createSignedInClient());
  const { uid } = await signedInClient.auth.getUser();
  const documents = listAccountPaths(uid).map((path) => dependencies.firestore.doc(path));
  await Promise.all(documents.map((document) => document.set({ ownerId: uid })));

  return {
    client: signedInClient,
    uid,
    dependencies,
    token: { uid, auth_time: Math.floor(Date.now() / 1000) },
    hasUser: async () => (await dependencies.auth.getUsers([{ uid }])).users.length === 1,
    async listStoredPaths() {
      const snapshots = await dependencies.firestore.getAll(...documents);
      return snapshots.filter(({ exists }) => exists).map(({ ref }) => ref.path);
    },
  };
}

async function setUpAppleAccount() {
  const client = createEmulatorClient();
  await client.auth.signIn({ provider: 'apple' });
  return setUpAccount(client);
}

async function setUpInterruptedDeletion() {
  const account = await setUpAccount();
  const { dependencies, token } = account;
  jest.spyOn(dependencies.firestore, 'recursiveDelete').mockRejectedValueOnce(new Error('Outage'));
  await expect(deleteAccount(dependencies, {}, token)).rejects.toThrow('Outage');
  return account;
}

test('removes every document of the account, and its user', async () => {
  const { client, listStoredPaths, hasUser } = await setUpAccount();

  await client.call('deleteAccount', {});

  expect(await listStoredPaths()).toEqual([]);
  expect(await hasUser()).toBe(false);
});

test('ignores a uid in the request', async () => {
  const otherAccount = await setUpAccount();
  const client = await createSignedInClient();

  await client.call('deleteAccount', { uid: otherAccount.uid });

  expect(await otherAccount.listStoredPaths()).toEqual(listAccountPaths(otherAccount.uid));
  expect(await otherAccount.hasUser()).toBe(true);
});

test('refuses a request with no token', async () => {
  await expect(createEmulatorClient().call('deleteAccount', {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('refuses a sign-in older than 5 minutes', async () => {
  const { dependencies, token, uid, listStoredPaths } = await setUpAccount();
  const oldToken = { ...token, auth_time: token.auth_time - 301 };

  await expect(deleteAccount(dependencies, {}, oldToken)).rejects.toMatchObject({
    code: 'failed-precondition',
  });
  expect(await listStoredPaths()).toEqual(listAccountPaths(uid));
});

test("another device's valid token cannot bring data back", async () => {
  const { client, uid, listStoredPaths } = await setUpAccount();
  const otherDevice = await createSignedInClient(client.login);
  await client.call('deleteAccount', {});

  const push = otherDevice.call('pushChanges', { expectedUid: uid, deviceId: 'b', changes: [] });

  await expect(push).rejects.toMatchObject({ details: { reason: 'accountDeleted' } });
  expect(await listStoredPaths()).toEqual([]);
});

describe('after a failure midway', () => {
  test('a repeated request completes the deletion', async () => {
    const { client, listStoredPaths, hasUser } = await setUpInterruptedDeletion();

    await client.call('deleteAccount', {});

    expect(await listStoredPaths()).toEqual([]);
    expect(await hasUser()).toBe(false);
  });

  test('the scheduled function completes the deletion', async () => {
    const { dependencies, listStoredPaths, hasUser } = await setUpInterruptedDeletion();

    await finishInterruptedDeletions(dependencies);

    expect(await listStoredPaths()).toEqual([]);
    expect(await hasUser()).toBe(false);
  });
});

test('the scheduled function continues past an account that fails', async () => {
  const accounts = [await setUpInterruptedDeletion(), await setUpInterruptedDeletion()];
  const [failing, other] = accounts.sort((first, second) => (first.uid < second.uid ? -1 : 1));
  const { auth } = failing.dependencies;
  const deleteUser = (uid) =>
    uid === failing.uid ? Promise.reject(new Error('Outage')) : auth.deleteUser(uid);

  await expect(
    finishInterruptedDeletions({ ...failing.dependencies, auth: { deleteUser } }),
  ).rejects.toThrow('failed for 1 accounts');

  expect(await other.hasUser()).toBe(false);
});

test('a request repeated after success succeeds', async () => {
  const { dependencies, token } = await setUpAccount();
  await deleteAccount(dependencies, {}, token);

  await expect(deleteAccount(dependencies, {}, token)).resolves.toBeUndefined();
});

describe('an account that signs in with Apple', () => {
  const request = { appleAuthorizationCode: 'apple-code' };

  test('has its authorization revoked', async () => {
    const { dependencies, token } = await setUpAppleAccount();

    await deleteAccount(dependencies, request, token);

    expect(dependencies.appleSignIn.revoke).toHaveBeenCalledWith('apple-code');
  });

  test('needs an authorization code', async () => {
    const { client } = await setUpAppleAccount();

    await expect(client.call('deleteAccount', {})).rejects.toMatchObject({
      code: 'failed-precondition',
    });
  });

  test('keeps its data if the revocation fails', async () => {
    const { dependencies, token, uid, listStoredPaths } = await setUpAppleAccount();
    dependencies.appleSignIn.revoke.mockRejectedValue(new Error('Outage'));

    await expect(deleteAccount(dependencies, request, token)).rejects.toThrow('Outage');

    expect(await listStoredPaths()).toEqual(listAccountPaths(uid));
  });
});
