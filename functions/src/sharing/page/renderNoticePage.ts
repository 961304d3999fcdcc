import escapeHtml from 'escape-html';

import type { Locale } from '../../../../src/i18n/locale';
import { LANDSCAPE_THEMES } from '../../../../src/theme/landscapeThemes';
import { renderIcon } from './icons';
import { type Page, renderDocument } from './renderDocument';

/** `revoked` also serves an unknown link, so that the two cannot be told apart. */
export function renderNoticePage(locale: Locale, notice: 'revoked' | 'failed'): Page {
  const title = locale.t(`sharing.viewer.${notice}Title`);
  return renderDocument({
    locale,
    theme: LANDSCAPE_THEMES.night,
    fontId: 'sans',
    title,
    bodyHtml: `<main>
<div class="notice-icon">${renderIcon(notice === 'revoked' ? 'brokenLink' : 'clock')}</div>
<h1>${escapeHtml(title)}</h1>
<p class="notice">${escapeHtml(locale.t(`sharing.viewer.${notice}Message`))}</p>
</main>`,
  });
}
