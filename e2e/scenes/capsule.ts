import type { Page } from 'playwright-core';

import { renderThemeImage } from '../../functions/src/sharing/themeImage';
import { loadSampleEvents, navigate, press } from '../support/actions';
import { setSubscription } from '../support/premium';
import type { Scene } from '../support/Scene';

const MESSAGE =
  'The thesis is half written and the library closes at ten. If you are reading this, you made it.\n\nGo and thank everyone who made you soup.';

/** Theme artwork stands in for the user's photos. */
async function stubPhotoPicker(page: Page): Promise<void> {
  const images = await Promise.all(['dune', 'ocean'].map(renderThemeImage));
  await page.evaluate(
    (byteLists) => {
      yonday.services.photoPicker.pickPhotos = async () =>
        byteLists.map((bytes) => ({ bytes: Uint8Array.from(bytes), averageColor: '#808080' }));
    },
    images.map((image) => [...image]),
  );
}

async function setClockToUnlockTime(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const { unlockAt } of yonday.stores.records.getState().active.capsule.values()) {
      yonday.services.device.setNow(unlockAt);
    }
  });
}

export const scenes: Scene[] = [
  {
    name: 'capsule',
    async run(page, capture) {
      await loadSampleEvents(page);
      await stubPhotoPicker(page);
      await navigate(page, 'Capsule', { eventId: 'sample-graduation' });
      await capture('capsule-intro');
      await setSubscription(page, 'active');
      await press(page, 'Write a capsule');
      await press(page, 'Seal');
      await capture('capsule-write-error');
      await page.getByRole('textbox').fill(MESSAGE);
      await press(page, 'Add photos');
      await capture('capsule-write');
      await press(page, 'Seal');
      await capture('capsule-confirm');
      await press(page, 'Seal it');
      await press(page, 'Open');
      await capture('capsule-sealed');
      await press(page, 'Capsule options');
      await capture('capsule-menu');
      await press(page, 'Close');
      await setClockToUnlockTime(page);
      await capture('capsule-ready');
      await press(page, 'Open');
      await page.evaluate(async () => {
        await yonday.stores.achievements.getState().checkProgress();
        yonday.stores.achievements.setState({ celebrationQueue: [] });
      });
      await capture('capsule-opened');
    },
  },
];
