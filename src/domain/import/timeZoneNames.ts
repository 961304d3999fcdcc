import { WINDOWS_TO_IANA_MAP } from 'windows-iana';

import { findSupportedTimeZone } from '../time/timeZones';

/** CLDR's territory code for the principal zone of a Windows name. */
const DEFAULT_TERRITORY = '001';

const WINDOWS_TIME_ZONES = new Map<string, string>(
  WINDOWS_TO_IANA_MAP.filter(({ territory }) => territory === DEFAULT_TERRITORY).map(
    ({ windowsName, iana }) => [windowsName.toLowerCase(), iana[0]],
  ),
);

/** The zones of the Windows names, without variants such as "Pacific Standard Time (Mexico)". */
export const PRINCIPAL_TIME_ZONES = [...WINDOWS_TIME_ZONES]
  .filter(([windowsName]) => !windowsName.endsWith('(mexico)'))
  .map(([, timeZone]) => timeZone);

// Other abbreviations are ambiguous: ICU reads BST as Bangladesh, and EST as a zone without DST.
const IANA_NAME = /^([A-Za-z_]+(\/[\w+-]+){1,2}|[A-Z][a-z]{3,}|CET|EET|WET|[ECMP]ST\d[ECMP]DT)$/;

/**
 * Accepts IANA names, also after a prefix such as `/mozilla.org/20050126_1/`, Windows names, and
 * offsets in whole hours such as GMT+0200.
 */
export function findTimeZoneByName(text: string): string | undefined {
  const name = text.replace(/"/g, '').trim();
  if (/^(UTC|GMT|Z|tzone:\/\/Microsoft\/Utc)$/i.test(name)) return 'UTC';

  // The sign of an Etc/GMT zone is the opposite of its offset's.
  const [, sign, hours] = /^(?:UTC|GMT) ?([+-])(\d\d?)(?::?00)?$/i.exec(name) ?? [];
  if (hours) return findSupportedTimeZone(`Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`);

  const segments = name.split('/');
  // Outlook numbers the repeated definitions of a zone: "Eastern Standard Time 1".
  const windowsName = name.toLowerCase().replace(/ \d+$/, '');
  const candidates = [
    WINDOWS_TIME_ZONES.get(windowsName) ?? '',
    segments.slice(-3).join('/'),
    segments.slice(-2).join('/'),
  ];
  return candidates
    .filter((candidate) => IANA_NAME.test(candidate))
    .map(findSupportedTimeZone)
    .find(Boolean);
}
