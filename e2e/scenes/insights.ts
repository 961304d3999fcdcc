import type { Page } from 'playwright-core';

import {
  type Category,
  completeEventDraft,
  type EventSchedule,
} from '../../src/domain/records/event';
import type { RecordEdit } from '../../src/domain/records/recordTypes';
import { loadSampleEvents, navigate, scrollToEnd } from '../support/actions';
import { PREVIEW_NOW } from '../support/browser';
import type { Scene } from '../support/Scene';

const RESET_DATES = ['2025-12-20', '2026-02-11', '2026-03-02', '2026-07-19'];

const YEAR_OF_EVENTS: [
  title: string,
  category: Category,
  date: string,
  repeat: EventSchedule['repeat'],
][] = [
  ['Payday', 'work', '2027-01-28', 'monthly'],
  ['Ski week', 'travel', '2027-02-06', 'none'],
  ['Valentine’s Day', 'holiday', '2027-02-14', 'yearly'],
  ['Grandad’s birthday', 'birthday', '1948-03-02', 'yearly'],
  ['Easter', 'holiday', '2027-03-28', 'none'],
  ['Half marathon', 'health', '2027-04-04', 'none'],
  ['Dad’s birthday', 'birthday', '1964-06-11', 'yearly'],
  ['Final exams', 'school', '2027-06-14', 'none'],
  ['Midsummer', 'holiday', '2027-06-24', 'yearly'],
  ['The twins’ birthday', 'birthday', '2019-06-29', 'yearly'],
  ['Christmas', 'holiday', '2027-12-25', 'yearly'],
];

async function addYearOfEvents(page: Page): Promise<void> {
  const edits = YEAR_OF_EVENTS.map(([title, category, date, repeat], index): RecordEdit => {
    const schedule = { targetAt: `${date}T00:00:00.000Z`, allDay: true, timeZone: 'UTC', repeat };
    const content = completeEventDraft({ title, category, ...schedule }, Date.parse(PREVIEW_NOW));
    return { type: 'event', id: `year-${index}`, content };
  });
  await page.evaluate((recordEdits) => yonday.stores.records.getState().save(recordEdits), edits);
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
      await addYearOfEvents(page);
      await loadSampleEvents(page);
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
