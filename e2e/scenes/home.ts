import { loadSampleEvents, press, scrollToEnd } from '../support/actions';
import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  {
    name: 'home',
    async run(page, capture) {
      await capture('home-empty');
      await loadSampleEvents(page);
      await capture('home');
      await scrollToEnd(page);
      await capture('home-end');
      await press(page, 'Archived');
      await capture('home-archived');
      await press(page, 'Sort');
      await capture('home-sort');
      await press(page, 'My own order');
      await press(page, 'Search events');
      await page.getByRole('searchbox').fill('skiing');
      await capture('home-no-matches');
    },
  },
];
