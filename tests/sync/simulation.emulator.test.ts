import { randomUUID } from 'node:crypto';

import { createFirestoreServer } from '../support/sync/emulatorSync';
import { runSimulation } from '../support/sync/simulation';

test.each([1, 2, 3, 4])('three devices converge with no edit lost for seed %i', async (seed) => {
  const uid = randomUUID();

  const counts = await runSimulation({ seed, uid, server: createFirestoreServer(uid) });

  expect(counts.faults).toBeGreaterThan(0);
});
