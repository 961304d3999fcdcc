import { listAllRecords } from '../domain/records/recordTables';
import { settingsSchema } from '../domain/settings';
import type { Stores } from './Stores';

/**
 * Returns the app to its state after installation. Nothing is deleted from the account, because
 * records are purged rather than soft-deleted. It can be repeated after a failure.
 */
export async function eraseLocalData(stores: Stores): Promise<void> {
  const { services, account, records, settings, diagnostics } = stores;

  // First, so that sync does not download the records again.
  await account.getState().signOut({ shouldKeepEvents: true });
  await records.getState().commit((data) => ({
    purge: listAllRecords(data),
    deviceValues: Object.fromEntries(Object.keys(data.deviceValues).map((key) => [key, null])),
  }));

  for (const name of await services.photoDirectory.list()) {
    await services.photoDirectory.remove(name);
  }
  await services.residualFiles.removeAll();

  await stores.notifications.getState().reschedule();
  await services.notifications.dismissDelivered();
  await stores.widgets.getState().refresh();
  await stores.liveActivities.getState().reconcile();

  // Last, so that the app lock and hidden titles stay in effect until the content is gone.
  await diagnostics.getState().clearLog();
  await settings.getState().update(settingsSchema.parse({}));
  stores.achievements.setState({ celebrationQueue: [] });
  void stores.entitlement.getState().refresh();
}
