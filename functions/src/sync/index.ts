import { HttpsError } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';

import {
  mediaPathRequestSchema,
  pullRequestSchema,
  pushRequestSchema,
  putMediaRequestSchema,
} from '../../../src/domain/sync/protocol';
import { createSignedInCallable } from '../common/callable';
import type { FunctionDependencies } from '../common/dependencies';
import { createFirestoreStorage } from './firestoreStorage';
import { getMedia, putMedia, removeMedia } from './media';
import { pullChanges } from './pullChanges';
import { purgeRecords } from './purgeRecords';
import { pushChanges } from './pushChanges';

/** Stops one account's records from reaching another if the user switches during a request. */
function assertExpectedUid({ expectedUid }: { expectedUid: string }, uid: string): void {
  if (expectedUid !== uid) {
    throw new HttpsError('permission-denied', 'expectedUid differs from the uid of the ID token');
  }
}

export function createSyncFunctions(dependencies: FunctionDependencies) {
  const { firestore, clock } = dependencies;
  const storage = createFirestoreStorage(firestore);

  return {
    pushChanges: createSignedInCallable(dependencies, pushRequestSchema, (request, { uid }) => {
      assertExpectedUid(request, uid);
      return pushChanges(storage, uid, request, clock.getNowMs());
    }),

    pullChanges: createSignedInCallable(dependencies, pullRequestSchema, (request, { uid }) => {
      assertExpectedUid(request, uid);
      return pullChanges(storage, uid, request);
    }),

    putMedia: createSignedInCallable(dependencies, putMediaRequestSchema, (request, { uid }) =>
      putMedia(storage, uid, request.path, Buffer.from(request.base64, 'base64')),
    ),

    getMedia: createSignedInCallable(
      dependencies,
      mediaPathRequestSchema,
      async ({ path }, { uid }) => {
        const bytes = await getMedia(storage, uid, path);
        return { base64: bytes && Buffer.from(bytes).toString('base64') };
      },
    ),

    removeMedia: createSignedInCallable(dependencies, mediaPathRequestSchema, ({ path }, { uid }) =>
      removeMedia(storage, uid, path),
    ),

    purgeRecords: onSchedule({ schedule: 'every day 03:00', timeoutSeconds: 540 }, () =>
      purgeRecords(storage, clock.getNowMs()),
    ),
  };
}
