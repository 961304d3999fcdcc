import fc from 'fast-check';

import { getOccurrence } from '../occurrences';
import { REPEATS } from '../records/event';
import { MAX_OFFSET_MINUTES } from '../records/reminder';
import { MINUTE_MS } from '../time/localTime';
import { getFireAtMs, getNextReminderTime, getReminderLowerBoundMs } from './fireTimes';

const timeZone = fc.constantFrom('Europe/Berlin', 'Pacific/Pago_Pago', 'Pacific/Kiritimati');
const settings = fc.record({
  deviceTimeZone: timeZone,
  allDayReminderTime: fc.constantFrom('00:00', '09:00', '23:59'),
});
const offset = fc.integer({ min: 0, max: MAX_OFFSET_MINUTES });

function generateInstantMs(startYear, endYear) {
  const [min, max] = [startYear, endYear].map((year) => Date.UTC(year, 0) / MINUTE_MS);
  return fc.noBias(fc.integer({ min, max })).map((minutes) => minutes * MINUTE_MS);
}

function generateSchedule(startYear, endYear) {
  return fc.record({
    targetAt: generateInstantMs(startYear, endYear).map((ms) => new Date(ms).toISOString()),
    allDay: fc.boolean(),
    repeat: fc.constantFrom(...REPEATS),
    mode: fc.constant('auto'),
    timeZone,
  });
}

function scanOccurrences(schedule, offsetMinutes, afterMs, reminderSettings) {
  for (let index = 0; index === 0 || schedule.repeat !== 'none'; index += 1) {
    const occurrence = getOccurrence(schedule, index, reminderSettings.deviceTimeZone);
    const fireAtMs = getFireAtMs(schedule, occurrence, offsetMinutes, reminderSettings);
    if (fireAtMs > afterMs) return { fireAtMs, occurrence };
  }
  return null;
}

test('getNextReminderTime agrees with a scan of all occurrences', () => {
  const inputs = fc.tuple(
    generateSchedule(2026, 2029),
    offset,
    generateInstantMs(2027, 2028),
    settings,
  );
  const property = fc.property(inputs, (input) => {
    expect(getNextReminderTime(...input)).toEqual(scanOccurrences(...input));
  });
  fc.assert(property, { seed: 4, numRuns: 300 });
});

test('getReminderLowerBoundMs never exceeds the next reminder time', () => {
  const inputs = fc.tuple(
    generateSchedule(1900, 2110),
    offset,
    generateInstantMs(2027, 2110),
    settings,
  );
  const property = fc.property(inputs, (input) => {
    const fireAtMs = getNextReminderTime(...input)?.fireAtMs ?? Infinity;
    expect(getReminderLowerBoundMs(...input)).toBeLessThanOrEqual(fireAtMs);
  });
  fc.assert(property, { seed: 4, numRuns: 2000 });
});
