import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { HttpsError, onRequest } from 'firebase-functions/https';
import { error as logError } from 'firebase-functions/logger';
import { z } from 'zod';

import {
  createLinkRequestSchema,
  slugRequestSchema,
  updateLinkRequestSchema,
} from '../../../src/domain/sharing/shareLink';
import { createPublicCallable, createSignedInCallable } from '../common/callable';
import type { FunctionDependencies } from '../common/dependencies';
import { createOwnerLinks } from './ownerLinks';
import { createPublicLinks } from './publicLinks';
import { readShareConfig } from './shareConfig';
import { createShareSite } from './shareSite';

/** Two waits fit in the function's own 60 s, after which the platform would send its error page. */
const SITE_TIMEOUT_MS = 25_000;

export function createSharingFunctions(dependencies: FunctionDependencies) {
  const ownerLinks = createOwnerLinks(dependencies, readShareConfig);
  const publicLinks = createPublicLinks(dependencies);

  return {
    createShareLink: createSignedInCallable(
      dependencies,
      createLinkRequestSchema,
      (data, { uid }) => ownerLinks.createLink(uid, data),
    ),
    updateShareLink: createSignedInCallable(
      dependencies,
      updateLinkRequestSchema,
      (data, { uid }) => ownerLinks.updateLink(uid, data.slug, data),
    ),
    revokeShareLink: createSignedInCallable(dependencies, slugRequestSchema, ({ slug }, { uid }) =>
      ownerLinks.revokeLink(uid, slug),
    ),
    listShareLinks: createSignedInCallable(dependencies, z.object({}), (_data, { uid }) =>
      ownerLinks.listLinks(uid),
    ),
    getSharedEvent: createPublicCallable(dependencies, slugRequestSchema, async ({ slug }) => {
      const view = await publicLinks.readView(slug);
      if (!view) throw new HttpsError('not-found', `Link ${slug} is unknown or revoked`);
      await publicLinks.countView(slug);
      return view;
    }),
    share: onRequest(
      createShareSite({
        ...publicLinks,
        timeoutMs: SITE_TIMEOUT_MS,
        getNowMs: () => dependencies.clock.getNowMs(),
        getConfig: readShareConfig,
        // The build writes these files beside the bundle.
        readAsset: (path) => readFileSync(join(__dirname, path)),
        logError,
      }),
    ),
  };
}
