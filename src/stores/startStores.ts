import { subscribeToResume } from './deviceStore';
import type { Stores } from './Stores';

async function removeExpiredData({ records, photos, diagnostics }: Stores): Promise<void> {
  try {
    await records.getState().purgeExpired();
    await photos.getState().removeUnreferenced();
  } catch (error) {
    diagnostics.getState().logError('storage.purge', error);
  }
}

/** Starts the stores' subscriptions and their work at launch. Returns the stop function. */
export function startStores(stores: Stores): () => void {
  const stopFunctions = [
    stores.device,
    stores.account,
    stores.entitlement,
    stores.sync,
    stores.notifications,
    stores.achievements,
    stores.appLock,
    stores.reports,
    stores.shares,
    stores.widgets,
    stores.liveActivities,
  ].map((store) => store.getState().start());
  stopFunctions.push(subscribeToResume(stores.device, () => removeExpiredData(stores)));
  void removeExpiredData(stores);
  return () => stopFunctions.forEach((stop) => stop());
}
