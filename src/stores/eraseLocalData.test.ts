import { signInTestUser } from '../../tests/support/fakeCloud';
import { addReminder } from '../../tests/support/reminders';
import { createTestServices } from '../../tests/support/testServices';
import { addEvent, launchStores, openStores } from '../../tests/support/testStores';
import { listAllRecords } from '../domain/records/recordTables';
import { settingsSchema } from '../domain/settings';
import { eraseLocalData } from './eraseLocalData';
import { queuedReports } from './reportStore';

test('no record remains after a restart, deleted or not', async () => {
  const stores = await launchStores();
  await addEvent(stores);
  await stores.events.setDeleted(await addEvent(stores), true);

  await eraseLocalData(stores);

  expect(listAllRecords((await openStores(stores.services)).records.getState())).toEqual([]);
});

test('photos and residual files are removed', async () => {
  const stores = await launchStores();
  await stores.photos.getState().add(new Uint8Array([1]));
  stores.services.residualFiles.names.add('yonday.db.archived-1');

  await eraseLocalData(stores);

  expect(await stores.services.photoDirectory.list()).toEqual([]);
  expect(stores.services.residualFiles.names.size).toBe(0);
});

test('scheduled reminders are cancelled', async () => {
  const stores = await launchStores();
  stores.services.device.setPermission('notifications', 'granted');
  await addReminder(stores, await addEvent(stores));
  await stores.notifications.getState().reschedule();
  expect(await stores.services.notifications.listScheduled()).toHaveLength(1);

  await eraseLocalData(stores);

  expect(await stores.services.notifications.listScheduled()).toEqual([]);
});

test('live activities end', async () => {
  const stores = await launchStores();
  await stores.liveActivities.getState().startActivity(await addEvent(stores));
  expect(await stores.services.liveActivities.listIds()).toHaveLength(1);

  await eraseLocalData(stores);

  expect(await stores.services.liveActivities.listIds()).toEqual([]);
});

test('queued reports and the log are removed', async () => {
  const stores = await launchStores();
  stores.services.device.overrides.setState({ isOnline: false });
  stores.diagnostics.getState().logScreen('ReportIssue');
  await stores.reports
    .getState()
    .submit({ category: 'bug', text: 'The widget is blank', replyAddress: '', diagnostics: null });

  await eraseLocalData(stores);

  expect(queuedReports.read(stores.records.getState())).toEqual([]);
  expect(await stores.diagnostics.getState().readLog()).toEqual([]);
});

test('the settings return to their defaults', async () => {
  const stores = await launchStores(createTestServices({ settings: { appLock: true } }));

  await eraseLocalData(stores);

  expect(stores.settings.getState()).toMatchObject(settingsSchema.parse({}));
});

test('the user is signed out', async () => {
  const stores = await launchStores();
  await signInTestUser(stores);

  await eraseLocalData(stores);

  expect(await stores.services.auth.getUser()).toBeNull();
});
