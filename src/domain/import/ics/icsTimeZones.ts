import ICAL from 'ical.js';

import { DAY_MS, floorToDay, getOffsetMs, HOUR_MS, SECOND_MS } from '../../time/localTime';
import { findSupportedTimeZone } from '../../time/timeZones';
import type { ImportContext } from '../importTypes';
import { findTimeZoneByName, PRINCIPAL_TIME_ZONES } from '../timeZoneNames';
import { type IcsComponent, listChildren, readText } from './icsComponents';

export interface CalendarTimeZones {
  /** From X-WR-TIMEZONE. */
  calendarTimeZone: string | undefined;
  /** Returns the IANA zone for a TZID parameter. */
  findTimeZone(timeZoneId: string): string | undefined;
}

const SAMPLE_WEEK_COUNT = 53;

function serializeComponent({ name, lines, children }: IcsComponent): string {
  const contentLines = [...lines.values()].flat();
  return [
    `BEGIN:${name}`,
    ...contentLines,
    ...children.map(serializeComponent),
    `END:${name}`,
  ].join('\r\n');
}

/** The offset of `definition` at local noon once a week; empty if ical.js cannot read it. */
function sampleOffsets(definition: IcsComponent, nowMs: number) {
  if (definition.children.length === 0) return [];
  try {
    const timeZone = new ICAL.Timezone(ICAL.Component.fromString(serializeComponent(definition)));
    return Array.from({ length: SAMPLE_WEEK_COUNT }, (_, weekIndex) => {
      const localMs = floorToDay(nowMs) + weekIndex * 7 * DAY_MS + 12 * HOUR_MS;
      const offsetMs =
        timeZone.utcOffset(ICAL.Time.fromJSDate(new Date(localMs), true)) * SECOND_MS;
      return { instantMs: localMs - offsetMs, offsetMs };
    });
  } catch {
    return [];
  }
}

/** Events store IANA names, so a custom VTIMEZONE maps to a zone with the same offsets this year. */
function findEquivalentTimeZone(definition: IcsComponent, context: ImportContext) {
  const samples = sampleOffsets(definition, context.nowMs);
  if (samples.length === 0) return undefined;
  return [context.deviceTimeZone, ...PRINCIPAL_TIME_ZONES].find(
    (timeZone) =>
      findSupportedTimeZone(timeZone) === timeZone &&
      samples.every(({ instantMs, offsetMs }) => getOffsetMs(instantMs, timeZone) === offsetMs),
  );
}

export function readTimeZones(calendar: IcsComponent, context: ImportContext): CalendarTimeZones {
  const timeZonesById = new Map<string, string | undefined>();

  function resolveTimeZone(timeZoneId: string): string | undefined {
    const namedTimeZone = findTimeZoneByName(timeZoneId);
    if (namedTimeZone) return namedTimeZone;
    const definition = listChildren(calendar, 'VTIMEZONE').find(
      (component) => readText(component, 'TZID') === timeZoneId,
    );
    if (!definition) return undefined;
    return (
      findTimeZoneByName(readText(definition, 'X-LIC-LOCATION')) ??
      findEquivalentTimeZone(definition, context)
    );
  }

  function findTimeZone(timeZoneId: string): string | undefined {
    if (!timeZonesById.has(timeZoneId)) timeZonesById.set(timeZoneId, resolveTimeZone(timeZoneId));
    return timeZonesById.get(timeZoneId);
  }

  return { findTimeZone, calendarTimeZone: findTimeZone(readText(calendar, 'X-WR-TIMEZONE')) };
}
