import { loadSampleEvents, navigate, press } from '../support/actions';
import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  {
    name: 'counters',
    async run(page, capture) {
      await loadSampleEvents(page);
      await page.evaluate(() =>
        yonday.stores.records.getState().save([
          {
            type: 'event',
            id: 'sample-trip',
            content: {
              title:
                'The long-awaited trip along the coast from Lisbon to Porto with the whole family',
            },
          },
          {
            type: 'event',
            id: 'sample-birthday',
            content: { targetAt: '1966-01-09T23:00:00.000Z' },
          },
          {
            type: 'event',
            id: 'sample-sailing',
            content: { mode: 'countup', colors: ['#FBE3C0'] },
          },
          { type: 'event', id: 'sample-habit', content: { mode: 'countdown' } },
          { type: 'event', id: 'sample-graduation', content: { archived: true } },
        ]),
      );
      await capture('counters');
      await navigate(page, 'EventDetail', { eventId: 'sample-trip' });
      await capture('counters-long-title');
      await navigate(page, 'EventDetail', { eventId: 'sample-birthday' });
      await capture('counters-today');
    },
  },
  {
    name: 'filters',
    async run(page, capture) {
      await loadSampleEvents(page);
      await page.evaluate(async () => {
        const { records, events } = yonday.stores;
        for (const { id } of records.getState().active.event.values())
          await events.setArchived(id, true);
      });
      await capture('filters-all-archived');
      await press(page, 'Upcoming');
      await capture('filters-no-upcoming');
      await press(page, 'Past');
      await capture('filters-no-past');
    },
  },
  {
    name: 'languages',
    async run(page, capture) {
      await navigate(page, 'Settings');
      await press(page, /^Language, /);
      await capture('languages');
    },
  },
  {
    name: 'recovery',
    async run(page, capture) {
      await page.evaluate(() => localStorage.removeItem('preview.keychain.databaseKey'));
      await page.reload();
      await page.getByLabel('Start again').waitFor();
      await capture('recovery');
      await press(page, 'Start again');
      await capture('recovery-start-again');
    },
  },
  {
    name: 'crash',
    async run(page, capture) {
      // Detail fails to render without its params.
      await navigate(page, 'EventDetail');
      await page.getByLabel('Try again').waitFor();
      await capture('crash');
    },
  },
];
