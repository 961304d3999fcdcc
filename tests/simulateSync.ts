import { parseArgs } from 'node:util';

import { runSimulation } from './support/sync/simulation';
import { createSyncServer } from './support/sync/syncServer';

// Usage: npm run simulate -- [--first-seed 1] [--seed-count 1000]
async function simulateSeeds() {
  const { values } = parseArgs({
    options: {
      'first-seed': { type: 'string', default: '1' },
      'seed-count': { type: 'string', default: '1000' },
    },
  });
  const firstSeed = Number(values['first-seed']);
  const seedCount = Number(values['seed-count']);
  if (!Number.isInteger(firstSeed) || !Number.isInteger(seedCount) || seedCount < 1) {
    throw new Error('--first-seed must be an integer and --seed-count a positive integer');
  }

  const totals = {};
  for (let seed = firstSeed; seed < firstSeed + seedCount; seed++) {
    const counts = await runSimulation({ seed, server: createSyncServer(), uid: 'user' }).catch(
      (cause) => {
        throw new Error(`Seed ${seed} failed`, { cause });
      },
    );
    for (const [name, count] of Object.entries(counts)) totals[name] = (totals[name] ?? 0) + count;
  }
  console.log(`${seedCount} seeds converged with no edit lost`, totals);
}

simulateSeeds().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
