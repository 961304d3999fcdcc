import fc from 'fast-check';

import { buildEvent } from '../../tests/support/testStores';
import { listEvents } from './eventList';
import { planMove } from './manualOrder';

const NOW_MS = Date.parse('2027-01-10T14:00:00Z');

function createTables(eventsById) {
  const entries = Object.entries(eventsById).map(([id, fields]) => [
    id,
    { id, ...buildEvent(fields) },
  ]);
  return { event: new Map(entries), eventOrder: new Map(), reset: new Map() };
}

function listIds(tables, query, nowMs = NOW_MS) {
  return listEvents(
    tables,
    { filter: 'all', searchText: '', sortOrder: 'date', ...query },
    nowMs,
    'Europe/Berlin',
  ).eventIds;
}

const TABLES = createTables({
  lastYear: { targetAt: '2026-01-01T00:00:00Z', title: 'Café Müller' },
  yesterday: { targetAt: '2027-01-09T00:00:00Z', notes: 'İstanbul' },
  birthday: { targetAt: '1961-02-01T00:00:00Z', repeat: 'yearly' },
  today: { targetAt: '2027-01-09T23:00:00Z', allDay: true },
  archived: { archived: true },
});

test.each([
  ['all', ['today', 'birthday', 'yesterday', 'lastYear']],
  ['upcoming', ['today', 'birthday']],
  ['past', ['yesterday', 'lastYear']],
  ['archived', ['archived']],
])('the filter %s lists %j', (filter, expected) => {
  expect(listIds(TABLES, { filter })).toEqual(expected);
});

test.each([
  ['MULLER cafe', ['lastYear']],
  ['istanbul', ['yesterday']],
  ['.*', []],
])('a search for %j finds %j', (searchText, expected) => {
  expect(listIds(TABLES, { searchText })).toEqual(expected);
});

test('an event is upcoming again after the clock is set back', () => {
  listIds(TABLES, {});

  expect(listIds(TABLES, { filter: 'past' }, Date.parse('2026-06-01'))).toEqual(['lastYear']);
});

test('all-day events on 600 consecutive dates need fewer than 200 Intl calls', () => {
  const events = Array.from({ length: 600 }, (_, index) => ({
    allDay: true,
    targetAt: new Date(Date.UTC(2040, 0, 1 + index)).toISOString(),
  }));
  const tables = createTables({ ...events });
  const formatToParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');

  listIds(tables, {});

  expect(formatToParts.mock.calls.length).toBeLessThan(200);
  formatToParts.mockRestore();
});

test('a move puts the event at the index of its target, whatever the gaps', () => {
  const sortIndexes = fc.array(fc.integer({ min: 0, max: 6 }), { minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(sortIndexes, fc.nat(), fc.nat(), (indexes, from, to) => {
      const tables = createTables(
        Object.fromEntries(indexes.map((sortIndex, index) => [`e${index}`, { sortIndex }])),
      );
      const expected = listIds(tables, { sortOrder: 'manual' });
      const move = {
        eventId: expected[from % indexes.length],
        targetEventId: expected[to % indexes.length],
      };
      expected.splice(to % indexes.length, 0, ...expected.splice(from % indexes.length, 1));

      for (const { id, content } of planMove(tables, move)) tables.eventOrder.set(id, content);

      expect(listIds(tables, { sortOrder: 'manual' })).toEqual(expected);
    }),
    { seed: 20270110, numRuns: 300 },
  );
});
