import { act, screen } from '@testing-library/react-native';

import { OPENING_DURATION_MS } from '../../src/components/capsule/Envelope';
import { createCapsuleActions } from '../../src/stores/capsuleActions';
import { setPremium } from '../support/premium';
import { advanceTime, press, renderApp, typeText } from '../support/renderApp';

const TOMORROW = '2027-01-11T14:00:00.000Z';
const MESSAGE = 'See you on the other side';
const PHOTO = { bytes: Uint8Array.of(1, 2, 3), averageColor: '#808080' };

async function openCapsuleScreen({ isPremium = true, hasCapsule = false } = {}) {
  const app = await renderApp({
    events: [{ id: 'trip', targetAt: TOMORROW }],
    async prepare(stores) {
      if (isPremium) await setPremium(stores);
      if (!hasCapsule) return;
      const draft = { message: MESSAGE, mediaPaths: [], unlockAt: TOMORROW };
      await createCapsuleActions(stores).sealCapsule('trip', draft);
    },
  });
  await app.navigate('Capsule', { eventId: 'trip' });

  return {
    ...app,
    listCapsules: () => [...app.stores.records.getState().active.capsule.values()],
    setNow: (isoInstant) => act(async () => app.services.device.setNow(isoInstant)),
  };
}

async function openComposer() {
  const app = await openCapsuleScreen();
  await press('Write a capsule');
  return app;
}

async function pressOpen() {
  await press('Open');
  await advanceTime(OPENING_DURATION_MS);
}

const queryMessage = () => screen.queryByText(MESSAGE, { includeHiddenElements: true });

test('acceptance check 10: a capsule stays locked and shows the time remaining', async () => {
  const { listCapsules } = await openCapsuleScreen({ hasCapsule: true });
  await pressOpen();
  expect(screen.getByText('Not yet. It opens in 1 day.')).toBeOnTheScreen();
  expect(queryMessage()).toBeNull();
  expect(listCapsules()).toMatchObject([{ openedAt: null }]);
});

describe('opening', () => {
  test('is refused by the action too before the unlock time', async () => {
    const { stores, listCapsules } = await openCapsuleScreen({ hasCapsule: true });
    await createCapsuleActions(stores).openCapsule(listCapsules()[0].id);
    expect(listCapsules()).toMatchObject([{ openedAt: null }]);
  });

  test('waits for the user at the unlock time', async () => {
    const { setNow } = await openCapsuleScreen({ hasCapsule: true });
    await setNow(TOMORROW);
    expect(screen.getByText('The wait is over')).toBeOnTheScreen();
    expect(queryMessage()).toBeNull();
  });

  test('makes each photo focusable by a screen reader', async () => {
    const { services, setNow } = await openComposer();
    services.photoPicker.photos = [PHOTO];
    await press('Add photos');
    await press('Seal');
    await press('Seal it');
    await setNow(TOMORROW);
    await pressOpen();
    expect(screen.getByLabelText('Photo 1')).toHaveProp('accessible', true);
  });

  test('reveals the message, also after a lapse', async () => {
    const { stores, setNow } = await openCapsuleScreen({ hasCapsule: true });
    await act(() => setPremium(stores, false));
    await setNow(TOMORROW);
    await pressOpen();
    expect(queryMessage()).not.toBeNull();
  });
});

describe('writing', () => {
  test('opens the Paywall for a free user', async () => {
    const { navigation } = await openCapsuleScreen({ isPremium: false });
    await press('Write a capsule');
    expect(navigation.getState().routes.at(-1)).toMatchObject({
      name: 'Paywall',
      params: { feature: 'capsules' },
    });
  });

  test('seals only after the confirmation', async () => {
    const { listCapsules } = await openComposer();
    await typeText('Message', MESSAGE);
    await press('Seal');
    expect(listCapsules()).toEqual([]);

    await press('Seal it');
    expect(listCapsules()).toMatchObject([{ message: MESSAGE, unlockAt: TOMORROW }]);
    expect(screen.getByText('Sealed until 11 January 2027')).toBeOnTheScreen();
  });

  test('rejects an empty capsule', async () => {
    await openComposer();
    await press('Seal');
    expect(screen.getByText('Write a message or add a photo.')).toBeOnTheScreen();
  });

  test('rejects an unlock time that passed while the user wrote', async () => {
    const { setNow } = await openComposer();
    await typeText('Message', MESSAGE);
    await setNow(TOMORROW);
    await press('Seal');
    expect(screen.getByText('Choose a time in the future.')).toBeOnTheScreen();
  });

  test('takes at most five photos', async () => {
    const { services } = await openComposer();
    services.photoPicker.photos = Array(3).fill(PHOTO);
    await press('Add photos');
    await press('Add photos');
    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(5);
    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });

  test('cannot seal while photos are being added', async () => {
    const { services } = await openComposer();
    services.photoPicker.pickPhotos = () => new Promise(() => {});
    await press('Add photos');
    expect(screen.getByLabelText('Seal')).toBeDisabled();
  });

  test('does not restore a photo that is removed while another is being added', async () => {
    const { services } = await openComposer();
    services.photoPicker.photos = [PHOTO];
    await press('Add photos');
    services.photoPicker.pickPhotos = () =>
      new Promise((resolve) => setTimeout(resolve, 5000, [PHOTO]));
    await press('Add photos');
    await press('Remove photo 1');
    await advanceTime(5000);
    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(1);
  });

  test('asks before it discards a draft', async () => {
    await openComposer();
    await typeText('Message', MESSAGE);
    await press('Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a capsule is deleted after a confirmation', async () => {
  const { listCapsules } = await openCapsuleScreen({ hasCapsule: true });
  await press('Capsule options');
  await press('Delete capsule');
  await press('Delete');
  expect(listCapsules()).toEqual([]);
});
