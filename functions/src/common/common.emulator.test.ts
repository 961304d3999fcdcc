import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import { createPublicCallable, createSignedInCallable } from './callable';
import { getDeletionMarker } from './deletedAccounts';
import { enforceRateLimit } from './rateLimit';

const schema = z.object({ count: z.int() });
const rawRequest = { get: () => '192.0.2.1, 192.0.2.2' };

function runCallable(createCallable, request, dependencies = createAdminDependencies()) {
  const callable = createCallable(dependencies, schema, async (_data, caller) => caller);
  return callable.run({ data: { count: 1 }, rawRequest, ...request });
}

describe.each([
  ['signed-in', createSignedInCallable],
  ['public', createPublicCallable],
])('a %s callable', (_name, createCallable) => {
  test('takes the uid from the token', async () => {
    const request = { auth: { uid: 'caller' }, data: { count: 1, uid: 'other' } };

    expect(await runCallable(createCallable, request)).toMatchObject({ uid: 'caller' });
  });

  test('names the invalid field', async () => {
    const request = { auth: { uid: 'caller' }, data: { count: 'one' } };

    await expect(runCallable(createCallable, request)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining('count'),
    });
  });

  test('refuses a deleted account', async () => {
    const dependencies = createAdminDependencies();
    const uid = randomUUID();
    await getDeletionMarker(dependencies.firestore, uid).set({ isComplete: true });

    await expect(
      runCallable(createCallable, { auth: { uid } }, dependencies),
    ).rejects.toMatchObject({ code: 'permission-denied', details: { reason: 'accountDeleted' } });
  });
});

test('a signed-in callable refuses a missing token', async () => {
  await expect(runCallable(createSignedInCallable, {})).rejects.toMatchObject({
    code: 'unauthenticated',
  });
});

test('a public callable identifies a signed-out caller by the last forwarded address', async () => {
  expect(await runCallable(createPublicCallable, {})).toEqual({
    uid: null,
    ipAddress: '192.0.2.2',
  });
});

describe('an exhausted rate limit', () => {
  const limit = { name: 'test', maxCount: 2, windowMs: 60_000 };

  async function exhaustLimit() {
    const dependencies = createAdminDependencies({ getNowMs: () => 0 });
    const key = randomUUID();
    await enforceRateLimit(dependencies, limit, key);
    await enforceRateLimit(dependencies, limit, key);
    return { dependencies, key };
  }

  test('refuses the next request', async () => {
    const { dependencies, key } = await exhaustLimit();

    await expect(enforceRateLimit(dependencies, limit, key)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('does not affect another key', async () => {
    const { dependencies } = await exhaustLimit();

    await expect(enforceRateLimit(dependencies, limit, randomUUID())).resolves.toBeUndefined();
  });

  test('ends with its window', async () => {
    const { dependencies, key } = await exhaustLimit();
    dependencies.clock.getNowMs = () => limit.windowMs;

    await expect(enforceRateLimit(dependencies, limit, key)).resolves.toBeUndefined();
  });
});
