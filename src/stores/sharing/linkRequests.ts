import { deepEqual } from 'fast-equals';

import { findPendingVersion, getLinkVersion } from '../../domain/sharing/linkChanges';
import {
  linkListSchema,
  sharedViewSchema,
  shareLinkSchema,
  slugSchema,
} from '../../domain/sharing/shareLink';
import { BackendError } from '../../services/backend/Backend';
import type { CoreStores } from '../Stores';
import { type StoredLink, storedLinks, toStoredLink } from './storedLinks';

function isNotFoundError(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'not-found';
}

/** Calls the link functions and stores their results. Run one request at a time. */
export function createLinkRequests({ services: { backend }, records }: CoreStores) {
  function updateLinks(getNextLinks: (links: StoredLink[]) => StoredLink[]) {
    return storedLinks.update(records, (links) => {
      const nextLinks = getNextLinks(links);
      return deepEqual(nextLinks, links) ? links : nextLinks;
    });
  }

  async function storeLink(response: unknown, ownerId: string) {
    const link = shareLinkSchema.parse(response);
    await updateLinks((links) => [
      toStoredLink(links, link, ownerId),
      ...links.filter(({ slug }) => slug !== link.slug),
    ]);
    return link;
  }

  const removeLink = (slug: string) =>
    updateLinks((links) => links.filter((link) => link.slug !== slug));

  async function pushChange(link: StoredLink) {
    const { slug, ownerId, isRevoking } = link;
    if (isRevoking) {
      await backend.call('revokeShareLink', { slug });
      await removeLink(slug);
      return;
    }
    const version = findPendingVersion(records.getState(), link);
    if (version)
      await storeLink(await backend.call('updateShareLink', { slug, ...version }), ownerId);
  }

  async function readSharedView(slug: string) {
    if (!slugSchema.safeParse(slug).success) return null;
    try {
      return sharedViewSchema.parse(await backend.call('getSharedEvent', { slug }));
    } catch (error) {
      if (isNotFoundError(error)) return null;
      throw error;
    }
  }

  return {
    updateLinks,
    readSharedView,

    async createLink(ownerId: string, eventId: string) {
      const event = records.getState().active.event.get(eventId);
      if (!event) throw new Error(`Event ${eventId} does not exist`);
      const version = getLinkVersion(records.getState(), event);
      return storeLink(await backend.call('createShareLink', { eventId, ...version }), ownerId);
    },

    async pullLinks(ownerId: string) {
      const response = linkListSchema.parse(await backend.call('listShareLinks', {}));
      await updateLinks((links) => [
        ...response.links.map((link) => toStoredLink(links, link, ownerId)),
        ...links.filter((link) => link.ownerId !== ownerId),
      ]);
    },

    /**
     * `userId` cannot send another account's queued revocations. They are removed once the link has
     * ended in some other way, such as the deletion of its account.
     */
    async removeEndedLinks(userId: string | undefined) {
      for (const { slug, ownerId, isRevoking } of storedLinks.read(records.getState())) {
        if (!isRevoking || ownerId === userId) continue;
        if ((await readSharedView(slug)) === null) await removeLink(slug);
      }
    },

    /** A link that fails does not delay the others. Rejects with the first failure. */
    async pushChanges(links: StoredLink[]) {
      const results = await Promise.allSettled(
        links.map(async (link) => {
          try {
            await pushChange(link);
          } catch (error) {
            if (!isNotFoundError(error)) throw error;
            await removeLink(link.slug);
          }
        }),
      );
      const failure = results.find((result) => result.status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
