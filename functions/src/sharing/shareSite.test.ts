import { once } from 'node:events';

import escapeHtml from 'escape-html';
import ICAL from 'ical.js';
import { PNG } from 'pngjs';

import { isRightToLeft, LANGUAGES } from '../../../src/i18n/languages';
import { createTranslate } from '../../../src/i18n/translate';
import { LANDSCAPE_IDS } from '../../../src/theme/landscapeThemes';
import { PREMIUM_THEMES } from '../../../src/theme/premiumThemes';
import { registerCleanup } from '../../../tests/support/cleanup';
import { readShareConfig } from './shareConfig';
import { createShareSite } from './shareSite';

const SLUG = 'k7Qm2xPa9d';
const EVENT = {
  title: 'Trip',
  targetAt: '2027-01-22T17:00:00.000Z',
  theme: { id: 'dusk', fontId: 'sans', colors: [] },
  emoji: '✈️',
};

async function startSite({ event = {}, watermark = true, environment = {}, ...overrides } = {}) {
  const dependencies = {
    readView: async (slug) => (slug === SLUG ? { event: { ...EVENT, ...event }, watermark } : null),
    countView: jest.fn(),
    timeoutMs: 10_000,
    getNowMs: () => Date.parse('2027-01-10T14:00:00.000Z'),
    getConfig: () => readShareConfig({ SHARE_BASE_URL: 'https://yonday.example/', ...environment }),
    readAsset: (path) => Buffer.from(path),
    logError: jest.fn(),
    ...overrides,
  };
  const server = createShareSite(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());

  const request = (path, options) =>
    fetch(`http://127.0.0.1:${server.address().port}${path}`, options);
  const readText = async (path = `/s/${SLUG}`, options) => (await request(path, options)).text();
  return { ...dependencies, request, readText };
}

const stripTags = (html) => html.replace(/<[^>]+>/g, ' ').replace(/\s+/g, ' ');

describe('the page', () => {
  test('has the counter without JavaScript', async () => {
    const { readText } = await startSite();
    expect(stripTags(await readText())).toContain('12 days to go 03 hours 00 minutes 00 seconds');
  });

  test('says "Today" on the date of an all-day event', async () => {
    const { readText } = await startSite({ event: { targetAt: '2027-01-10' } });
    expect(await readText()).toContain('data-field="today">Today<');
  });

  test("formats the date for the viewer's region", async () => {
    const { readText } = await startSite({ event: { targetAt: '2027-03-14' } });
    const headers = { 'Accept-Language': 'xx, en-GB;q=0.8' };
    expect(await readText(undefined, { headers })).toContain('14 March 2027');
  });

  test.each(LANGUAGES)('has the language, direction and counter label for %s', async (language) => {
    const { readText } = await startSite();
    const html = await readText(undefined, { headers: { 'Accept-Language': language } });
    const label = createTranslate(language, String)('counter.countdown.days', { count: 12 });
    expect(html).toContain(`lang="${language}" dir="${isRightToLeft(language) ? 'rtl' : 'ltr'}"`);
    expect(html).toContain(`data-field="daysLabel">${escapeHtml(label)}<`);
  });

  test('ignores a malformed language tag', async () => {
    const { request } = await startSite();
    const response = await request(`/s/${SLUG}`, { headers: { 'Accept-Language': 'en-!!' } });
    expect(response.status).toBe(200);
  });

  test('has link-preview tags with an absolute image URL', async () => {
    const html = await (await startSite()).readText();
    expect(html).toContain('property="og:title" content="✈️ Trip"');
    expect(html).toContain('property="og:image" content="https://yonday.example/themes/dusk.png"');
  });

  test('keeps a title with markup as text', async () => {
    const { readText } = await startSite({ event: { title: '"></title><script>alert(1)' } });
    const html = await readText();
    expect(html).not.toContain('<script>alert');
    expect(html.match(/&quot;&gt;&lt;\/title&gt;&lt;script&gt;alert\(1\)/g)).toHaveLength(3);
  });

  test.each([true, false])('follows watermark: %s', async (watermark) => {
    const { readText } = await startSite({ watermark });
    expect((await readText()).includes('Made with Yonday')).toBe(watermark);
  });

  test('is neither cached nor indexed', async () => {
    const { headers } = await (await startSite()).request(`/s/${SLUG}`);
    expect(headers.get('cache-control')).toBe('no-store');
    expect(headers.get('x-robots-tag')).toBe('noindex');
  });

  test('allows only its own script and styles', async () => {
    const { headers } = await (await startSite()).request(`/s/${SLUG}`);
    expect(headers.get('content-security-policy')).toMatch(
      /^default-src 'none'; style-src 'sha256-[^']+'; script-src 'sha256-[^']+';/,
    );
  });

  test('links to a store once it is configured', async () => {
    const environment = { APP_STORE_URL: 'https://store.example/yonday' };
    const { readText } = await startSite({ environment });
    expect(await readText()).toContain('<a href="https://store.example/yonday">App Store</a>');
  });

  test('does not count a HEAD request as a view', async () => {
    const { request, countView } = await startSite();
    await request(`/s/${SLUG}`, { method: 'HEAD' });
    expect(countView).not.toHaveBeenCalled();
  });

  test('opens with a trailing slash', async () => {
    const { readText } = await startSite();
    expect(await readText(`/s/${SLUG}/`)).toContain('<h1 dir="auto">Trip</h1>');
  });

  test.each(['/s/AAAAAAAAAA', '/s/%E0', '/calendar/AAAAAAAAAA.ics'])(
    'says that %s is no longer shared',
    async (path) => {
      const response = await (await startSite()).request(path);
      expect([response.status, response.headers.get('cache-control')]).toEqual([404, 'no-store']);
      expect(await response.text()).toContain('This event is no longer shared');
    },
  );

  test('does not present a database failure as a revocation', async () => {
    const { request } = await startSite({ readView: () => Promise.reject(new Error('Timeout')) });
    const response = await request(`/s/${SLUG}`);
    expect(response.status).toBe(503);
    expect(await response.text()).not.toContain('no longer shared');
  });

  test('asks the viewer to try again if the read times out', async () => {
    const { readText } = await startSite({ readView: () => new Promise(() => {}), timeoutMs: 10 });
    expect(await readText()).toContain('Please try again in a moment.');
  });

  test('is served if the view count times out', async () => {
    const { request } = await startSite({ countView: () => new Promise(() => {}), timeoutMs: 10 });
    expect((await request(`/s/${SLUG}`)).status).toBe(200);
  });
});

describe('the calendar file', () => {
  async function readEntries(event) {
    const text = await (await startSite({ event })).readText(`/calendar/${SLUG}.ics`);
    return new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
  }

  test.each([
    ['2027-01-22T17:00:00.000Z', '2027-01-22T17:00:00Z'],
    ['2027-03-14', '2027-03-14'],
  ])('starts at %s', async (targetAt, expectedStart) => {
    const [entry] = await readEntries({ targetAt });
    expect(entry.getFirstPropertyValue('dtstart').toString()).toBe(expectedStart);
  });

  test('keeps a title with line breaks as text', async () => {
    const entries = await readEntries({ title: 'A;b\r\nEND:VEVENT\nBEGIN:VEVENT' });
    expect(entries.map((entry) => entry.getFirstPropertyValue('summary'))).toEqual([
      'A;b\nEND:VEVENT\nBEGIN:VEVENT',
    ]);
  });
});

describe('the theme image', () => {
  async function readImage(name) {
    const response = await (await startSite()).request(`/themes/${name}.png`);
    return PNG.sync.read(Buffer.from(await response.arrayBuffer()));
  }

  test.each([...LANDSCAPE_IDS, ...PREMIUM_THEMES.map(({ id }) => id)])(
    'of %s is an opaque 1200 by 630 PNG',
    async (themeId) => {
      const { width, height, data } = await readImage(themeId);
      expect([width, height, data[3]]).toEqual([1200, 630, 255]);
    },
  );

  test('has a custom colour', async () => {
    const { data } = await readImage('102030');
    expect([...data.subarray(0, 3)]).toEqual([0x10, 0x20, 0x30]);
  });
});

describe('the association files', () => {
  test('name the iOS app', async () => {
    const { request } = await startSite({ environment: { APPLE_TEAM_ID: 'TEAM123456' } });
    const file = await (await request('/.well-known/apple-app-site-association')).json();
    expect(file.applinks.details).toEqual([
      { appIDs: ['TEAM123456.com.yonday.app'], components: [{ '/': '/s/*' }] },
    ]);
  });

  test('name the Android certificates', async () => {
    const environment = { ANDROID_CERTIFICATE_FINGERPRINTS: 'AA:01, BB:02' };
    const { request } = await startSite({ environment });
    const [statement] = await (await request('/.well-known/assetlinks.json')).json();
    expect(statement.target.sha256_cert_fingerprints).toEqual(['AA:01', 'BB:02']);
  });

  test('are absent until they are configured', async () => {
    const { request } = await startSite();
    expect((await request('/.well-known/assetlinks.json')).status).toBe(404);
  });
});
