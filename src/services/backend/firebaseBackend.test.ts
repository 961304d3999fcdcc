import { createFirebaseBackend } from './firebaseBackend';

const mockSendRequest = jest.fn();
jest.mock('firebase/functions', () => ({ httpsCallable: () => mockSendRequest }));

const TOKEN_REFUSAL = { code: 'functions/unauthenticated', message: 'No valid ID token [401]' };

function setUpBackend() {
  mockSendRequest.mockReset().mockResolvedValue({ data: 'response' });
  const user = { uid: 'first', getIdToken: jest.fn().mockResolvedValue('token') };
  const auth = { currentUser: user };
  const backend = createFirebaseBackend({ auth }, 'https://functions.example');
  return { auth, user, callFunction: () => backend.call('pullChanges', {}) };
}

test("the SDK's timeout rejects with deadline-exceeded", async () => {
  const { callFunction } = setUpBackend();
  mockSendRequest.mockRejectedValue({ code: 'functions/deadline-exceeded', message: 'Timeout' });

  await expect(callFunction()).rejects.toMatchObject({ code: 'deadline-exceeded' });
});

describe('a request whose ID token is refused', () => {
  test('is sent again after a forced refresh', async () => {
    const { user, callFunction } = setUpBackend();
    mockSendRequest.mockRejectedValueOnce(TOKEN_REFUSAL);

    expect(await callFunction()).toBe('response');
    expect(user.getIdToken).toHaveBeenCalledWith(true);
  });

  test('rejects with unavailable if the refresh fails', async () => {
    const { user, callFunction } = setUpBackend();
    mockSendRequest.mockRejectedValueOnce(TOKEN_REFUSAL);
    user.getIdToken.mockRejectedValue(new Error('auth/network-request-failed'));

    await expect(callFunction()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test('rejects with unauthenticated if the new token is refused too', async () => {
    const { callFunction } = setUpBackend();
    mockSendRequest.mockRejectedValue(TOKEN_REFUSAL);

    await expect(callFunction()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test("is not sent with another account's token", async () => {
    const { auth, user, callFunction } = setUpBackend();
    mockSendRequest.mockRejectedValueOnce(TOKEN_REFUSAL);
    user.getIdToken.mockImplementation(async () => (auth.currentUser = { uid: 'second' }));

    await expect(callFunction()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
