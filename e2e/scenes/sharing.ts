import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import { setSubscription } from '../support/premium';
import type { Scene } from '../support/Scene';
import { createLink } from '../support/sharing';
import { setOnline, signUp } from '../support/sync';

export const scenes: Scene[] = [
  {
    name: 'share-image',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'Share', { eventId: 'sample-trip' });
      await capture('share-signed-out');
      await setSubscription(page, 'active');
      await press(page, 'Story');
      await capture('share-story-premium');
      await navigate(page, 'SharedLinks');
      await capture('share-links-empty');
    },
  },
  {
    name: 'share-link',
    needsEmulators: true,
    options: { now: null },
    async run(page, capture) {
      await signUp(page);
      await loadSampleEvents(page);
      await createLink(page, 'sample-birthday');
      await navigate(page, 'Share', { eventId: 'sample-trip' });
      await capture('share-no-link');
      await createLink(page, 'sample-trip');
      await scrollToEnd(page);
      await capture('share-link');
      await setOnline(page, false);
      await press(page, 'Stop sharing this link');
      await capture('share-revoke');
      await press(page, 'Stop sharing');
      await capture('share-revoke-pending');
      await navigate(page, 'SharedLinks');
      await capture('share-links');
    },
  },
  {
    name: 'share-viewer',
    needsEmulators: true,
    options: { now: null },
    async run(page, capture) {
      await signUp(page);
      await loadSampleEvents(page);
      const { slug } = await createLink(page, 'sample-trip');
      await page.evaluate(() =>
        yonday.stores.account.getState().signOut({ shouldKeepEvents: false }),
      );
      await setOnline(page, false);
      await navigate(page, 'SharedEvent', { slug });
      await capture('share-viewer-offline');
      await setOnline(page, true);
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('share-viewer');
      await navigate(page, 'SharedEvent', { slug: 'AAAAAAAAAA' });
      await page.getByRole('progressbar').waitFor({ state: 'hidden' });
      await capture('share-viewer-revoked');
    },
  },
  {
    name: 'share-page',
    needsEmulators: true,
    options: { now: null },
    async run(page, capture) {
      await signUp(page);
      await loadSampleEvents(page);
      const { url, slug } = await createLink(page, 'sample-trip');
      await page.goto(url.replace(slug, 'AAAAAAAAAA'));
      await capture('share-page-revoked');
      await page.goto(url);
      await capture('share-page');
      await page.setViewportSize({ width: 1280, height: 800 });
      await capture('share-page-desktop');
    },
  },
  {
    name: 'share-page-arabic',
    needsEmulators: true,
    options: { now: null, locale: 'ar-EG' },
    async run(page, capture) {
      await signUp(page);
      await loadSampleEvents(page);
      const { url, slug } = await createLink(page, 'sample-trip');
      await page.goto(url);
      await capture('share-page-arabic');
      await page.goto(url.replace(slug, 'AAAAAAAAAA'));
      await capture('share-page-arabic-revoked');
    },
  },
];
