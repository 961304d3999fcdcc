import { pullChanges } from '../../../functions/src/sync/pullChanges';
import { purgeRecords } from '../../../functions/src/sync/purgeRecords';
import { pushChanges } from '../../../functions/src/sync/pushChanges';
import { pullRequestSchema, pushRequestSchema } from '../../../src/domain/sync/protocol';
import { TEST_NOW } from '../testServices';
import { createMemoryStorage } from './memoryStorage';

const copyAsJson = (value) => JSON.parse(JSON.stringify(value));

/** The functions' real handlers in this process, with a clock that the test moves. */
export function createSyncServer(storage = createMemoryStorage()) {
  const server = {
    storage,
    nowMs: Date.parse(TEST_NOW),
    /** For `backend.handlers`. The token's uid is taken to be `expectedUid`. */
    handlers: {
      async pushChanges(data) {
        const request = pushRequestSchema.parse(copyAsJson(data));
        return copyAsJson(await pushChanges(storage, request.expectedUid, request, server.nowMs));
      },
      async pullChanges(data) {
        const request = pullRequestSchema.parse(copyAsJson(data));
        return copyAsJson(await pullChanges(storage, request.expectedUid, request));
      },
    },
    purge: () => purgeRecords(storage, server.nowMs),
  };
  return server;
}
