import { error as logError } from 'firebase-functions/logger';

import { toPublicEvent } from '../../../src/domain/sharing/publicEvent';
import { type SharedView, slugSchema } from '../../../src/domain/sharing/shareLink';
import { getDisplayedTheme } from '../../../src/theme/eventLook';
import { hasPremium } from '../billing/entitlements';
import type { FunctionDependencies } from '../common/dependencies';
import { getLinkReference, incrementViewCount } from './linkDocuments';

/** The operations of anyone who has a link. */
export function createPublicLinks(dependencies: FunctionDependencies) {
  const { firestore, clock } = dependencies;

  return {
    /** Resolves to null if `slug` is malformed, unknown or revoked. */
    async readView(slug: string): Promise<SharedView | null> {
      if (!slugSchema.safeParse(slug).success) return null;
      const link = (await getLinkReference(firestore, slug).get()).data();
      if (!link || link.revoked) return null;

      const isPremium = await hasPremium(dependencies, link.ownerId);
      const { theme } = link.content;
      const content = {
        ...link.content,
        theme: { ...theme, id: getDisplayedTheme(theme.id, isPremium).id },
      };
      return {
        event: toPublicEvent(content, clock.getNowMs()),
        watermark: link.watermark && !isPremium,
      };
    },

    /** Never rejects: a lost count must not fail the view. */
    countView: (slug: string): Promise<void> =>
      incrementViewCount(firestore, slug).catch((error) => logError('countView failed', error)),
  };
}
