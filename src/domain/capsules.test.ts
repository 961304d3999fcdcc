import {
  findDraftErrors,
  getCapsuleState,
  getDefaultUnlockMs,
  getRemainingAmounts,
  getRemainingMinutes,
  sortCapsules,
} from './capsules';

const NOW_MS = Date.parse('2027-01-10T14:00:00.000Z');
const TIME_ZONE = 'Europe/Berlin';
const SCHEDULE = {
  targetAt: '2027-01-22T17:00:00.000Z',
  allDay: false,
  timeZone: TIME_ZONE,
  mode: 'auto',
  repeat: 'none',
};
const EVENT_MS = Date.parse(SCHEDULE.targetAt);
const DRAFT = { message: 'Hello', mediaPaths: [], unlockAt: SCHEDULE.targetAt };
const PAST_SCHEDULE = { ...SCHEDULE, targetAt: '2020-06-01T10:00:00.000Z' };

test.each([
  ['sealed', EVENT_MS - 1, null],
  ['openable', EVENT_MS, null],
  ['opened', EVENT_MS, SCHEDULE.targetAt],
])('getCapsuleState returns %s', (expectedState, nowMs, openedAt) => {
  expect(getCapsuleState({ unlockAt: SCHEDULE.targetAt, openedAt }, nowMs)).toBe(expectedState);
});

test.each([
  ['at the event', EVENT_MS, SCHEDULE, null],
  ['just before the event', EVENT_MS - 1, SCHEDULE, 'beforeEvent'],
  ['after a past event but not in the future', NOW_MS, PAST_SCHEDULE, 'inPast'],
  ['before the next repeat', EVENT_MS, { ...PAST_SCHEDULE, repeat: 'yearly' }, 'beforeEvent'],
])('findDraftErrors checks an unlock time %s', (_name, unlockMs, schedule, expectedError) => {
  const draft = { ...DRAFT, unlockAt: new Date(unlockMs).toISOString() };
  expect(findDraftErrors(draft, schedule, NOW_MS, TIME_ZONE)?.unlockAt ?? null).toBe(expectedError);
});

test('the default unlock time is the event', () => {
  expect(getDefaultUnlockMs(SCHEDULE, NOW_MS, TIME_ZONE)).toBe(EVENT_MS);
});

test('the default unlock time for a past event is a year from now', () => {
  const expectedMs = Date.parse('2028-01-10T14:00:00.000Z');
  expect(getDefaultUnlockMs(PAST_SCHEDULE, NOW_MS, TIME_ZONE)).toBe(expectedMs);
});

test('sortCapsules puts the next capsule to open first', () => {
  const opened = { unlockAt: '2026-01-01T00:00:00.000Z', openedAt: '2026-01-02T00:00:00.000Z' };
  const sooner = { unlockAt: '2027-01-01T00:00:00.000Z', openedAt: null };
  const later = { unlockAt: '2028-01-01T00:00:00.000Z', openedAt: null };
  expect(sortCapsules([opened, later, sooner])).toEqual([sooner, later, opened]);
});

test.each([
  ['5,000 emoji', { message: '🎉'.repeat(5000) }, undefined],
  ['5,001 characters', { message: 'a'.repeat(5001) }, 'tooLong'],
  ['only white space', { message: ' \n' }, 'empty'],
  ['only a photo', { message: '', mediaPaths: ['photo.jpg'] }, undefined],
])('findDraftErrors checks a draft with %s', (_name, fields, expectedError) => {
  expect(findDraftErrors({ ...DRAFT, ...fields }, SCHEDULE, NOW_MS, TIME_ZONE)?.message).toBe(
    expectedError,
  );
});

test('one minute remains until the last millisecond', () => {
  expect(getRemainingMinutes(DRAFT, EVENT_MS - 1)).toBe(1);
});

test('the remaining time counts a 23-hour day as one day', () => {
  const capsule = { unlockAt: '2027-03-28T10:00:00.000Z' };
  const amounts = getRemainingAmounts(capsule, 23 * 60 + 5, TIME_ZONE);
  expect(amounts.map(({ count }) => count)).toEqual([1, 0, 5]);
});
