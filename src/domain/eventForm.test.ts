import { buildEvent } from '../../tests/support/testStores';
import {
  getChangedFields,
  getDefaultStartDate,
  getEventFormErrors,
  toEventContent,
  toEventForm,
} from './eventForm';

const ZONE = 'Europe/Berlin';

function editEvent(original, changes) {
  return toEventContent({ ...toEventForm(original, [], ZONE), ...changes }, original, ZONE);
}

test('an edit of the title keeps an instant in the second half of an overlap', () => {
  const original = buildEvent({ targetAt: '2027-10-31T01:30:15.000Z' });

  expect(getChangedFields(editEvent(original, { title: 'Flight' }), original)).toEqual({
    title: 'Flight',
  });
});

test('a change of time zone keeps the local time', () => {
  expect(editEvent(buildEvent(), { timeZone: 'Asia/Tokyo' }).targetAt).toBe(
    '2027-01-22T09:00:00.000Z',
  );
});

test('an all-day event is stored as the start of its date', () => {
  expect(editEvent(buildEvent(), { allDay: true }).targetAt).toBe('2027-01-21T23:00:00.000Z');
});

test('an edit of the title keeps a time zone that this phone lacks', () => {
  expect(editEvent(buildEvent({ timeZone: 'Mars/Olympus' }), { title: 'Landing' }).timeZone).toBe(
    'Mars/Olympus',
  );
});

test.each([
  [{ title: '  ' }, { title: 'titleMissing' }],
  [{ title: 'x'.repeat(81) }, { title: 'tooLong' }],
  [{ title: '🎂'.repeat(80) }, {}],
  [{ notes: 'x'.repeat(1001) }, { notes: 'tooLong' }],
  [{ startDate: '2027-01-23' }, { startDate: 'startNotBefore' }],
])('form errors, case %#', (changes, expected) => {
  expect(getEventFormErrors(editEvent(buildEvent(), changes))).toEqual(expected);
});

test.each([
  [{ date: '2027-01-22', allDay: true }, '2027-01-10'],
  [{ date: '2027-01-10', time: '18:00', allDay: false }, '2027-01-10'],
  [{ date: '2027-01-10', time: '18:00', allDay: true }, '2027-01-09'],
  [{ date: '1961-02-01', allDay: true }, '1961-01-31'],
])('on 2027-01-10 the default start date of %j is %s', (form, expected) => {
  expect(getDefaultStartDate(form, '2027-01-10')).toBe(expected);
});

test('a count-up has a known year', () => {
  const birthday = buildEvent({ repeat: 'yearly', yearUnknown: true });

  expect(editEvent(birthday, { mode: 'countup' }).yearUnknown).toBe(false);
});
