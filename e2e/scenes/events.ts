import { loadSampleEvents, navigate, press, scrollToEnd } from '../support/actions';
import type { Scene } from '../support/Scene';

export const scenes: Scene[] = [
  {
    name: 'editor',
    async run(page, capture) {
      await navigate(page, 'EventEditor');
      await press(page, 'Save');
      await capture('editor-error');
      await page.getByRole('textbox').first().fill('Sailing weekend');
      await press(page, 'Emoji');
      await capture('editor-emoji');
      await press(page, '⛵');
      await press(page, 'Ocean');
      await capture('editor');
      await press(page, /^Date, /);
      await capture('editor-date');
      await press(page, /^Year, /);
      await capture('editor-year');
      await press(page, 'From today');
      await capture('editor-distance');
      await press(page, 'Done');
      await press(page, /^Time, /);
      await capture('editor-time');
      await press(page, 'Close');
      await press(page, /^Time zone, /);
      await capture('editor-time-zone');
      await press(page, 'Close');
      await press(page, 'Custom colour');
      await capture('editor-colour');
      await press(page, 'Done');
      await press(page, 'Show progress');
      await scrollToEnd(page);
      await capture('editor-end');
      await press(page, 'Cancel');
      await capture('editor-discard');
    },
  },
  {
    name: 'detail',
    async run(page, capture) {
      await loadSampleEvents(page);
      await navigate(page, 'EventDetail', { eventId: 'sample-trip' });
      await capture('detail');
      await press(page, 'Show progress as a ring');
      await capture('detail-ring');
      await press(page, 'Show progress as a grid');
      await capture('detail-grid');
      await press(page, /^Count in, /);
      await press(page, 'Working days');
      await capture('detail-units');
      await press(page, 'Done');
      await scrollToEnd(page);
      await capture('detail-end');
      await press(page, 'Delete event');
      await capture('detail-delete');
      await press(page, 'Delete');
      await capture('detail-deleted');
      await navigate(page, 'EventDetail', { eventId: 'sample-trip' });
      await capture('detail-missing');
      await page.evaluate(() =>
        yonday.stores.events.updateDisplay('sample-wedding', { unit: 'years' }),
      );
      await navigate(page, 'EventDetail', { eventId: 'sample-wedding' });
      await capture('detail-anniversary');
      await navigate(page, 'EventDetail', { eventId: 'sample-birthday' });
      await capture('detail-birthday');
    },
  },
  {
    name: 'resets',
    async run(page, capture) {
      await loadSampleEvents(page);
      await page.evaluate(async () => {
        const { addReset } = yonday.stores.events;
        await addReset({ eventId: 'sample-habit', resetAt: '2026-01-02T21:00:00.000Z', note: '' });
        await addReset({
          eventId: 'sample-habit',
          resetAt: '2026-09-19T20:30:00.000Z',
          note: 'A stressful week. Next time, go for a walk first.',
        });
      });
      await navigate(page, 'EventDetail', { eventId: 'sample-habit' });
      await capture('resets-detail');
      await press(page, 'Restart the count');
      await press(page, 'Earlier');
      await capture('resets-sheet');
      await press(page, 'Close');
      await press(page, 'History');
      await capture('resets-history');
    },
  },
];
