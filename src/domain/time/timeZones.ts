import { readOffsetMs } from './localTime';

/** Equivalents for names that the time zone data of older phones lacks. */
const LEGACY_TIME_ZONES: Record<string, string> = {
  'America/Ciudad_Juarez': 'America/Denver',
  'America/Coyhaique': 'America/Punta_Arenas',
  'America/Nuuk': 'America/Godthab',
  'Asia/Kolkata': 'Asia/Calcutta',
  'Asia/Yangon': 'Asia/Rangoon',
  'Europe/Kyiv': 'Europe/Kiev',
  'Pacific/Kanton': 'Pacific/Enderbury',
};

const supportedTimeZones = new Map<string, string | undefined>();

function isReadable(timeZone: string): boolean {
  try {
    return Number.isFinite(readOffsetMs(0, timeZone));
  } catch {
    return false;
  }
}

/** Returns the name under which this platform knows `timeZone`, or undefined if it has none. */
export function findSupportedTimeZone(timeZone: string): string | undefined {
  if (!supportedTimeZones.has(timeZone)) {
    const candidates = [timeZone, LEGACY_TIME_ZONES[timeZone]];
    supportedTimeZones.set(
      timeZone,
      candidates.find((candidate) => candidate && isReadable(candidate)),
    );
  }
  return supportedTimeZones.get(timeZone);
}

/** Returns "Buenos Aires" for America/Argentina/Buenos_Aires. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
}
