import {
  BERLIN_SETTINGS,
  buildEventRecords,
  buildTables,
  toFireTimes,
} from '../../../tests/support/reminders';
import { TEST_NOW } from '../../../tests/support/testServices';
import { DEFAULT_EVENT_DISPLAY } from '../records/eventDisplay';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/localTime';
import { planNotifications } from './notificationPlan';

const NOW_MS = Date.parse(TEST_NOW);
const MILESTONES_ON = {
  ...DEFAULT_EVENT_DISPLAY,
  type: 'eventDisplay',
  id: 'trip',
  eventId: 'trip',
  notifiesMilestones: true,
};
const CAPSULE = {
  type: 'capsule',
  id: 'capsule',
  eventId: 'trip',
  unlockAt: '2027-02-01T08:00:00.000Z',
  openedAt: null,
};
/** 1 April 2027 in Berlin. */
const ALL_DAY = { allDay: true, targetAt: '2027-03-31T22:00:00.000Z' };

function planRecords(records, { now = TEST_NOW, ...settings } = {}) {
  const reminderSettings = { ...BERLIN_SETTINGS, ...settings };
  return planNotifications(buildTables(records), Date.parse(now), reminderSettings);
}

function planFireTimes(eventFields, options) {
  return toFireTimes(planRecords(buildEventRecords(eventFields), options));
}

describe('reminder times', () => {
  test('a reminder at 2027-10-31 00:00 in Europe/Berlin fires once, at 2027-10-30T22:00Z', () => {
    const event = { allDay: true, targetAt: '2027-10-30T22:00:00.000Z', offsets: [0] };
    expect(planFireTimes(event, { allDayReminderTime: '00:00' })).toEqual([
      '2027-10-30T22:00:00.000Z',
    ]);
  });

  test('a weekly reminder at midnight fires once on the day that daylight saving ends', () => {
    const event = { repeat: 'weekly', targetAt: '2027-10-23T22:00:00.000Z', offsets: [0] };
    expect(planFireTimes(event).slice(1, 3)).toEqual([
      '2027-10-30T22:00:00.000Z',
      '2027-11-06T23:00:00.000Z',
    ]);
  });

  test('"1 day before" keeps its local time across daylight saving', () => {
    // 10:00 in Berlin on both dates, 23 hours apart.
    expect(planFireTimes({ targetAt: '2027-03-28T08:00:00.000Z', offsets: [1440] })).toEqual([
      '2027-03-27T09:00:00.000Z',
    ]);
  });

  test('an offset below a day is elapsed time across daylight saving', () => {
    expect(planFireTimes({ targetAt: '2027-03-28T08:00:00.000Z', offsets: [720] })).toEqual([
      '2027-03-27T20:00:00.000Z',
    ]);
  });

  test('an all-day offset is measured from allDayReminderTime', () => {
    expect(planFireTimes({ ...ALL_DAY, offsets: [1440] }, { allDayReminderTime: '18:30' })).toEqual(
      ['2027-03-31T16:30:00.000Z'],
    );
  });

  test('an all-day reminder follows the time zone of the device', () => {
    const options = { deviceTimeZone: 'America/Los_Angeles' };
    expect(planFireTimes({ ...ALL_DAY, offsets: [0] }, options)).toEqual([
      '2027-04-01T16:00:00.000Z',
    ]);
  });

  test('a reminder time in the past is skipped', () => {
    expect(planFireTimes({ offsets: [30 * 1440] })).toEqual([]);
  });

  test('for a repeat, a past reminder moves to the first occurrence that it can precede', () => {
    expect(planFireTimes({ repeat: 'weekly', offsets: [30 * 1440] })[0]).toBe(
      '2027-01-13T17:00:00.000Z',
    );
  });

  test('a yearly reminder is planned for the following year too', () => {
    expect(planFireTimes({ repeat: 'yearly', offsets: [0] }).slice(0, 2)).toEqual([
      '2027-01-22T17:00:00.000Z',
      '2028-01-22T17:00:00.000Z',
    ]);
  });

  test('a repeating count-up reminds of its next occurrence', () => {
    const wedding = { mode: 'countup', repeat: 'yearly', targetAt: '2017-06-03T12:00:00.000Z' };
    expect(planFireTimes({ ...wedding, offsets: [0] })[0]).toBe('2027-06-03T12:00:00.000Z');
  });
});

describe('the limit', () => {
  const OFFSETS = [0, 60, 600];
  const getTargetMs = (index) => NOW_MS + DAY_MS + ((index * 37) % 200) * (HOUR_MS + MINUTE_MS);
  const buildEvents = (eventCount) =>
    Array.from({ length: eventCount }, (_, index) =>
      buildEventRecords({
        id: `event-${index}`,
        targetAt: new Date(getTargetMs(index)).toISOString(),
        offsets: OFFSETS,
      }),
    ).flat();

  test('200 events with 3 reminders each plan exactly the soonest 60', () => {
    const allTimes = Array.from({ length: 200 }, (_, index) =>
      OFFSETS.map((offset) => getTargetMs(index) - offset * MINUTE_MS),
    ).flat();
    const reminders = planRecords(buildEvents(200)).filter(({ kind }) => kind === 'reminder');
    expect(reminders.map(({ fireAtMs }) => fireAtMs)).toEqual(
      allTimes.sort((first, second) => first - second).slice(0, 60),
    );
  });

  test('a refill notification follows the last one if more remain', () => {
    const [last, ...rest] = planRecords(buildEvents(21)).slice(59);
    expect(rest).toMatchObject([{ kind: 'refill', fireAtMs: last.fireAtMs + MINUTE_MS }]);
  });

  test('exactly 60 notifications need no refill', () => {
    expect(planRecords(buildEvents(20))).toHaveLength(60);
  });

  test('capsules and milestones count toward the limit', () => {
    const records = buildEventRecords({ repeat: 'weekly', offsets: [0] });
    const kinds = planRecords([...records, CAPSULE, MILESTONES_ON]).map(({ kind }) => kind);
    expect(kinds).toHaveLength(61);
    expect(new Set(kinds)).toEqual(new Set(['reminder', 'milestone', 'capsule', 'refill']));
  });
});

describe('inactive and duplicate reminders', () => {
  test('a disabled reminder is not planned', () => {
    const [event, reminder] = buildEventRecords({ offsets: [0] });
    expect(planRecords([event, { ...reminder, enabled: false }])).toEqual([]);
  });

  test('an archived event has no reminders or milestones', () => {
    const records = buildEventRecords({ archived: true, offsets: [0] });
    expect(planRecords([...records, MILESTONES_ON])).toEqual([]);
  });

  test('a deleted event has no notifications', () => {
    const records = buildEventRecords({ deletedAt: TEST_NOW, offsets: [0] });
    expect(planRecords([...records, CAPSULE, MILESTONES_ON])).toEqual([]);
  });

  test('the same reminder added on two devices fires once', () => {
    expect(planFireTimes({ offsets: [60, 60] })).toHaveLength(1);
  });
});

describe('capsules', () => {
  test('a capsule notifies at unlockAt, even if its event is archived', () => {
    const records = [...buildEventRecords({ archived: true }), CAPSULE];
    expect(toFireTimes(planRecords(records))).toEqual([CAPSULE.unlockAt]);
  });

  test('an opened capsule does not notify', () => {
    expect(planRecords([...buildEventRecords(), { ...CAPSULE, openedAt: TEST_NOW }])).toEqual([]);
  });
});

describe('milestones', () => {
  test('milestones are not planned unless notifiesMilestones is on', () => {
    expect(planRecords(buildEventRecords())).toEqual([]);
  });

  test('a countdown notifies of its milestones before and after the target', () => {
    const planned = planRecords([...buildEventRecords(), MILESTONES_ON]).slice(0, 3);
    expect(planned.map(({ milestone }) => [milestone.direction, milestone.count])).toEqual([
      ['countdown', 7],
      ['countdown', 1],
      ['countup', 7],
    ]);
  });

  test('an all-day milestone that began at midnight still notifies at allDayReminderTime', () => {
    const records = [...buildEventRecords(ALL_DAY), MILESTONES_ON];
    const planned = planRecords(records, { now: '2027-03-25T05:00:00.000Z' });
    expect(toFireTimes(planned)[0]).toBe('2027-03-25T08:00:00.000Z');
  });

  test('milestones count from the latest reset', () => {
    const reset = { type: 'reset', id: 'reset', eventId: 'trip', resetAt: TEST_NOW };
    const records = buildEventRecords({ targetAt: '2026-01-01T00:00:00.000Z' });
    expect(toFireTimes(planRecords([...records, reset, MILESTONES_ON]))[0]).toBe(
      '2027-01-17T14:00:00.000Z',
    );
  });

  test('a reminder replaces a milestone of the same event and time', () => {
    const planned = planRecords([...buildEventRecords({ offsets: [1440] }), MILESTONES_ON]);
    const dayBeforeMs = Date.parse('2027-01-21T17:00:00.000Z');
    expect(planned.filter(({ fireAtMs }) => fireAtMs === dayBeforeMs)).toMatchObject([
      { kind: 'reminder' },
    ]);
  });
});
