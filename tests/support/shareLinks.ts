import { EMPTY_COLLECTION } from '../../src/domain/records/recordTables';
import { getLinkVersion } from '../../src/domain/sharing/linkChanges';
import { toPublicEvent } from '../../src/domain/sharing/publicEvent';
import { BackendError } from '../../src/services/backend/Backend';
import { TEST_NOW } from './testServices';
import { buildEvent } from './testStores';

/** The `content` and `editedAt` of an event with `fields`. */
export function buildLinkVersion(fields = {}) {
  const event = { id: 'trip', updatedAt: '2026-01-01T00:00:00.000Z', ...buildEvent(fields) };
  return getLinkVersion(EMPTY_COLLECTION, event);
}

/** Adds in-memory link functions to the fake backend, and returns their links by slug. */
export function serveLinks({ backend }) {
  const links = new Map();
  let createdCount = 0;

  function getLink(slug) {
    if (!links.has(slug)) throw new BackendError('not-found', `Link ${slug} does not exist`);
    return links.get(slug);
  }

  function storeLink(link) {
    links.set(link.slug, link);
    return link;
  }

  Object.assign(backend.handlers, {
    createShareLink(request) {
      const slug = `k7Qm2xPa9${createdCount++}`;
      const url = `https://yonday.example/s/${slug}`;
      return storeLink({
        ...request,
        slug,
        url,
        watermark: true,
        createdAt: TEST_NOW,
        viewCount: 0,
      });
    },
    updateShareLink: (request) => storeLink({ ...getLink(request.slug), ...request }),
    revokeShareLink: ({ slug }) => void links.delete(slug),
    listShareLinks: () => ({ links: [...links.values()] }),
    getSharedEvent({ slug }) {
      const { content, watermark } = getLink(slug);
      return { event: toPublicEvent(content, Date.parse(TEST_NOW)), watermark };
    },
  });
  return links;
}
