import { z } from 'zod';

import { type ShareLink, shareLinkSchema } from '../../domain/sharing/shareLink';
import { defineDeviceValue } from '../deviceValue';
import type { RecordData } from '../recordStore';

const storedLinkSchema = shareLinkSchema.extend({
  ownerId: z.string(),
  /** The revocation is queued. The link works until the server receives it. */
  isRevoking: z.boolean(),
});

export type StoredLink = z.infer<typeof storedLinkSchema>;

/** The server's links as last seen, for use offline. */
export const storedLinks = defineDeviceValue<StoredLink[]>(
  'shareLinks',
  z.array(storedLinkSchema),
  [],
);

export function listOwnLinks(data: Pick<RecordData, 'deviceValues'>, ownerId?: string) {
  return storedLinks.read(data).filter((link) => link.ownerId === ownerId);
}

/** Adds `ownerId` to a link from the server, and keeps its queued revocation. */
export function toStoredLink(links: StoredLink[], link: ShareLink, ownerId: string): StoredLink {
  const isRevoking = links.some((stored) => stored.slug === link.slug && stored.isRevoking);
  return { ...link, ownerId, isRevoking };
}
