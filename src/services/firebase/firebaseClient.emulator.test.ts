import { beforeAuthStateChanged } from 'firebase/auth';

import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import {
  buildLogin,
  createEmulatorClient,
  createSignedInClient,
  getEmulatorAddress,
} from '../../../tests/support/emulatorClient';

async function createLogin() {
  return (await createSignedInClient()).login;
}

async function listResetEmails() {
  const { host, ports } = getEmulatorAddress();
  const url = `http://${host}:${ports.auth}/emulator/v1/projects/demo-yonday/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.map(({ email }) => email);
}

afterEach(() => jest.restoreAllMocks());

describe('auth', () => {
  test('makes no request while signed out', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');

    expect(await createEmulatorClient().auth.getUser()).toBeNull();
    expect(fetchSpy).not.toHaveBeenCalled();
  });

  test('signs in to an account that another device created', async () => {
    const { login, uid } = await createSignedInClient();
    const { auth } = createEmulatorClient();

    await auth.signIn({ provider: 'password', ...login });

    expect(await auth.getUser()).toEqual({ uid, email: login.email, provider: 'password' });
  });

  test.each(['apple', 'google'])('signs in with %s', async (provider) => {
    const { auth } = createEmulatorClient();

    await auth.signIn({ provider });

    expect(await auth.getUser()).toMatchObject({ provider });
  });

  test('gives one error for a wrong password and for an unknown address', async () => {
    const { auth } = createEmulatorClient();
    const logins = [{ ...(await createLogin()), password: 'wrong-password' }, buildLogin()];

    for (const login of logins) {
      await expect(auth.signIn({ provider: 'password', ...login })).rejects.toMatchObject({
        code: 'invalidCredentials',
      });
    }
  });

  test('refuses to sign up with an address in use', async () => {
    await expect(createEmulatorClient().auth.signUp(await createLogin())).rejects.toMatchObject({
      code: 'emailInUse',
    });
  });

  test('sends a password reset', async () => {
    const { email } = await createLogin();

    await createEmulatorClient().auth.sendPasswordReset(email, 'en');

    expect(await listResetEmails()).toContain(email);
  });

  test('does not reveal that a reset address is unknown', async () => {
    const reset = createEmulatorClient().auth.sendPasswordReset(buildLogin().email, 'en');

    await expect(reset).resolves.toBeUndefined();
  });

  test.each(['stagingAuth', 'auth'])(
    'stays signed out if cancelled while %s accepts the user',
    async (instanceName) => {
      const { auth, firebase } = createEmulatorClient();
      const controller = new AbortController();
      beforeAuthStateChanged(firebase[instanceName], () => controller.abort());

      await expect(auth.signUp(buildLogin(), controller.signal)).rejects.toMatchObject({
        code: 'cancelled',
      });

      expect(await auth.getUser()).toBeNull();
    },
  );

  test('a cancelled attempt does not disturb the next one', async () => {
    const { auth } = createEmulatorClient();
    const controller = new AbortController();
    const nextLogin = buildLogin();

    const cancelledAttempt = auth.signUp(buildLogin(), controller.signal);
    controller.abort();
    await Promise.allSettled([cancelledAttempt, auth.signUp(nextLogin)]);

    expect(await auth.getUser()).toMatchObject({ email: nextLogin.email });
  });

  test("returns Apple's authorization code from a reauthentication", async () => {
    const { auth, identityProviders } = createEmulatorClient();
    await auth.signIn({ provider: 'apple' });

    expect(await auth.reauthenticate({ provider: 'apple' })).toEqual({
      appleAuthorizationCode: `code-${identityProviders.subject}`,
    });
  });

  test("refuses to reauthenticate with another user's provider account", async () => {
    const { auth, identityProviders } = createEmulatorClient();
    await auth.signIn({ provider: 'google' });
    identityProviders.subject += '-other';

    await expect(auth.reauthenticate({ provider: 'google' })).rejects.toMatchObject({
      code: 'userMismatch',
    });
  });
});

describe('backend', () => {
  test('reports a request that gets no response as unavailable', async () => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));

    await expect(createEmulatorClient().call('deleteAccount', {})).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test("reports the user's revision", async () => {
    const { backend, uid } = await createSignedInClient();
    await createAdminDependencies().firestore.doc(`users/${uid}`).set({ revision: 4 });

    const revision = await new Promise((resolve) => backend.subscribeToRevision(uid, resolve));

    expect(revision).toBe(4);
  });
});
