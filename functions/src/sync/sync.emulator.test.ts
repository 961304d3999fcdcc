import { MAX_PHOTO_BYTES } from '../../../src/domain/photos';
import { INITIAL_CURSOR, MAX_ACCOUNT_PHOTO_COUNT } from '../../../src/domain/sync/protocol';
import { createCloudMediaStore } from '../../../src/services/mediaStore/cloudMediaStore';
import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import { createEmulatorClient, createSignedInClient } from '../../../tests/support/emulatorClient';
import {
  buildCapsuleChange,
  buildChange,
  createSyncApi,
} from '../../../tests/support/sync/changes';
import { buildEvent } from '../../../tests/support/testStores';

const PHOTO_BYTES = new Uint8Array([1, 2, 3]);

async function createAccount() {
  const client = await createSignedInClient();
  return { ...client, ...createSyncApi(client), media: createCloudMediaStore(client.backend) };
}

const buildChanges = (changeCount, content = buildEvent()) =>
  Array.from({ length: changeCount }, (_, index) => buildChange({ id: `event-${index}`, content }));

describe('access', () => {
  test.each(['pushChanges', 'pullChanges', 'putMedia', 'getMedia', 'removeMedia'])(
    '%s refuses a missing token',
    async (functionName) => {
      await expect(createEmulatorClient().call(functionName, {})).rejects.toMatchObject({
        code: 'unauthenticated',
      });
    },
  );

  test.each([
    ['pushChanges', { deviceId: 'device', changes: [] }],
    ['pullChanges', { cursor: INITIAL_CURSOR }],
  ])("%s refuses another account's uid", async (functionName, request) => {
    const [owner, stranger] = [await createAccount(), await createAccount()];

    await expect(
      stranger.call(functionName, { ...request, expectedUid: owner.uid }),
    ).rejects.toMatchObject({ code: 'permission-denied' });
  });

  test("a record id cannot reach another account's record", async () => {
    const [owner, stranger] = [await createAccount(), await createAccount()];
    await owner.push([buildChange()]);
    const content = { ...buildEvent({ title: 'Overwritten' }), ownerId: owner.uid };

    const { outcomes } = await stranger.push([
      buildChange({ content, baseRevision: 1 }),
      buildChange({ content, id: `../../${owner.uid}/records/event:trip` }),
    ]);

    expect(outcomes.map(({ status }) => status)).toEqual(['accepted', 'rejected']);
    expect((await owner.pull()).records).toMatchObject([{ content: { title: 'Trip' } }]);
  });

  test("a photo path cannot reach another account's photo", async () => {
    const [owner, stranger] = [await createAccount(), await createAccount()];
    await owner.media.put('photo.jpg', PHOTO_BYTES);

    await stranger.media.remove('photo.jpg');

    expect(await stranger.media.get('photo.jpg')).toBeNull();
    await expect(stranger.media.get(`../../${owner.uid}/media/photo.jpg`)).rejects.toMatchObject({
      code: 'invalid-argument',
    });
    expect(await owner.media.get('photo.jpg')).toEqual(PHOTO_BYTES);
  });
});

describe('pushChanges', () => {
  test('a repeated mutation changes nothing, even after a later edit', async () => {
    const account = await createAccount();
    const change = buildChange();
    await account.push([change]);
    await account.push([buildChange({ baseRevision: 1, content: buildEvent({ title: 'Later' }) })]);

    const response = await account.push([change]);

    expect(response).toMatchObject({ revision: 2, records: [{ content: { title: 'Later' } }] });
  });

  test('simultaneous pushes get distinct revisions', async () => {
    const account = await createAccount();

    await Promise.all(buildChanges(2).map((change) => account.push([change])));

    expect((await account.pull()).records.map(({ revision }) => revision)).toEqual([1, 2]);
  });

  test.each([
    ['a blank title', { content: buildEvent({ title: ' ' }) }, 'invalid', /must not be blank/],
    ['a device-only type', { type: 'widgetConfig' }, 'invalid', /not a synced record type/],
    ['long content', { content: buildEvent({ extra: 'x'.repeat(40_000) }) }, 'tooLarge', /40000/],
  ])('a record with %s is rejected alone', async (_name, fields, reason, messagePattern) => {
    const account = await createAccount();

    const { outcomes } = await account.push([buildChange({ id: 'bad', ...fields }), buildChange()]);

    expect(outcomes).toEqual([
      { status: 'rejected', reason, message: expect.stringMatching(messagePattern) },
      { status: 'accepted' },
    ]);
  });

  test.each([
    ['200 records', buildChanges(201)],
    ['1000000 characters', buildChanges(30, buildEvent({ extra: 'x'.repeat(35_000) }))],
  ])('a request past %s is refused', async (limitText, changes) => {
    const account = await createAccount();

    await expect(account.push(changes)).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(`at most ${limitText}`),
    });
  });

  test('a time far ahead of the server is clamped', async () => {
    const account = await createAccount();

    const { records } = await account.push([buildChange({ updatedAt: '2200-01-01T00:00:00Z' })]);

    expect(Date.parse(records[0].updatedAt)).toBeLessThanOrEqual(Date.now());
  });

  test('a new capsule is refused if the account has never subscribed', async () => {
    const account = await createAccount();

    const { outcomes } = await account.push([buildCapsuleChange()]);

    expect(outcomes).toMatchObject([{ status: 'rejected', reason: 'premiumRequired' }]);
  });

  test('a capsule made before a lapse is still accepted', async () => {
    const account = await createAccount();
    const { firestore } = createAdminDependencies();
    await firestore.doc(`entitlements/${account.uid}`).set({ premium: false });

    const { outcomes } = await account.push([buildCapsuleChange()]);

    expect(outcomes).toEqual([{ status: 'accepted' }]);
  });
});

test('pullChanges splits large records into pages that omit none', async () => {
  const account = await createAccount();
  const changes = buildChanges(40, buildEvent({ extra: 'x'.repeat(35_000) }));
  await account.push(changes.slice(0, 20));
  await account.push(changes.slice(20));

  const firstPage = await account.pull();
  const secondPage = await account.pull(firstPage.cursor);

  expect(firstPage.records.length).toBeLessThan(40);
  expect([...firstPage.records, ...secondPage.records].map(({ id }) => id)).toEqual(
    changes.map(({ id }) => id),
  );
});

describe('media', () => {
  test('a photo of the largest size is returned unchanged', async () => {
    const { media } = await createAccount();
    const bytes = Uint8Array.from({ length: MAX_PHOTO_BYTES }, (_, index) => index % 251);

    await media.put('photo.jpg', bytes);

    expect(Buffer.compare(await media.get('photo.jpg'), bytes)).toBe(0);
  });

  test('a larger photo is refused', async () => {
    const { media } = await createAccount();

    await expect(media.put('photo.jpg', new Uint8Array(MAX_PHOTO_BYTES + 3))).rejects.toMatchObject(
      {
        code: 'invalid-argument',
      },
    );
  });

  test('a photo past the quota is refused until another is removed', async () => {
    const { media, uid } = await createAccount();
    const { firestore } = createAdminDependencies();
    await firestore.doc(`users/${uid}`).set({ photoCount: MAX_ACCOUNT_PHOTO_COUNT - 1 });
    await media.put('last.jpg', PHOTO_BYTES);

    await expect(media.put('extra.jpg', PHOTO_BYTES)).rejects.toMatchObject({
      code: 'resource-exhausted',
    });
    await media.remove('last.jpg');
    await expect(media.put('extra.jpg', PHOTO_BYTES)).resolves.toBeUndefined();
  });

  test('a photo that a record refers to is not removed', async () => {
    const { media, push } = await createAccount();
    await push([buildChange({ content: buildEvent({ backgroundUrl: 'photo.jpg' }) })]);
    await media.put('photo.jpg', PHOTO_BYTES);

    await media.remove('photo.jpg');

    expect(await media.get('photo.jpg')).toEqual(PHOTO_BYTES);
  });
});
