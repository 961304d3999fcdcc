import { createTestServices } from '../../tests/support/testServices';
import { openStores } from '../../tests/support/testStores';

async function launchWithLock(appLock = true) {
  const stores = await openStores(createTestServices({ settings: { appLock } }));
  stores.device.getState().start();
  return { ...stores, stop: stores.appLock.getState().start() };
}

function stayInBackground({ services: { device } }, durationMs) {
  device.overrides.setState({ isForeground: false });
  device.setNow(new Date(device.getNowMs() + durationMs).toISOString());
  device.overrides.setState({ isForeground: true });
}

test('the app is locked at launch', async () => {
  expect((await launchWithLock()).appLock.getState().isLocked).toBe(true);
});

test('a second launch in the same process is locked', async () => {
  const { appLock, stop } = await launchWithLock();
  await appLock.getState().unlock();

  stop();

  expect(appLock.getState()).toMatchObject({ isLocked: true, unlockResult: null });
});

test.each([
  ['a successful authentication unlocks', 'granted', false],
  ['a failed authentication does not unlock', 'denied', true],
  ['a device whose passcode was removed unlocks', 'undetermined', false],
])('%s', async (_title, status, isLocked) => {
  const { appLock, services } = await launchWithLock();
  services.device.setPermission('biometrics', status);

  await appLock.getState().unlock();

  expect(appLock.getState().isLocked).toBe(isLocked);
});

test('an error in the system prompt does not unlock', async () => {
  const { appLock, services } = await launchWithLock();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  services.appLock.authenticate = () => Promise.reject(new Error('No activity'));

  await appLock.getState().unlock();

  expect(appLock.getState()).toMatchObject({ isLocked: true, unlockResult: 'failed' });
});

test('overlapping unlock calls show one prompt', async () => {
  const { appLock, services } = await launchWithLock();

  await Promise.all([appLock.getState().unlock(), appLock.getState().unlock()]);

  expect(services.appLock.promptCount).toBe(1);
});

test.each([
  [55_000, false],
  [60_000, true],
  [-5_000, true],
])('after %i ms in the background, isLocked is %s', async (durationMs, isLocked) => {
  const stores = await launchWithLock();
  await stores.appLock.getState().unlock();

  stayInBackground(stores, durationMs);

  expect(stores.appLock.getState().isLocked).toBe(isLocked);
});

test('time on the system passcode screen does not lock the app again', async () => {
  const { appLock, services } = await launchWithLock();
  services.device.overrides.setState({ isForeground: false });
  services.device.setNow('2027-01-10T14:05:00.000Z');

  await appLock.getState().unlock();
  services.device.overrides.setState({ isForeground: true });

  expect(appLock.getState().isLocked).toBe(false);
});

test('the app never locks while the setting is off', async () => {
  const stores = await launchWithLock(false);

  stayInBackground(stores, 600_000);

  expect(stores.appLock.getState().isLocked).toBe(false);
});

test.each([true, false])('a failed authentication leaves appLock %s', async (isEnabled) => {
  const { appLock, settings, services } = await launchWithLock(isEnabled);
  services.device.setPermission('biometrics', 'denied');

  expect(await appLock.getState().setEnabled(!isEnabled)).toBe('failed');
  expect(settings.getState().appLock).toBe(isEnabled);
});

test('the lock cannot be turned on without a device passcode', async () => {
  const { appLock, settings, services } = await launchWithLock(false);
  services.device.setPermission('biometrics', 'undetermined');

  expect(await appLock.getState().setEnabled(true)).toBe('noPasscode');
  expect(settings.getState().appLock).toBe(false);
});

test('the app switcher is protected only while the lock is on', async () => {
  const { appLock, services } = await launchWithLock();
  expect(services.appLock.isSwitcherProtected).toBe(true);

  await appLock.getState().setEnabled(false);

  expect(services.appLock.isSwitcherProtected).toBe(false);
});
