import type { Page } from 'playwright-core';

import { generateEvents } from '../../bench/generateEvents';
import { loadSampleEvents, navigate, scrollToEnd } from '../support/actions';
import { PREVIEW_NOW } from '../support/browser';
import type { Scene } from '../support/Scene';

const RESET_DATES = ['2025-12-20', '2026-02-11', '2026-03-02', '2026-07-19'];

async function addYearOfEvents(page: Page): Promise<void> {
  const events = generateEvents(60, Date.parse(PREVIEW_NOW))
    .filter(({ repeat, mode }) => repeat === 'yearly' && mode === 'auto')
    .map((event) => ({ ...event, title: event.title.replace(/ .*/, '') }));
  await page.evaluate(
    (contents) =>
      yonday.stores.records
        .getState()
        .save(contents.map(({ id, ...content }) => ({ type: 'event', id, content }))),
    events,
  );
}

export const scenes: Scene[] = [
  {
    name: 'insights-locked',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'Tabs', { screen: 'Insights' });
      await capture('insights-locked');
      await navigate(page, 'EventInsights', { eventId: 'sample-trip' });
      await capture('insights-event-locked');
    },
  },
  {
    name: 'insights',
    async run(page, capture) {
      await page.evaluate(async () => {
        yonday.services.billing.setStatus('active');
        await yonday.stores.entitlement.getState().refresh();
      });
      await navigate(page, 'Tabs', { screen: 'Insights' });
      await capture('insights-empty');
      await loadSampleEvents(page);
      await addYearOfEvents(page);
      await capture('insights');
      await scrollToEnd(page);
      await capture('insights-end');

      await navigate(page, 'EventInsights', { eventId: 'sample-birthday' });
      await capture('insights-event');
      await scrollToEnd(page);
      await capture('insights-event-end');
      await page.evaluate(async (dates) => {
        yonday.navigation.goBack();
        for (const date of dates) {
          await yonday.stores.events.addReset({
            eventId: 'sample-habit',
            resetAt: `${date}T07:00:00.000Z`,
            note: '',
          });
        }
      }, RESET_DATES);
      await navigate(page, 'EventInsights', { eventId: 'sample-habit' });
      await capture('insights-event-streaks');
    },
  },
];
