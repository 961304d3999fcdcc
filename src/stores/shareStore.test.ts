import { OTHER_USER, signInTestUser, TEST_USER } from '../../tests/support/fakeCloud';
import { simulateTimeout } from '../../tests/support/functionTimeout';
import { buildLinkVersion, serveLinks } from '../../tests/support/shareLinks';
import { createTestServices } from '../../tests/support/testServices';
import { addEvent, launchStores } from '../../tests/support/testStores';
import { DELETION_DELAY_MS, RETRY_DELAY_MS } from './shareStore';
import { storedLinks } from './sharing/storedLinks';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const flushRequests = () => jest.advanceTimersByTimeAsync(1);

/** Sync is off, so every test also shows that links do not depend on it. */
async function launchWithLink(eventFields = {}) {
  const services = createTestServices({ settings: { syncOn: false } });
  const serverLinks = serveLinks(services);
  const stores = await launchStores(services);
  await signInTestUser(stores);
  const eventId = await addEvent(stores, eventFields);
  const { slug } = await stores.shares.getState().createLink(eventId);

  async function setDevice(overrides) {
    services.device.overrides.setState(overrides);
    await flushRequests();
  }
  async function editEvent(content) {
    await stores.records.getState().save([{ type: 'event', id: eventId, content }]);
    await flushRequests();
  }
  const readLinks = () => storedLinks.read(stores.records.getState());
  return { services, stores, serverLinks, eventId, slug, setDevice, editEvent, readLinks };
}

describe('updates', () => {
  test('a link follows an edit', async () => {
    const { serverLinks, slug, editEvent } = await launchWithLink();
    await editEvent({ title: 'Lisbon' });
    expect(serverLinks.get(slug).content.title).toBe('Lisbon');
  });

  test("a link follows a count-up's latest reset", async () => {
    const { stores, serverLinks, slug, eventId } = await launchWithLink({
      targetAt: '2026-01-01T00:00:00.000Z',
    });
    const resetAt = '2027-01-05T10:00:00.000Z';
    await stores.events.addReset({ eventId, resetAt, note: '' });
    await flushRequests();
    expect(serverLinks.get(slug).content.schedule.targetAt).toBe(resetAt);
  });

  test('an edit of the notes sends nothing', async () => {
    const { services, editEvent } = await launchWithLink();
    await flushRequests();
    services.backend.calls.length = 0;
    await editEvent({ notes: 'Private' });
    expect(services.backend.calls).toEqual([]);
  });

  test('an offline edit is sent after a restart', async () => {
    const { services, stores, serverLinks, slug, setDevice, editEvent } = await launchWithLink();
    await setDevice({ isOnline: false });
    await editEvent({ title: 'Lisbon' });
    stores.stop();

    await setDevice({ isOnline: true });
    await launchStores(services);
    await flushRequests();
    expect(serverLinks.get(slug).content.title).toBe('Lisbon');
  });

  test("an older copy of the event does not replace another device's edit", async () => {
    const { stores, serverLinks, slug } = await launchWithLink();
    const { content } = buildLinkVersion({ title: 'Newer' });
    const editedAt = '2027-01-11T00:00:00.000Z';
    serverLinks.set(slug, { ...serverLinks.get(slug), content, editedAt });
    await stores.shares.getState().synchronize();
    expect(serverLinks.get(slug).content.title).toBe('Newer');
  });

  test('an update that times out is retried', async () => {
    const { services, serverLinks, slug, editEvent } = await launchWithLink();
    const endTimeout = simulateTimeout(services, 'updateShareLink');
    await editEvent({ title: 'Lisbon' });

    endTimeout();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(serverLinks.get(slug).content.title).toBe('Lisbon');
  });

  test("a failing update does not block another event's link", async () => {
    const { services, stores, serverLinks, editEvent } = await launchWithLink();
    simulateTimeout(services, 'updateShareLink');
    await editEvent({ title: 'Lisbon' });
    await stores.shares.getState().createLink(await addEvent(stores));
    expect(serverLinks.size).toBe(2);
  });

  test('a link that another device revoked is removed', async () => {
    const { serverLinks, editEvent, readLinks } = await launchWithLink();
    serverLinks.clear();
    await editEvent({ title: 'Lisbon' });
    expect(readLinks()).toEqual([]);
  });
});

describe('revocation', () => {
  test('is pending while offline', async () => {
    const { stores, slug, setDevice, readLinks } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.shares.getState().revokeLink(slug);
    expect(readLinks()).toMatchObject([{ slug, isRevoking: true }]);
  });

  test('is sent on reconnection', async () => {
    const { stores, serverLinks, slug, setDevice, readLinks } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.shares.getState().revokeLink(slug);
    await setDevice({ isOnline: true });
    expect([serverLinks.size, readLinks()]).toEqual([0, []]);
  });

  test('is retried after a timeout', async () => {
    const { services, stores, serverLinks, slug } = await launchWithLink();
    const endTimeout = simulateTimeout(services, 'revokeShareLink');
    await stores.shares.getState().revokeLink(slug);

    endTimeout();
    await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);
    expect(serverLinks.size).toBe(0);
  });

  test('is sent even if listShareLinks times out', async () => {
    const { services, stores, serverLinks, slug, setDevice } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.shares.getState().revokeLink(slug);
    simulateTimeout(services, 'listShareLinks');
    await setDevice({ isOnline: true });
    expect(serverLinks.size).toBe(0);
  });

  test('stops being pending once its account has been deleted elsewhere', async () => {
    const { stores, serverLinks, slug, setDevice, readLinks } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.shares.getState().revokeLink(slug);
    serverLinks.clear();
    await signInTestUser(stores, null);
    await setDevice({ isOnline: true });
    expect(readLinks()).toEqual([]);
  });

  test('waits for its owner while another account is signed in', async () => {
    const { services, stores, serverLinks, slug, setDevice } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.shares.getState().revokeLink(slug);
    await signInTestUser(stores, OTHER_USER);
    const { listShareLinks } = services.backend.handlers;
    services.backend.handlers.listShareLinks = () => ({ links: [] });
    await setDevice({ isOnline: true });
    expect(serverLinks.size).toBe(1);

    services.backend.handlers.listShareLinks = listShareLinks;
    await signInTestUser(stores, TEST_USER);
    await flushRequests();
    expect(serverLinks.size).toBe(0);
  });
});

describe('deleting the event', () => {
  test('revokes its link', async () => {
    const { stores, serverLinks, eventId } = await launchWithLink();
    await stores.events.setDeleted(eventId, true);
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS);
    expect(serverLinks.size).toBe(0);
  });

  test('revokes its link at once if the app goes to the background', async () => {
    const { stores, serverLinks, eventId, setDevice } = await launchWithLink();
    await stores.events.setDeleted(eventId, true);
    await flushRequests();
    await setDevice({ isForeground: false });
    expect(serverLinks.size).toBe(0);
  });

  test('keeps its link if the deletion is undone', async () => {
    const { stores, serverLinks, eventId } = await launchWithLink();
    await stores.events.setDeleted(eventId, true);
    await flushRequests();
    await stores.events.setDeleted(eventId, false);
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS);
    expect(serverLinks.size).toBe(1);
  });

  test('queues the revocation while offline', async () => {
    const { stores, eventId, setDevice, readLinks } = await launchWithLink();
    await setDevice({ isOnline: false });
    await stores.events.setDeleted(eventId, true);
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS);
    expect(readLinks()).toMatchObject([{ isRevoking: true }]);
  });

  test('queues the revocation while signed out', async () => {
    const { stores, eventId, readLinks } = await launchWithLink();
    await stores.account.getState().signOut({ shouldKeepEvents: true });
    await stores.events.setDeleted(eventId, true);
    await jest.advanceTimersByTimeAsync(DELETION_DELAY_MS);
    expect(readLinks()).toMatchObject([{ isRevoking: true }]);
  });
});

test("signing out without keeping the events removes the account's links from the device", async () => {
  const { stores, readLinks } = await launchWithLink();
  await stores.account.getState().signOut({ shouldKeepEvents: false });
  await flushRequests();
  expect(readLinks()).toEqual([]);
});
