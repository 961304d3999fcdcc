import { TEST_NOW } from '../../../tests/support/testServices';
import { buildEvent } from '../../../tests/support/testStores';
import { toDate } from '../time/calendar';
import { runToCompletion } from '../timeSlicing';
import { createEventInsightsTask } from './eventInsights';
import { createOverviewTask } from './overview';

const CONTEXT = { nowMs: Date.parse(TEST_NOW), deviceTimeZone: 'Europe/Berlin', firstWeekday: 1 };
const HABIT = { targetAt: '2026-01-01T11:00:00.000Z', mode: 'countup' };

/** The resets belong to the first event. */
function buildTables(events, resetInstants = []) {
  return {
    event: new Map(
      events.map((fields, index) => [`${index}`, { ...buildEvent(fields), id: `${index}` }]),
    ),
    reset: new Map(resetInstants.map((resetAt) => [resetAt, { eventId: '0', resetAt }])),
  };
}

const getOverview = (tables, context) => runToCompletion(createOverviewTask(tables, context));

const getMonthCounts = (events) =>
  getOverview(buildTables(events), CONTEXT).months.map(({ count }) => count);

function getFirstEventInsights(events, resetInstants) {
  const tables = buildTables(events, resetInstants);
  return runToCompletion(
    createEventInsightsTask(tables, tables.event.get('0'), [1, 2, 3, 4, 5], CONTEXT),
  );
}

describe('overview', () => {
  test('each occurrence of a repeat counts in its month', () => {
    const everyFriday = { targetAt: '2020-01-03T12:00:00.000Z', repeat: 'weekly' };
    expect(getMonthCounts([everyFriday])).toEqual([5, 4, 4, 5, 4, 4, 5, 4, 4, 5, 4, 5]);
  });

  test("a timed event counts on the device's date", () => {
    const lateInNewYork = { targetAt: '2027-02-01T03:00:00.000Z', timeZone: 'America/New_York' };
    expect(getMonthCounts([lateInNewYork]).slice(0, 2)).toEqual([0, 1]);
  });

  test('archived events and dates outside the year do not count', () => {
    const events = [{ archived: true }, HABIT, { targetAt: '2028-01-01T11:00:00.000Z' }];
    expect(getMonthCounts(events)).toEqual(Array(12).fill(0));
  });

  test('the next 30 days run from today', () => {
    const events = ['01-09', '01-10', '02-08', '02-09'].map((date) => ({
      targetAt: `2027-${date}T20:00:00.000Z`,
    }));
    expect(getOverview(buildTables(events), CONTEXT).upcomingCount).toBe(2);
  });

  test.each([
    [1, '2027-01-04', 2],
    [7, '2027-01-10', 1],
  ])('with first weekday %i the weeks start on %s', (firstWeekday, date, tripWeekIndex) => {
    const { weeks } = getOverview(buildTables([{}]), { ...CONTEXT, firstWeekday });
    expect([toDate(weeks[0].weekMs), weeks.findIndex(({ count }) => count === 1)]).toEqual([
      date,
      tripWeekIndex,
    ]);
  });

  test('the longest count-up is the best streak between resets', () => {
    const { countUps } = getOverview(
      buildTables([HABIT, {}], ['2026-10-28T11:00:00.000Z']),
      CONTEXT,
    );
    expect(countUps.map(({ days }) => days)).toEqual([300]);
  });

  test('an unknown category counts as other', () => {
    const tables = buildTables([{ category: 'work' }, { category: 'pets' }, {}]);
    expect(getOverview(tables, CONTEXT).categories).toEqual([
      { category: 'other', count: 2 },
      { category: 'work', count: 1 },
    ]);
  });
});

describe('one event', () => {
  test('the distance is given in several units', () => {
    expect(getFirstEventInsights([{}]).totals).toEqual({
      days: 12,
      hours: 291,
      weekends: 1,
      workingDays: 10,
    });
  });

  test('streaks are listed oldest first, ending with the current one', () => {
    const resetInstants = ['2027-01-01T11:00:00.000Z', '2026-01-11T11:00:00.000Z'];
    expect(getFirstEventInsights([HABIT], resetInstants).streakDays).toEqual([10, 355, 9]);
  });

  test('milestones continue past the event', () => {
    const { milestones } = getFirstEventInsights([{}]);
    expect(milestones.map(({ direction, count }) => `${direction} ${count}`)).toEqual([
      'countdown 7',
      'countdown 1',
      'countup 7',
      'countup 30',
    ]);
  });

  test("a repeat's milestones stop at its next occurrence", () => {
    const { milestones } = getFirstEventInsights([{ repeat: 'yearly' }]);
    expect(milestones.map(({ count }) => count)).toEqual([7, 1]);
  });

  test('nearby events are the others within a week', () => {
    const others = ['01-14', '01-29', '01-15'].map((date) => ({
      targetAt: `2027-${date}T11:00:00.000Z`,
    }));
    const { nearbyEvents } = getFirstEventInsights([{}, ...others]);
    expect(nearbyEvents.map(({ dayMs }) => toDate(dayMs))).toEqual(['2027-01-15', '2027-01-29']);
  });
});
