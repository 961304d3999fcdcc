import { act, screen } from '@testing-library/react-native';

import { createLosingEdit } from '../../dev/sampleConflict';
import { advanceTime, applyChange, press, renderApp } from '../support/renderApp';
import {
  createConnectedServices,
  createPhoneDriver,
  EVENT_ID,
  exceedDeadline,
  openSyncedPhones,
  syncInOrder,
} from '../support/sync/syncedPhones';

async function renderSyncedApp(prepareAccount) {
  const { server, first, second } = await openSyncedPhones();
  await prepareAccount?.(first, second);
  await syncInOrder(first, second);
  const app = await renderApp({ services: createConnectedServices(server) });
  await advanceTime(2000);
  return { ...app, phone: createPhoneDriver(app.stores) };
}

async function renameOnBoth(first, second) {
  await first.rename('Earlier');
  await second.rename('Later');
}

async function renameOffline(phone) {
  await act(async () => phone.setOnline(false));
  await act(() => phone.rename('Lisbon'));
  await advanceTime();
}

describe('an offline edit', () => {
  test('is marked and explained on Home', async () => {
    const { phone } = await renderSyncedApp();

    await renameOffline(phone);

    expect(screen.getByText(/You’re offline/)).toBeTruthy();
    expect(screen.getByTestId('pending-mark')).toBeTruthy();
  });

  test('loses its mark after the connection returns', async () => {
    const { phone } = await renderSyncedApp();
    await renameOffline(phone);

    await act(async () => phone.setOnline(true));
    await advanceTime();

    expect(screen.queryByTestId('pending-mark')).toBeNull();
  });

  test('is counted in Settings', async () => {
    const { phone, navigate } = await renderSyncedApp();
    await renameOffline(phone);

    await navigate('Settings');

    expect(screen.getByText('1 change')).toBeTruthy();
  });
});

describe('a timeout', () => {
  test('of an edit is explained on Home', async () => {
    const { phone } = await renderSyncedApp();
    phone.services.backend.handlers.pushChanges = exceedDeadline;

    await applyChange(() => phone.rename('Lisbon'));

    expect(screen.getByText(/saved here, and we’ll keep trying/)).toBeTruthy();
  });

  test('of a photo is explained in Settings', async () => {
    const { phone, stores, navigate } = await renderSyncedApp();
    phone.services.mediaStore.put = exceedDeadline;
    await navigate('Settings');

    await applyChange(async () => {
      const backgroundUrl = await stores.photos.getState().add(new Uint8Array([1]));
      await phone.save({ type: 'event', id: EVENT_ID, content: { backgroundUrl } });
    });

    expect(screen.getByText(/saved here, and we’ll keep trying/)).toBeTruthy();
  });
});

test('the switch in Settings stops sync', async () => {
  const { phone, navigate } = await renderSyncedApp();
  await navigate('Settings');

  await press('Back up and sync');
  await act(() => phone.rename('Lisbon'));
  await advanceTime();

  expect(phone.getEvent().syncState).toBe('pending');
});

test('Home shows the progress of a long restore', async () => {
  const { stores } = await renderSyncedApp();

  act(() => stores.sync.setState({ progress: { direction: 'restore', fraction: 0.45 } }));

  expect(screen.getByLabelText('Restoring your events')).toHaveAccessibilityValue({ now: 45 });
});

describe('a conflict', () => {
  test('shows both versions', async () => {
    await renderSyncedApp(renameOnBoth);

    await press('Compare');

    expect(screen.getByLabelText(/until Later/)).toBeTruthy();
    expect(screen.getByLabelText(/until Earlier/)).toBeTruthy();
  });

  test.each([
    ['Keep this version', 'Later'],
    ['Restore this version', 'Earlier'],
  ])('ends after "%s" with the title %s', async (label, expectedTitle) => {
    const { phone } = await renderSyncedApp(renameOnBoth);
    await press('Compare');

    await press(label);

    expect(phone.getEvent().title).toBe(expectedTitle);
    expect(screen.queryByTestId('conflict-mark')).toBeNull();
  });

  test('can bring back an event that another device deleted', async () => {
    const { phone } = await renderSyncedApp(async (first, second) => {
      await first.rename('Edited');
      await second.stores.events.setDeleted(EVENT_ID, true);
    });
    await press('Compare');

    await press('Restore this version');

    expect(phone.getEvent().title).toBe('Edited');
  });

  test('does not reveal a sealed message', async () => {
    const { phone, stores, navigate } = await renderSyncedApp();
    const content = {
      eventId: EVENT_ID,
      message: 'Secret one',
      mediaPaths: [],
      unlockAt: '2027-02-01T00:00:00.000Z',
      openedAt: null,
    };
    await act(() => phone.save({ type: 'capsule', id: 'capsule', content }));
    const capsule = phone.getTables().capsule.get('capsule');
    await act(() =>
      phone.save(createLosingEdit(capsule, { message: 'Secret two' }, stores.clock.getNowMs())),
    );

    await navigate('Conflict', { eventId: EVENT_ID });

    expect(screen.getAllByText('Sealed, 10 characters')).toHaveLength(2);
    expect(screen.queryByText(/Secret/)).toBeNull();
  });
});
