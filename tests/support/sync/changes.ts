import { randomUUID } from 'node:crypto';

import { INITIAL_CURSOR } from '../../../src/domain/sync/protocol';
import { TEST_NOW } from '../testServices';
import { buildEvent } from '../testStores';

/** By default the first upload of the event "Trip". */
export function buildChange(fields = {}) {
  return {
    type: 'event',
    id: 'trip',
    content: buildEvent(),
    createdAt: TEST_NOW,
    updatedAt: TEST_NOW,
    deletedAt: null,
    mutationId: randomUUID(),
    baseRevision: 0,
    supersededMutationIds: [],
    ...fields,
  };
}

export function buildCapsuleChange(content = {}) {
  return buildChange({
    type: 'capsule',
    content: {
      eventId: 'trip',
      message: 'Hello',
      mediaPaths: [],
      unlockAt: '2027-02-01T00:00:00.000Z',
      openedAt: null,
      ...content,
    },
  });
}

/** `call` takes a function's name and its request. */
export function createSyncApi({ call, uid }) {
  return {
    push: (changes) => call('pushChanges', { expectedUid: uid, deviceId: 'device', changes }),
    pull: (cursor = INITIAL_CURSOR) => call('pullChanges', { expectedUid: uid, cursor }),
  };
}
