import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  Transaction,
} from 'firebase-admin/firestore';

import { formatKey } from '../../../src/domain/sync/protocol';
import { assertAccountActive } from '../common/deletedAccounts';
import type { AccountTransaction, RecordDocument, SyncStorage } from './SyncStorage';

// The version is stored as JSON text, because Firestore refuses some valid JSON, such as nested
// arrays, that a newer app version may send.
function toFields({ record: { revision, ...version }, ...fields }: RecordDocument) {
  return { ...fields, revision, versionJson: JSON.stringify(version) };
}

function toDocument(snapshot: DocumentSnapshot): RecordDocument {
  const { revision, versionJson, ...fields } = snapshot.data() as ReturnType<typeof toFields>;
  return { ...fields, record: { ...JSON.parse(versionJson), revision } };
}

function createAccountTransaction(
  firestore: Firestore,
  transaction: Transaction,
  uid: string,
): AccountTransaction {
  const user = firestore.collection('users').doc(uid);
  const records = user.collection('records');
  const media = user.collection('media');

  const listDocuments = async (query: Query) => (await transaction.get(query)).docs.map(toDocument);

  async function getExisting(references: DocumentReference[], fieldMask?: string[]) {
    if (references.length === 0) return [];
    const snapshots = await transaction.getAll(...references, { fieldMask });
    return snapshots.filter((snapshot) => snapshot.exists);
  }

  return {
    async getCounters() {
      const fields = (await transaction.get(user)).data();
      const { revision = 0, purgeRevision = 0, photoCount = 0 } = fields ?? {};
      return { revision, purgeRevision, photoCount };
    },
    getDocuments: async (keys) =>
      (await getExisting(keys.map((key) => records.doc(key)))).map(toDocument),
    listChangedDocuments: (afterRevision, limit) =>
      listDocuments(records.where('revision', '>', afterRevision).orderBy('revision').limit(limit)),
    listEventChildren: (eventId) => listDocuments(records.where('eventId', '==', eventId)),
    listDueDocuments: (nowMs, limit) =>
      listDocuments(records.where('purgeAtMs', '<=', nowMs).limit(limit)),
    listPhotoReferences: (path) =>
      listDocuments(records.where('photoPaths', 'array-contains', path)),
    async filterStoredPhotos(paths) {
      const references = paths.map((path) => media.doc(path));
      return (await getExisting(references, ['byteCount'])).map((snapshot) => snapshot.id);
    },
    getPhoto: async (path) => (await transaction.get(media.doc(path))).get('bytes') ?? null,
    hasSubscribed: async () =>
      (await transaction.get(firestore.collection('entitlements').doc(uid))).exists,

    write({ counters, putDocuments = [], removeKeys = [], putPhoto, removePhotoPaths = [] }) {
      transaction.set(user, counters, { merge: true });
      for (const document of putDocuments) {
        transaction.set(records.doc(formatKey(document.record)), toFields(document));
      }
      for (const key of removeKeys) transaction.delete(records.doc(key));
      for (const path of removePhotoPaths) transaction.delete(media.doc(path));
      if (putPhoto) {
        const { path, bytes } = putPhoto;
        transaction.set(media.doc(path), { bytes, byteCount: bytes.length });
      }
    },
  };
}

export function createFirestoreStorage(firestore: Firestore): SyncStorage {
  return {
    read: (uid, task) =>
      firestore.runTransaction(
        (transaction) => task(createAccountTransaction(firestore, transaction, uid)),
        { readOnly: true },
      ),

    update: (uid, task) =>
      firestore.runTransaction(async (transaction) => {
        await assertAccountActive(firestore, uid, transaction);
        return task(createAccountTransaction(firestore, transaction, uid));
      }),

    async listUidsWithDueDocuments(nowMs) {
      const query = firestore.collectionGroup('records').where('purgeAtMs', '<=', nowMs);
      const { docs } = await query.select().get();
      return [...new Set(docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []))];
    },
  };
}
