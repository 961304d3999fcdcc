import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import express, { type NextFunction, type Request, type Response } from 'express';

import type { SharedView } from '../../../src/domain/sharing/shareLink';
import { getAssociationFile } from './associationFiles';
import { renderCalendarFile } from './calendarFile';
import { getViewerLocale } from './page/getViewerLocale';
import type { Page } from './page/renderDocument';
import { renderEventPage } from './page/renderEventPage';
import { renderNoticePage } from './page/renderNoticePage';
import type { ShareConfig } from './shareConfig';
import { renderThemeImage } from './themeImage';

interface ShareSiteDependencies {
  /** Resolves to null if `slug` is malformed, unknown or revoked. */
  readView(slug: string): Promise<SharedView | null>;
  countView(slug: string): Promise<void>;
  /** The longest wait for `readView`, and for `countView`. */
  timeoutMs: number;
  getNowMs(): number;
  getConfig(): ShareConfig;
  readAsset(path: string): Buffer;
  logError(error: unknown): void;
}

const compress = promisify(gzip);

/** Cloud Functions does not compress responses itself. */
async function sendPage(request: Request, response: Response, status: number, page: Page) {
  response.status(status).type('html').vary('Accept-Language').vary('Accept-Encoding');
  response.set('Content-Security-Policy', page.contentSecurityPolicy);
  if (request.acceptsEncodings('gzip')) {
    response.set('Content-Encoding', 'gzip').send(await compress(page.html));
  } else {
    response.send(page.html);
  }
}

function sendNotice(request: Request, response: Response, notice: 'revoked' | 'failed') {
  const { locale } = getViewerLocale(request.acceptsLanguages());
  const status = notice === 'revoked' ? 404 : 503;
  return sendPage(request, response, status, renderNoticePage(locale, notice));
}

export function createShareSite(dependencies: ShareSiteDependencies) {
  const { countView, timeoutMs, getNowMs, getConfig, readAsset, logError } = dependencies;
  const waitForTimeout = () => sleep(timeoutMs, undefined, { ref: false });

  function readView(slug: string) {
    const timeout = waitForTimeout().then(() => {
      throw new Error(`readView exceeded timeoutMs ${timeoutMs}`);
    });
    return Promise.race([dependencies.readView(slug), timeout]);
  }

  const site = express().disable('x-powered-by').disable('etag').enable('strict routing');

  site.use((_request, response, next) => {
    response.set({
      'Cache-Control': 'no-store',
      'X-Robots-Tag': 'noindex',
      'X-Content-Type-Options': 'nosniff',
      'Referrer-Policy': 'no-referrer',
    });
    next();
  });

  site.get('/s/:slug', async (request, response, next) => {
    const { slug } = request.params;
    const view = await readView(slug);
    if (!view) return next();

    if (request.method === 'GET') await Promise.race([countView(slug), waitForTimeout()]);
    const page = renderEventPage({
      ...getViewerLocale(request.acceptsLanguages()),
      slug,
      view,
      nowMs: getNowMs(),
      config: getConfig(),
      readAsset,
    });
    await sendPage(request, response, 200, page);
  });

  site.get('/s/:slug/', (request, response) =>
    response.redirect(`../${encodeURIComponent(request.params.slug)}`),
  );

  // Outside /s/, so that Universal Links and App Links do not open the file in the app.
  site.get('/calendar/:slug.ics', async (request, response, next) => {
    const { slug } = request.params;
    const view = await readView(slug);
    if (!view) return next();

    response.attachment('event.ics').send(renderCalendarFile(slug, view.event, getNowMs()));
  });

  site.get('/themes/:name.png', async (request, response) => {
    const image = await renderThemeImage(request.params.name);
    response.type('png').set('Cache-Control', 'public, max-age=86400').send(image);
  });

  site.get('/.well-known/:name', (request, response) => {
    const file = getAssociationFile(request.params.name, getConfig());
    if (file) response.json(file);
    else response.sendStatus(404);
  });

  site.use((request, response) => sendNotice(request, response, 'revoked'));

  site.use((error: unknown, request: Request, response: Response, _next: NextFunction) => {
    // The router throws a URIError for a path with malformed percent-encoding.
    if (error instanceof URIError) return sendNotice(request, response, 'revoked');
    logError(error);
    return sendNotice(request, response, 'failed');
  });

  return site;
}
