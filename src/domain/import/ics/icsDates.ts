import { toInstantMs, toLocalMs } from '../../time/localTime';
import { findDayMs, findTimeMs } from '../dateFields';
import { RowError } from '../importTypes';
import { type IcsComponent, type IcsProperty, readProperties } from './icsComponents';
import type { CalendarTimeZones } from './icsTimeZones';

export interface IcsDate {
  text: string;
  localMs: number;
  isDateOnly: boolean;
  isUtc: boolean;
  /** The TZID parameter. */
  timeZoneId: string | undefined;
}

/** Also accepts the separators of ISO 8601's extended format, and a time without seconds. */
const DATE_TIME = /^(\d{4})-?(\d\d)-?(\d\d)(?:T(\d\d):?(\d\d):?(\d\d)?(?:\.\d+)?)?(Z)?$/i;

export function parseIcsDate({ value, parameters }: IcsProperty): IcsDate {
  const [, year, month, day, hours, minutes = 0, seconds = 0, utcMark] =
    DATE_TIME.exec(value) ?? [];
  const dayMs = findDayMs(Number(year), Number(month), Number(day));
  const timeMs = findTimeMs(Number(hours ?? 0), Number(minutes), Number(seconds));
  if (dayMs === undefined || timeMs === undefined) throw new RowError('invalidDate', value);
  return {
    text: value,
    localMs: dayMs + timeMs,
    isDateOnly: hours === undefined || (timeMs === 0 && parameters.value === 'date'),
    isUtc: utcMark !== undefined,
    timeZoneId: parameters.tzid,
  };
}

/** Every date of the properties called `name`. A period contributes its start. */
export function readIcsDates(component: IcsComponent, name: string): IcsDate[] {
  return readProperties(component, name).flatMap(({ value, parameters }) =>
    value
      .split(',')
      .map((item) => item.replace(/\/.*/, '').trim())
      .filter(Boolean)
      .map((item) => parseIcsDate({ parameters, value: item })),
  );
}

/** The wall-clock reading of `date` in `timeZone`. A floating time or a date is unchanged. */
export function convertToLocalMs(date: IcsDate, timeZone: string, zones: CalendarTimeZones) {
  const sourceTimeZone = date.isUtc ? 'UTC' : zones.findTimeZone(date.timeZoneId ?? '');
  if (date.isDateOnly || !sourceTimeZone || sourceTimeZone === timeZone) return date.localMs;
  return toLocalMs(toInstantMs(date.localMs, sourceTimeZone), timeZone);
}
