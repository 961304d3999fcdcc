import { createTestServices, TEST_NOW } from '../../tests/support/testServices';
import { addEvent, launchStores, openStores } from '../../tests/support/testStores';

async function listCelebrations(stores) {
  await stores.achievements.getState().checkProgress();
  return stores.achievements.getState().celebrationQueue;
}

function waitForCelebration({ achievements }, code) {
  return new Promise((resolve) => {
    const checkQueue = () =>
      achievements.getState().celebrationQueue.includes(code) && resolve(code);
    achievements.subscribe(checkQueue);
    checkQueue();
  });
}

async function visitAt(stores, isoInstant) {
  const { device } = stores.services;
  device.overrides.setState({ isForeground: false });
  device.setNow(isoInstant);
  device.overrides.setState({ isForeground: true });
  await stores.achievements.getState().checkProgress();
}

function addCapsule(stores, eventId, openedAt) {
  const content = { eventId, message: 'Hello', mediaPaths: [], unlockAt: TEST_NOW, openedAt };
  return stores.records.getState().save([{ type: 'capsule', id: 'capsule', content }]);
}

test('saving the first event unlocks firstEvent', async () => {
  const stores = await launchStores();
  expect(await listCelebrations(stores)).toEqual([]);
  await addEvent(stores);

  await waitForCelebration(stores, 'firstEvent');

  expect(stores.records.getState().active.achievement.get('firstEvent').unlockedAt).not.toBeNull();
});

test.each([
  [9, false],
  [10, true],
])('with %i events, tenEvents is unlocked: %s', async (eventCount, expected) => {
  const stores = await launchStores();
  for (let index = 0; index < eventCount; index++) await addEvent(stores);

  expect((await listCelebrations(stores)).includes('tenEvents')).toBe(expected);
});

test.each([
  ['364 days', false, { targetAt: '2026-01-11T14:00:00.000Z' }],
  ['365 days', true, { targetAt: '2026-01-10T14:00:00.000Z' }],
  ['an old yearly repeat', false, { targetAt: '1990-05-01T10:00:00.000Z', repeat: 'yearly' }],
  ['an old countdown', false, { targetAt: '1990-05-01T10:00:00.000Z', mode: 'countdown' }],
])('for %s, yearCountUp is unlocked: %s', async (_name, expected, fields) => {
  const stores = await launchStores();
  await addEvent(stores, fields);

  expect((await listCelebrations(stores)).includes('yearCountUp')).toBe(expected);
});

test('a reset splits the year that yearCountUp needs', async () => {
  const stores = await launchStores();
  const eventId = await addEvent(stores, { targetAt: '2026-06-01T10:00:00.000Z' });
  await stores.events.addReset({ eventId, resetAt: '2027-01-01T10:00:00.000Z', note: '' });

  await visitAt(stores, '2027-07-01T10:00:00.000Z');

  expect(await listCelebrations(stores)).not.toContain('yearCountUp');
});

test('a count-up that reaches 365 days while the app is closed unlocks at launch', async () => {
  const services = createTestServices();
  await addEvent(await openStores(services), { targetAt: '2026-01-11T14:00:00.000Z' });
  services.device.setNow('2027-01-12T14:00:00.000Z');

  await expect(waitForCelebration(await launchStores(services), 'yearCountUp')).resolves.toBe(
    'yearCountUp',
  );
});

test.each([
  [4, []],
  [5, ['fiveShares']],
  [6, ['fiveShares']],
])('%i concurrent shares celebrate %j', async (shareCount, expected) => {
  const stores = await launchStores();
  await Promise.all(Array.from({ length: shareCount }, stores.achievements.getState().recordShare));

  expect(await listCelebrations(stores)).toEqual(expected);
});

test('the streak counts local dates, not periods of 24 hours', async () => {
  const stores = await launchStores(createTestServices({ now: '2027-01-10T22:59:00.000Z' }));
  await listCelebrations(stores);

  // 00:01 in Berlin on 11 to 16 January: the seventh date begins 5 days and 2 minutes later.
  for (let day = 10; day <= 15; day++) await visitAt(stores, `2027-01-${day}T23:01:00.000Z`);

  expect(await listCelebrations(stores)).toEqual(['weekStreak']);
});

test('a date on which the app stayed in the background breaks the streak', async () => {
  const stores = await launchStores();
  await listCelebrations(stores);
  stores.services.device.overrides.setState({ isForeground: false });
  stores.services.device.setNow('2027-01-11T12:00:00.000Z');
  await listCelebrations(stores);

  for (let day = 12; day <= 16; day++) await visitAt(stores, `2027-01-${day}T12:00:00.000Z`);

  expect(await listCelebrations(stores)).toEqual([]);
});

test.each([
  [null, false],
  [TEST_NOW, true],
])(
  'with a capsule whose openedAt is %s, firstCapsule is unlocked: %s',
  async (openedAt, expected) => {
    const stores = await launchStores();
    await addCapsule(stores, await addEvent(stores), openedAt);

    expect((await listCelebrations(stores)).includes('firstCapsule')).toBe(expected);
  },
);

test('an achievement is not celebrated again after its event is replaced', async () => {
  const stores = await launchStores();
  const eventId = await addEvent(stores);
  await waitForCelebration(stores, 'firstEvent');
  stores.achievements.getState().finishCelebration('firstEvent');

  await stores.events.setDeleted(eventId, true);
  await addEvent(stores);

  expect(await listCelebrations(stores)).toEqual([]);
});

test('an achievement that the next sync brings from another device is not celebrated', async () => {
  const stores = await launchStores();
  const content = { code: 'firstEvent', unlockedAt: TEST_NOW, progress: 1, target: 1 };
  stores.sync.setState({
    syncNow: () =>
      stores.records.getState().save([{ type: 'achievement', id: 'firstEvent', content }]),
  });

  await addEvent(stores);

  expect(await listCelebrations(stores)).toEqual([]);
});
