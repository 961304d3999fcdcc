import { createEmulatorPhonePair } from '../support/sync/emulatorSync';
import { buildEventEdits, dropResponse, openPhone } from '../support/sync/syncedPhones';
import { buildEvent } from '../support/testStores';

const EVENT_COUNT = 10_000;
const TIMEOUT_MS = 400_000;

/** Syncs until the response to request number `requestNumber` is lost, restarts, and finishes. */
async function syncWithInterruption(services, functionName, requestNumber) {
  const { call } = services.backend;
  const fractions = [];
  let requestCount = 0;
  services.backend.call = async (name, request) => {
    const response = await call(name, request);
    if (name === functionName && ++requestCount === requestNumber) dropResponse();
    return response;
  };

  const interrupted = await openPhone(services);
  interrupted.stores.sync.subscribe(
    ({ progress }) => progress && fractions.push(progress.fraction),
  );
  await interrupted.sync();
  const restarted = await openPhone(services);
  await restarted.sync();
  return { phone: restarted, requestCount, lastFraction: fractions.at(-1) };
}

test(
  '10,000 events back up and restore with progress, and resume after an interruption',
  async () => {
    const [oldServices, newServices] = await createEmulatorPhonePair();
    const { stores } = await openPhone(oldServices);
    await stores.records.getState().save(buildEventEdits(EVENT_COUNT, buildEvent));

    const backup = await syncWithInterruption(oldServices, 'pushChanges', 26);
    const restore = await syncWithInterruption(newServices, 'pullChanges', 11);

    // 50 batches and 20 pages, of which only the interrupted one is repeated.
    expect(backup).toMatchObject({ requestCount: 51, lastFraction: 0.5 });
    expect(restore).toMatchObject({ requestCount: 21, lastFraction: 0.5 });
    expect(restore.phone.getTables().event.size).toBe(EVENT_COUNT);
    expect([...restore.phone.getTables().event.values()]).toEqual(
      [...backup.phone.getTables().event.values()].sort((a, b) => a.revision - b.revision),
    );
  },
  TIMEOUT_MS,
);
