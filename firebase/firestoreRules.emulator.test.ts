import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

const OWNER_READABLE_PATHS = ['users/owner', 'entitlements/owner'];
const SERVER_ONLY_PATHS = [
  'users/owner/records/event-1',
  'users/owner/media/photo.jpg',
  'shareLinks/abcdefghij',
  'shareLinks/abcdefghij/viewShards/0',
  'issueReports/report-1',
  'purchases/purchase-1',
  'deletedAccounts/owner',
  'rateLimits/counter-1',
  'undeclaredCollection/owner',
];
const ALL_PATHS = [...OWNER_READABLE_PATHS, ...SERVER_ONLY_PATHS];
const DENIED = { code: 'permission-denied' };

let environment;
let clients;

function seedDocuments() {
  return environment.withSecurityRulesDisabled(async (context) => {
    const firestore = context.firestore();
    await Promise.all(ALL_PATHS.map((path) => firestore.doc(path).set({ ownerId: 'owner' })));
  });
}

beforeAll(async () => {
  // The SDK logs each denied request.
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: 'demo-yonday-rules',
    firestore: { rules: readFileSync(join(__dirname, 'firestore.rules'), 'utf8') },
  });
  clients = {
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    'signed-out user': environment.unauthenticatedContext().firestore(),
  };
  await seedDocuments();
});

afterAll(() => environment.cleanup());

test.each(OWNER_READABLE_PATHS)('the owner can read %s', async (path) => {
  const snapshot = await clients.owner.doc(path).get();

  expect(snapshot.data()).toEqual({ ownerId: 'owner' });
});

test('a user cannot create their own entitlement', async () => {
  const entitlement = clients.stranger.doc('entitlements/stranger');

  await expect(entitlement.set({ premium: true })).rejects.toMatchObject(DENIED);
});

describe.each([
  ['owner', SERVER_ONLY_PATHS],
  ['stranger', ALL_PATHS],
  ['signed-out user', ALL_PATHS],
])('the %s', (role, unreadablePaths) => {
  const getDocument = (path) => clients[role].doc(path);

  test.each(unreadablePaths)('cannot read %s', async (path) => {
    await expect(getDocument(path).get()).rejects.toMatchObject(DENIED);
  });

  test.each(ALL_PATHS)('cannot list the collection of %s', async (path) => {
    const query = getDocument(path).parent.where('ownerId', '==', 'owner');

    await expect(query.get()).rejects.toMatchObject(DENIED);
  });

  test.each(['records', 'media'])('cannot query the collection group %s', async (name) => {
    await expect(clients[role].collectionGroup(name).get()).rejects.toMatchObject(DENIED);
  });

  test.each(ALL_PATHS)('cannot create a document beside %s', async (path) => {
    const newDocument = getDocument(path).parent.doc('new');

    await expect(newDocument.set({ ownerId: 'owner' })).rejects.toMatchObject(DENIED);
  });

  test.each(ALL_PATHS)('cannot update %s', async (path) => {
    await expect(getDocument(path).update({ premium: true })).rejects.toMatchObject(DENIED);
  });

  test.each(ALL_PATHS)('cannot delete %s', async (path) => {
    await expect(getDocument(path).delete()).rejects.toMatchObject(DENIED);
  });
});
