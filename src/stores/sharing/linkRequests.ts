import { deepEqual } from 'fast-equals';

import { findPendingVersion, getLinkVersion } from '../../domain/sharing/linkChanges';
import { linkListSchema, shareLinkSchema } from '../../domain/sharing/shareLink';
import { BackendError } from '../../services/backend/Backend';
import type { CoreStores } from '../Stores';
import { listOwnLinks, type StoredLink, storedLinks, toStoredLink } from './storedLinks';

export function isNotFoundError(error: unknown): boolean {
  return error instanceof BackendError && error.code === 'not-found';
}

/** Calls the link functions as `ownerId`, and stores their results. Run one request at a time. */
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

  return {
    updateLinks,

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

    /** A link that fails does not delay the others. Rejects with the first failure. */
    async pushChanges(ownerId: string) {
      const results = await Promise.allSettled(
        listOwnLinks(records.getState(), ownerId).map(async (link) => {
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
