import { randomInt } from 'node:crypto';

import {
  AggregateField,
  type CollectionReference,
  type DocumentReference,
  FieldValue,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import { type ShareLink, SLUG_LENGTH } from '../../../src/domain/sharing/shareLink';

/** `shareLinks/{slug}` while the link is active. */
export interface ActiveLinkDocument extends Omit<ShareLink, 'slug' | 'url' | 'viewCount'> {
  ownerId: string;
  revoked: false;
}

/** A revoked link keeps nothing of its event. The document stays, so that the slug is not reused. */
type LinkDocument = ActiveLinkDocument | { ownerId: string; revoked: true; createdAt: string };

const SLUG_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** Concurrent writes to one Firestore document contend, so views are spread over this many. */
const VIEW_SHARD_COUNT = 16;

export function createSlug(): string {
  const pickCharacter = () => SLUG_ALPHABET[randomInt(SLUG_ALPHABET.length)];
  return Array.from({ length: SLUG_LENGTH }, pickCharacter).join('');
}

export function getLinkReference(firestore: Firestore, slug: string) {
  return firestore.collection('shareLinks').doc(slug) as DocumentReference<LinkDocument>;
}

export function queryActiveLinks(firestore: Firestore, ownerId: string) {
  const links = firestore.collection('shareLinks');
  return links
    .where('ownerId', '==', ownerId)
    .where('revoked', '==', false) as Query<ActiveLinkDocument>;
}

function getViewShards(firestore: Firestore, slug: string): CollectionReference {
  return getLinkReference(firestore, slug).collection('viewShards');
}

export async function incrementViewCount(firestore: Firestore, slug: string): Promise<void> {
  const shard = getViewShards(firestore, slug).doc(`${randomInt(VIEW_SHARD_COUNT)}`);
  await shard.set({ count: FieldValue.increment(1) }, { merge: true });
}

export async function readViewCount(firestore: Firestore, slug: string): Promise<number> {
  const query = getViewShards(firestore, slug).aggregate({ total: AggregateField.sum('count') });
  return (await query.get()).data().total;
}
