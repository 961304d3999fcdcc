import { formatKey } from '../../../src/domain/sync/protocol';
import { createTaskQueue } from '../../../src/domain/taskQueue';

const isDue = (nowMs) => (document) => document.purgeAtMs !== null && document.purgeAtMs <= nowMs;

function createTransaction(account) {
  const listDocuments = (predicate) => [...account.documents.values()].filter(predicate);
  return {
    getCounters: async () => account.counters,
    getDocuments: async (keys) => keys.flatMap((key) => account.documents.get(key) ?? []),
    listChangedDocuments: async (afterRevision, limit) =>
      listDocuments(({ record }) => record.revision > afterRevision)
        .sort((first, second) => first.record.revision - second.record.revision)
        .slice(0, limit),
    listEventChildren: async (eventId) => listDocuments((child) => child.eventId === eventId),
    listDueDocuments: async (nowMs, limit) => listDocuments(isDue(nowMs)).slice(0, limit),
    listPhotoReferences: async (path) =>
      listDocuments(({ photoPaths }) => photoPaths.includes(path)),
    filterStoredPhotos: async (paths) => paths.filter((path) => account.photos.has(path)),
    getPhoto: async (path) => account.photos.get(path) ?? null,
    hasSubscribed: async () => account.hasSubscribed,
    write({ counters, putDocuments = [], removeKeys = [], putPhoto, removePhotoPaths = [] }) {
      account.counters = counters;
      putDocuments.forEach((document) =>
        account.documents.set(formatKey(document.record), document),
      );
      removeKeys.forEach((key) => account.documents.delete(key));
      removePhotoPaths.forEach((path) => account.photos.delete(path));
      if (putPhoto) account.photos.set(putPhoto.path, putPhoto.bytes);
    },
  };
}

/** A SyncStorage in memory. Its transactions run one at a time. */
export function createMemoryStorage() {
  const accounts = new Map();
  const enqueue = createTaskQueue();

  function getAccount(uid) {
    const account = accounts.get(uid) ?? {
      counters: { revision: 0, purgeRevision: 0, photoCount: 0 },
      documents: new Map(),
      photos: new Map(),
      hasSubscribed: false,
    };
    accounts.set(uid, account);
    return account;
  }

  const runTransaction = (uid, task) => enqueue(() => task(createTransaction(getAccount(uid))));
  return {
    accounts,
    getAccount,
    read: runTransaction,
    update: runTransaction,
    listUidsWithDueDocuments: async (nowMs) =>
      [...accounts.keys()].filter((uid) =>
        [...getAccount(uid).documents.values()].some(isDue(nowMs)),
      ),
  };
}
