import { formatKey, type Version } from '../../../src/domain/sync/protocol';
import type { DeviceEdit } from '../../../src/domain/sync/resolveConcurrentEdits';
import { formatEventKey, getEventId, getPurgeAtMs, listPhotoPaths } from './recordDocuments';
import type { AccountCounters, AccountTransaction, RecordDocument } from './SyncStorage';

const MAX_SEEN_MUTATION_COUNT = 100;

/** Buffers the writes of one push, because Firestore allows no read after a write. */
export class PushBatch {
  /** Null marks a key that is known to have no document. */
  private readonly documents = new Map<string, RecordDocument | null>();
  private readonly writtenKeys = new Set<string>();
  revision: number;

  constructor(
    readonly transaction: AccountTransaction,
    readonly counters: AccountCounters,
    readonly nowMs: number,
  ) {
    this.revision = counters.revision;
  }

  /** Reads the documents of `versions` and of their events in one request. */
  async load(versions: Version[]): Promise<void> {
    const eventIds = versions.flatMap((version) => getEventId(version) ?? []);
    const keys = new Set([...versions.map(formatKey), ...eventIds.map(formatEventKey)]);
    const unreadKeys = [...keys].filter((key) => !this.documents.has(key));
    for (const key of unreadKeys) this.documents.set(key, null);
    for (const document of await this.transaction.getDocuments(unreadKeys)) {
      this.documents.set(formatKey(document.record), document);
    }
  }

  findDocument(key: string): RecordDocument | null {
    return this.documents.get(key) ?? null;
  }

  /** Stores `version` under the next revision. */
  storeEdit({ version, deviceId }: DeviceEdit): void {
    const eventId = getEventId(version);
    const isOrphan = eventId !== null && !this.findDocument(formatEventKey(eventId));
    this.putDocument({
      record: { ...version, revision: ++this.revision },
      deviceId,
      seenMutationIds: this.findDocument(formatKey(version))?.seenMutationIds ?? [],
      eventId,
      photoPaths: listPhotoPaths(version),
      purgeAtMs: getPurgeAtMs(version, isOrphan, this.nowMs),
    });
  }

  markSeen(key: string, mutationIds: string[]): void {
    const document = this.findDocument(key);
    if (!document) throw new Error(`Cannot mark mutations of ${key}: it has no document`);
    const seenMutationIds = [...new Set([...document.seenMutationIds, ...mutationIds])];
    this.putDocument({
      ...document,
      seenMutationIds: seenMutationIds.slice(-MAX_SEEN_MUTATION_COUNT),
    });
  }

  /** Gives the event's records new revisions, so that every device downloads them again. */
  async republishChildren(eventId: string): Promise<void> {
    for (const stored of await this.transaction.listEventChildren(eventId)) {
      const key = formatKey(stored.record);
      const document = this.findDocument(key) ?? stored;
      this.putDocument({ ...document, record: { ...document.record, revision: ++this.revision } });
    }
  }

  listWrittenDocuments(): RecordDocument[] {
    return [...this.writtenKeys].flatMap((key) => this.findDocument(key) ?? []);
  }

  private putDocument(document: RecordDocument): void {
    const key = formatKey(document.record);
    this.documents.set(key, document);
    this.writtenKeys.add(key);
  }
}
