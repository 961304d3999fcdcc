import {
  MAX_ACTIVE_LINK_COUNT,
  MAX_LINK_CREATIONS_PER_HOUR,
} from '../../../src/domain/sharing/shareLink';
import { PREMIUM_THEMES } from '../../../src/theme/premiumThemes';
import { createAdminDependencies } from '../../../tests/support/emulatorAdmin';
import { createEmulatorClient, createSignedInClient } from '../../../tests/support/emulatorClient';
import { buildLinkVersion } from '../../../tests/support/shareLinks';
import { createSlug } from './linkDocuments';
import { createPublicLinks } from './publicLinks';

const LATER_EDIT = { editedAt: '2026-02-01T00:00:00.000Z' };

function createLink(owner, fields = {}, request = {}) {
  return owner.call('createShareLink', {
    eventId: 'trip',
    ...buildLinkVersion(fields),
    ...request,
  });
}

async function createOwnerWithLink(fields) {
  const owner = await createSignedInClient();
  return { owner, ...(await createLink(owner, fields)) };
}

const readView = (slug) => createEmulatorClient().call('getSharedEvent', { slug });

function setEntitlement(uid, premium) {
  const expiresAt = new Date(Date.now() + (premium ? 1 : -1) * 30 * 86_400_000).toISOString();
  const { firestore } = createAdminDependencies();
  return firestore.doc(`entitlements/${uid}`).set({ premium, productId: 'monthly', expiresAt });
}

describe('createShareLink', () => {
  test('needs an account', async () => {
    await expect(createLink(createEmulatorClient())).rejects.toMatchObject({
      code: 'unauthenticated',
    });
  });

  test('returns a URL that ends in a slug of 10 characters', async () => {
    const { url } = await createOwnerWithLink();
    expect(url).toMatch(/\/s\/[A-Za-z0-9]{10}$/);
  });

  test('returns the same link for a repeated request', async () => {
    const { owner, slug } = await createOwnerWithLink();
    expect((await createLink(owner)).slug).toBe(slug);
  });

  test('rejects an invalid title', async () => {
    await expect(createOwnerWithLink({ title: ' ' })).rejects.toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('ignores a watermark in the request', async () => {
    const link = await createLink(await createSignedInClient(), {}, { watermark: false });
    expect(link.watermark).toBe(true);
  });

  test('limits the active links of an account', async () => {
    const owner = await createSignedInClient();
    const { firestore } = createAdminDependencies();
    const batch = firestore.batch();
    for (let index = 0; index < MAX_ACTIVE_LINK_COUNT; index += 1) {
      const link = { ownerId: owner.uid, revoked: false, eventId: `event${index}` };
      batch.set(firestore.doc(`shareLinks/${createSlug()}`), link);
    }
    await batch.commit();
    await expect(createLink(owner)).rejects.toMatchObject({ code: 'failed-precondition' });
  });

  test('limits the requests in an hour', async () => {
    const owner = await createSignedInClient();
    for (let count = 0; count < MAX_LINK_CREATIONS_PER_HOUR; count += 1) await createLink(owner);
    await expect(createLink(owner)).rejects.toMatchObject({ code: 'resource-exhausted' });
  });
});

describe('getSharedEvent', () => {
  test('returns exactly title, targetAt, theme and emoji', async () => {
    const view = await readView((await createOwnerWithLink()).slug);
    expect(Object.keys(view).sort()).toEqual(['event', 'watermark']);
    expect(Object.keys(view.event).sort()).toEqual(['emoji', 'targetAt', 'theme', 'title']);
  });

  test('shows a premium theme only with the entitlement', async () => {
    const themeId = PREMIUM_THEMES[0].id;
    const { owner, slug } = await createOwnerWithLink({ themeId });
    expect((await readView(slug)).event.theme.id).toBe('sage');
    await setEntitlement(owner.uid, true);
    expect((await readView(slug)).event.theme.id).toBe(themeId);
  });

  test('has no watermark on an earlier link while the owner subscribes', async () => {
    const { owner, slug } = await createOwnerWithLink();
    await setEntitlement(owner.uid, true);
    expect((await readView(slug)).watermark).toBe(false);
  });

  test("has no watermark on a subscriber's link after a lapse", async () => {
    const owner = await createSignedInClient();
    await setEntitlement(owner.uid, true);
    const { slug } = await createLink(owner);
    await setEntitlement(owner.uid, false);
    expect((await readView(slug)).watermark).toBe(false);
  });
});

describe('updateShareLink', () => {
  test('applies a later version', async () => {
    const { owner, slug } = await createOwnerWithLink();
    const { content } = buildLinkVersion({ title: 'Lisbon' });
    await owner.call('updateShareLink', { slug, content, ...LATER_EDIT });
    expect((await readView(slug)).event.title).toBe('Lisbon');
  });

  test('ignores an earlier version', async () => {
    const owner = await createSignedInClient();
    const { slug } = await createLink(owner, {}, LATER_EDIT);
    await owner.call('updateShareLink', { slug, ...buildLinkVersion({ title: 'Stale' }) });
    expect((await readView(slug)).event.title).toBe('Trip');
  });

  test('does not restore a revoked link', async () => {
    const { owner, slug } = await createOwnerWithLink();
    await owner.call('revokeShareLink', { slug });
    const update = owner.call('updateShareLink', { slug, ...buildLinkVersion() });
    await expect(update).rejects.toMatchObject({ code: 'not-found' });
  });
});

test.each(['updateShareLink', 'revokeShareLink'])('%s refuses a stranger', async (functionName) => {
  const { slug } = await createOwnerWithLink();
  const stranger = await createSignedInClient();
  const request = { slug, ...buildLinkVersion({ title: 'Changed' }), ...LATER_EDIT };
  await expect(stranger.call(functionName, request)).rejects.toMatchObject({
    code: 'permission-denied',
  });
  expect((await readView(slug)).event.title).toBe('Trip');
});

test("listShareLinks omits another account's links", async () => {
  await createOwnerWithLink();
  const stranger = await createSignedInClient();
  expect(await stranger.call('listShareLinks', {})).toEqual({ links: [] });
});

test('a revoked link keeps nothing of its event', async () => {
  const { owner, slug, createdAt } = await createOwnerWithLink();
  await owner.call('revokeShareLink', { slug });
  const stored = await createAdminDependencies().firestore.doc(`shareLinks/${slug}`).get();
  expect(stored.data()).toEqual({ ownerId: owner.uid, revoked: true, createdAt });
});

test('deleting the account ends its links', async () => {
  const { owner, slug } = await createOwnerWithLink();
  await owner.call('deleteAccount', {});
  await expect(readView(slug)).rejects.toMatchObject({ code: 'not-found' });
});

test('200 concurrent reads all succeed and are all counted', async () => {
  const { owner, url } = await createOwnerWithLink();
  // The first request starts the emulator's worker.
  await (await fetch(url, { method: 'HEAD' })).text();

  const responses = await Promise.all(Array.from({ length: 200 }, () => fetch(url)));
  await Promise.all(responses.map((response) => response.text()));

  expect(responses.filter(({ status }) => status === 200)).toHaveLength(200);
  expect((await owner.call('listShareLinks', {})).links[0].viewCount).toBe(200);
});

// The Functions emulator queues requests, whereas a deployed instance runs many at once.
test('200 simultaneous reads in one process all succeed and are all counted', async () => {
  const { owner, slug } = await createOwnerWithLink();
  const { readView, countView } = createPublicLinks(createAdminDependencies());

  const views = await Promise.all(
    Array.from(
      { length: 200 },
      async () => (await Promise.all([readView(slug), countView(slug)]))[0],
    ),
  );

  expect(views.filter((view) => view.event.title === 'Trip')).toHaveLength(200);
  expect((await owner.call('listShareLinks', {})).links[0].viewCount).toBe(200);
});
