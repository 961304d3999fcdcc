import { createHash } from 'node:crypto';

import escapeHtml from 'escape-html';

import type { Locale } from '../../../../src/i18n/locale';
import { renderSvg } from '../../../../src/theme/artwork';
import type { EventLook } from '../../../../src/theme/eventLook';
import type { ArtworkFrame } from '../../../../src/theme/EventTheme';
import { type FontId, renderStyles } from './pageStyles';

export interface Page {
  html: string;
  contentSecurityPolicy: string;
}

interface DocumentParts {
  locale: Locale;
  theme: EventLook['theme'];
  fontId: FontId;
  /** A WOFF2 file with the digits of the event's font. */
  numeralFont?: Buffer;
  title: string;
  /** Markup, in which all text has been escaped. */
  headHtml?: string;
  /** Markup, in which all text has been escaped. */
  bodyHtml: string;
  script?: string;
}

// The page shows the frame that suits the viewport. Each leaves room for the buttons.
const ARTWORK_FRAMES: ArtworkFrame[] = [
  { idPrefix: 'portrait', layout: 'hero', width: 390, height: 844, bottomInset: 130 },
  { idPrefix: 'landscape', layout: 'hero', width: 900, height: 520, bottomInset: 40 },
];

function renderArtwork(theme: EventLook['theme'], frame: ArtworkFrame): string {
  const motionFrame = { ...frame, idPrefix: `${frame.idPrefix}Motion` };
  const motionLayer = theme.renderMotionLayer
    ? `<div class="motion">${renderSvg({ renderArtwork: theme.renderMotionLayer }, motionFrame)}</div>`
    : '';
  return `<div class="${frame.idPrefix}">${renderSvg(theme, frame)}${motionLayer}</div>`;
}

function getHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

export function renderDocument(parts: DocumentParts): Page {
  const { locale, theme, fontId, title, headHtml = '', bodyHtml, script } = parts;
  const styles = renderStyles(theme, fontId, parts.numeralFont);
  const artwork = ARTWORK_FRAMES.map((frame) => renderArtwork(theme, frame));
  const icon = renderSvg(theme, { idPrefix: 'icon', layout: 'tile', width: 64, height: 64 });

  return {
    contentSecurityPolicy: [
      "default-src 'none'",
      `style-src ${getHashSource(styles)}`,
      `script-src ${script ? getHashSource(script) : "'none'"}`,
      'img-src data:',
      'font-src data:',
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ].join('; '),
    html: `<!doctype html>
<html lang="${locale.language}" dir="${locale.isRightToLeft ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1,viewport-fit=cover">
<meta name="robots" content="noindex">
<meta name="theme-color" content="${theme.colors[0]}">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="data:image/svg+xml,${encodeURIComponent(icon)}">
${headHtml}
<style>${styles}</style>
</head>
<body>
<div class="artwork" aria-hidden="true">${artwork.join('')}</div>
${bodyHtml}
${script ? `<script>${script}</script>` : ''}
</body>
</html>`,
  };
}
