import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import {
  type LinkVersion,
  MAX_ACTIVE_LINK_COUNT,
  MAX_LINK_CREATIONS_PER_HOUR,
  type ShareLink,
} from '../../../src/domain/sharing/shareLink';
import { HOUR_MS, MINUTE_MS } from '../../../src/domain/time/localTime';
import { hasPremium } from '../billing/entitlements';
import { assertAccountActive } from '../common/deletedAccounts';
import type { FunctionDependencies } from '../common/dependencies';
import { enforceRateLimit } from '../common/rateLimit';
import {
  type ActiveLinkDocument,
  createSlug,
  getLinkReference,
  queryActiveLinks,
  readViewCount,
} from './linkDocuments';
import { getLinkUrl, type ShareConfig } from './shareConfig';

const CREATION_RATE_LIMIT = {
  name: 'createShareLink',
  maxCount: MAX_LINK_CREATIONS_PER_HOUR,
  windowMs: HOUR_MS,
};

/** A device whose clock runs ahead must not block later edits from other devices. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

/** The operations of a link's owner. Each `uid` comes from a verified ID token. */
export function createOwnerLinks(dependencies: FunctionDependencies, getConfig: () => ShareConfig) {
  const { firestore, clock } = dependencies;

  function clampVersion({ content, editedAt }: LinkVersion): LinkVersion {
    const editedMs = Math.min(Date.parse(editedAt), clock.getNowMs() + MAX_CLOCK_SKEW_MS);
    return { content, editedAt: new Date(editedMs).toISOString() };
  }

  function applyVersion(link: ActiveLinkDocument, version: LinkVersion): ActiveLinkDocument {
    const clamped = clampVersion(version);
    return Date.parse(clamped.editedAt) < Date.parse(link.editedAt)
      ? link
      : { ...link, ...clamped };
  }

  async function toShareLink(slug: string, link: ActiveLinkDocument): Promise<ShareLink> {
    const { ownerId: _ownerId, revoked: _revoked, ...fields } = link;
    const viewCount = await readViewCount(firestore, slug);
    return { ...fields, slug, url: getLinkUrl(getConfig(), slug), viewCount };
  }

  async function readOwnLink(transaction: Transaction, uid: string, slug: string) {
    await assertAccountActive(firestore, uid, transaction);
    const link = (await transaction.get(getLinkReference(firestore, slug))).data();
    if (!link) throw new HttpsError('not-found', `Link ${slug} does not exist`);
    if (link.ownerId !== uid) {
      throw new HttpsError('permission-denied', `Link ${slug} belongs to another account`);
    }
    return link;
  }

  return {
    /** An event has one active link, so a repeated request returns the same one. */
    async createLink(uid: string, request: LinkVersion & { eventId: string }): Promise<ShareLink> {
      await enforceRateLimit(dependencies, CREATION_RATE_LIMIT, uid);
      const watermark = !(await hasPremium(dependencies, uid));

      const created = await firestore.runTransaction(async (transaction) => {
        await assertAccountActive(firestore, uid, transaction);
        const { docs } = await transaction.get(queryActiveLinks(firestore, uid));
        const existing = docs.find((document) => document.data().eventId === request.eventId);
        if (existing) {
          const updated = applyVersion(existing.data(), request);
          const link = { ...updated, watermark: updated.watermark && watermark };
          transaction.set(existing.ref, link);
          return { slug: existing.id, link };
        }
        if (docs.length >= MAX_ACTIVE_LINK_COUNT) {
          const message = `An account can have at most ${MAX_ACTIVE_LINK_COUNT} active links`;
          throw new HttpsError('failed-precondition', message);
        }

        const slug = createSlug();
        const link: ActiveLinkDocument = {
          ...clampVersion(request),
          ownerId: uid,
          eventId: request.eventId,
          watermark,
          revoked: false,
          createdAt: new Date(clock.getNowMs()).toISOString(),
        };
        transaction.create(getLinkReference(firestore, slug), link);
        return { slug, link };
      });
      return toShareLink(created.slug, created.link);
    },

    /** Resolves to the stored link, which is unchanged if it holds a later version. */
    async updateLink(uid: string, slug: string, version: LinkVersion): Promise<ShareLink> {
      const updated = await firestore.runTransaction(async (transaction) => {
        const stored = await readOwnLink(transaction, uid, slug);
        if (stored.revoked) throw new HttpsError('not-found', `Link ${slug} has been revoked`);
        const link = applyVersion(stored, version);
        transaction.set(getLinkReference(firestore, slug), link);
        return link;
      });
      return toShareLink(slug, updated);
    },

    revokeLink: (uid: string, slug: string): Promise<void> =>
      firestore.runTransaction(async (transaction) => {
        const { ownerId, createdAt } = await readOwnLink(transaction, uid, slug);
        transaction.set(getLinkReference(firestore, slug), { ownerId, createdAt, revoked: true });
      }),

    async listLinks(uid: string): Promise<{ links: ShareLink[] }> {
      const { docs } = await queryActiveLinks(firestore, uid).get();
      const links = await Promise.all(docs.map((link) => toShareLink(link.id, link.data())));
      return {
        links: links.sort((first, second) => second.createdAt.localeCompare(first.createdAt)),
      };
    },
  };
}
