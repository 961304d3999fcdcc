import escapeHtml from 'escape-html';
import type { onRequest } from 'firebase-functions/https';
import { z } from 'zod';

import { type Publisher, publisherSchema } from '../../../src/domain/publisher';
import { getLegalText, type LegalDocument, type LegalText } from '../../../src/i18n/legalText';
import type { Locale } from '../../../src/i18n/locale';
import { type Palette, PALETTES } from '../../../src/theme/tokens';
import { getViewerLocale } from '../sharing/page/getViewerLocale';

const DOCUMENTS_BY_PATH = new Map<string, LegalDocument>([
  ['/privacy', 'privacyPolicy'],
  ['/terms', 'terms'],
]);

function renderColors({ background, text, textSecondary }: Palette): string {
  return `body{background:${background};color:${text}}small{color:${textSecondary}}`;
}

const STYLES = `
body{font:17px/1.6 system-ui,sans-serif;margin:0 auto;max-width:40rem;padding:2rem 1.25rem 4rem}
h1{font:400 2.25rem/1.2 Georgia,serif;margin:.5rem 0}
h2{font-size:1.125rem;margin:2rem 0 0}
p{margin:.5rem 0;white-space:pre-line}
${renderColors(PALETTES.light)}
@media (prefers-color-scheme:dark){${renderColors(PALETTES.dark)}}`;

/** Called for each request, because the environment is not set while the CLI lists functions. */
function readPublisher(): Publisher {
  const result = publisherSchema.safeParse({
    name: process.env.PUBLISHER_NAME,
    address: process.env.PUBLISHER_ADDRESS,
    email: process.env.PUBLISHER_EMAIL,
  });
  if (result.success) return result.data;
  throw new Error(
    `Invalid PUBLISHER_NAME, PUBLISHER_ADDRESS or PUBLISHER_EMAIL: ${z.prettifyError(result.error)}`,
  );
}

export function renderLegalPage(text: LegalText, { language, isRightToLeft }: Locale): string {
  const sections = text.sections.map(
    ({ heading, body }) => `<h2>${escapeHtml(heading)}</h2>\n<p>${escapeHtml(body)}</p>`,
  );
  return `<!doctype html>
<html lang="${language}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<title>${escapeHtml(text.title)} · Yonday</title>
<style>${STYLES}</style>
<main>
<h1>${escapeHtml(text.title)}</h1>
<p><small>${escapeHtml(text.revision)}</small></p>
<p>${escapeHtml(text.introduction)}</p>
${sections.join('\n')}
</main>
</html>`;
}

export const serveLegalPage: Parameters<typeof onRequest>[0] = (request, response) => {
  const document = DOCUMENTS_BY_PATH.get(request.path);
  if (!document) {
    response.sendStatus(404);
    return;
  }
  const { locale } = getViewerLocale(request.acceptsLanguages());
  const html = renderLegalPage(getLegalText(document, readPublisher(), locale), locale);
  response
    .set({
      'Cache-Control': 'public, max-age=3600',
      'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'",
      Vary: 'Accept-Language',
    })
    .send(html);
};
