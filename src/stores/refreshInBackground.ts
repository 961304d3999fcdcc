import type { Services } from '../services/Services';
import { getLaunchStore } from './launchStore';

/** The background task. It syncs first, so that notifications and widgets use the latest events. */
export async function refreshInBackground(services: Services): Promise<void> {
  const launch = getLaunchStore(services);
  await launch.getState().open();
  const { stores, failure } = launch.getState();
  if (!stores) throw new Error(`The database did not open: ${failure}`);

  stores.device.getState().refresh();
  const steps = {
    account: stores.account.getState().refresh,
    entitlement: stores.entitlement.getState().refresh,
    sync: stores.sync.getState().syncNow,
    notifications: stores.notifications.getState().reschedule,
    widgets: stores.widgets.getState().refresh,
    liveActivities: stores.liveActivities.getState().reconcile,
    shares: stores.shares.getState().synchronize,
    reports: stores.reports.getState().sendQueued,
  };
  for (const [name, runStep] of Object.entries(steps)) {
    await runStep().catch((error) =>
      stores.diagnostics.getState().logError(`background.${name}`, error),
    );
  }
}
