import escapeHtml from 'escape-html';

import { getSharedAppearance } from '../../../../src/domain/sharing/publicEvent';
import type { SharedView } from '../../../../src/domain/sharing/shareLink';
import type { Locale } from '../../../../src/i18n/locale';
import { getEventLook } from '../../../../src/theme/eventLook';
import { EVENT_FONT_IDS } from '../../../../src/theme/typography';
import { getLinkUrl, type ShareConfig } from '../shareConfig';
import { getThemeImageName, THEME_IMAGE_SIZE } from '../themeImage';
import { type CounterFields, createCounterView } from './counterView';
import { getCounterData } from './getCounterData';
import { renderIcon } from './icons';
import { type Page, renderDocument } from './renderDocument';

interface EventPageOptions {
  slug: string;
  view: SharedView;
  locale: Locale;
  localeTag: string;
  nowMs: number;
  config: ShareConfig;
  readAsset(path: string): Buffer;
}

function renderPreviewTags({ slug, view, config }: EventPageOptions, description: string): string {
  const { title, emoji, theme } = view.event;
  const properties = {
    'og:type': 'website',
    'og:site_name': 'Yonday',
    'og:title': `${emoji} ${title}`.trim(),
    'og:description': description,
    'og:url': getLinkUrl(config, slug),
    'og:image': `${config.baseUrl}/themes/${getThemeImageName(theme)}.png`,
    'og:image:width': THEME_IMAGE_SIZE.width,
    'og:image:height': THEME_IMAGE_SIZE.height,
  };
  return [
    ...Object.entries(properties).map(
      ([name, content]) => `<meta property="${name}" content="${escapeHtml(`${content}`)}">`,
    ),
    '<meta name="twitter:card" content="summary_large_image">',
  ].join('\n');
}

function renderField(fields: CounterFields, name: keyof CounterFields, className = ''): string {
  return `<span class="${className}" data-field="${name}">${escapeHtml(fields[name])}</span>`;
}

function renderTime(fields: CounterFields): string {
  const parts = (['hours', 'minutes', 'seconds'] as const).map(
    (unit) =>
      `<span>${renderField(fields, unit, 'number')} ${renderField(fields, `${unit}Label`)}</span>`,
  );
  return `<div class="time">${parts.join(' ')}</div>`;
}

function renderStoreLinks({ config, locale }: EventPageOptions): string {
  const links = config.storeLinks.map(
    ({ name, url }) => `<a href="${escapeHtml(url)}">${escapeHtml(name)}</a>`,
  );
  return links.length > 0
    ? `<p class="stores">${escapeHtml(locale.t('sharing.page.getApp'))} ${links.join(' ')}</p>`
    : '';
}

function renderFooter(options: EventPageOptions): string {
  const { slug, view, locale } = options;
  const watermark = `<p class="watermark">${escapeHtml(locale.t('sharing.watermarkText'))}</p>`;
  // The calendar's URL is relative, so that it works under any base URL.
  return `<footer>
<div class="actions">
<a class="button primary" href="yonday://s/${slug}">${escapeHtml(locale.t('sharing.page.openInApp'))}</a>
<a class="button" href="../calendar/${slug}.ics">${renderIcon('calendar')}${escapeHtml(locale.t('sharing.page.addToCalendar'))}</a>
</div>
${renderStoreLinks(options)}${view.watermark ? watermark : ''}
</footer>`;
}

/** The server counts in UTC. The script takes over in the viewer's time zone before first paint. */
export function renderEventPage(options: EventPageOptions): Page {
  const { view, locale, localeTag, nowMs, readAsset } = options;
  const { title, emoji, targetAt, theme } = view.event;
  const data = getCounterData(targetAt, locale, localeTag);
  const counter = createCounterView(data, 'UTC');
  const fontId = EVENT_FONT_IDS.find((id) => id === theme.fontId) ?? 'sans';
  const fields = counter.getFields(nowMs);

  return renderDocument({
    locale,
    // `theme` has already been checked against the owner's entitlement.
    theme: getEventLook(getSharedAppearance(theme), true).theme,
    fontId,
    numeralFont: readAsset(`fonts/${fontId}.woff2`),
    title: `${title} · Yonday`,
    script: readAsset('sharePage.js').toString(),
    // Chat apps keep a preview for days, so it has the date and not the counter.
    headHtml: renderPreviewTags(options, fields.date),
    bodyHtml: `<main>
<p class="emoji" aria-hidden="true">${escapeHtml(emoji)}</p>
<h1 dir="auto">${escapeHtml(title)}</h1>
<time class="date" datetime="${escapeHtml(targetAt)}" data-field="date">${escapeHtml(fields.date)}</time>
<div role="timer" data-counter="${escapeHtml(JSON.stringify(data))}">
${renderField(fields, 'today', 'number today')}
${renderField(fields, 'days', 'number days')} ${renderField(fields, 'daysLabel', 'days-label')}
${counter.allDay ? '' : renderTime(fields)}
</div>
</main>
${renderFooter(options)}`,
  });
}
