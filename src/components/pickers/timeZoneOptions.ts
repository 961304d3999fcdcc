import { rawTimeZones } from '@vvo/tzdb';

import { createSearchMatcher, normalizeSearchText } from '../../domain/searchText';
import { getTimeZoneCity } from '../../domain/time/timeZones';

export interface TimeZoneOption {
  timeZone: string;
  city: string;
  country: string;
  searchText: string;
}

function createOption(timeZone: string, country: string, keywords: string[]): TimeZoneOption {
  const city = getTimeZoneCity(timeZone);
  const searchText = normalizeSearchText([city, country, timeZone, ...keywords].join(' '));
  return { timeZone, city, country, searchText };
}

// Hermes has no Intl.supportedValuesOf, so the list comes from the tz database.
const OPTIONS = [
  createOption('UTC', '', ['GMT']),
  ...rawTimeZones.map((zone) =>
    createOption(zone.name, zone.countryName, [
      zone.alternativeName,
      zone.abbreviation,
      ...zone.mainCities,
      ...zone.group.map(getTimeZoneCity),
    ]),
  ),
].sort((first, second) => (first.city < second.city ? -1 : 1));

/** `pinnedTimeZones` come first. The result can include zones that this platform lacks. */
export function searchTimeZones(query: string, pinnedTimeZones: string[]): TimeZoneOption[] {
  const pinned = [...new Set(pinnedTimeZones)].map(
    (timeZone) =>
      OPTIONS.find((option) => option.timeZone === timeZone) ?? createOption(timeZone, '', []),
  );
  const matchesQuery = createSearchMatcher(query);
  return [...new Set([...pinned, ...OPTIONS])].filter((option) => matchesQuery(option.searchText));
}
