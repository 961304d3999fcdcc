import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY_MS } from '../../src/domain/time/localTime';
import { listRotation, readCounter } from '../../src/domain/widgets/readCounter';
import { buildLiveActivity } from '../../src/stores/widgets/buildLiveActivity';
import { buildSnapshot } from '../../src/stores/widgets/buildSnapshot';
import { buildDisplayContext, buildWidgetConfig } from '../support/widgetFixtures';

// Writes the files that main.swift and SnapshotTests.kt read: the app's own output, and what the
// TypeScript reader makes of it.

const NOW_MS = Date.parse('2027-01-10T14:00:00.000Z');
/** Santiago has a gap at midnight, and Havana an overlap. */
const TIME_ZONES = ['Europe/Berlin', 'America/Santiago', 'America/Havana', 'Pacific/Kiritimati'];
/** Outside the timeline, ordinary days, and the days of those zones' transitions. */
const DAY_OFFSETS = [-3, 0, 11, 12, 62, 76, 83, 152, 237, 293, 300, 399, 405];

const events = [
  {
    id: 'trip',
    title: 'Trip "2027" \\ رحلة',
    emoji: '✈️',
    targetAt: '2027-01-22T17:00:00.000Z',
    startAt: '2027-01-01T00:00:00.000Z',
  },
  { id: 'wedding', targetAt: '2027-06-11T22:00:00.000Z', allDay: true },
  {
    id: 'rent',
    targetAt: '2026-01-31T08:00:00.000Z',
    repeat: 'monthly',
    display: { unit: 'weeks' },
  },
  { id: 'hours', targetAt: '2027-06-11T22:00:00.000Z', allDay: true, display: { unit: 'hours' } },
  { id: 'doors', targetAt: '2027-01-10T16:00:00.000Z', mode: 'countdown' },
];
const context = buildDisplayContext(events);
const configs = [
  ...events.map(({ id }) => buildWidgetConfig(id)),
  buildWidgetConfig('trip', { id: 'second-trip-widget' }),
];
const { snapshot } = buildSnapshot(context, configs, NOW_MS);

function listReadingCases({ id: widgetId, timelineId }, timeZone) {
  const read = (nowMs) => readCounter(snapshot.timelines[timelineId], nowMs, timeZone);
  return DAY_OFFSETS.flatMap((dayOffset) => {
    const timeMs = NOW_MS + dayOffset * DAY_MS;
    const endMs = read(timeMs)?.endMs;
    return endMs ? [timeMs, endMs - 1, endMs] : [timeMs];
  }).map((nowMs) => ({ widgetId, timeZone, nowMs, expected: read(nowMs) }));
}

const files = {
  'snapshot.json': snapshot,
  'free-snapshot.json': buildSnapshot({ ...context, isPremium: false }, configs, NOW_MS).snapshot,
  'activity.json': buildLiveActivity(context, context.tables.event.get('doors'), NOW_MS, NOW_MS),
  'cases.json': {
    nowMs: NOW_MS,
    readings: snapshot.widgets.flatMap((widget) =>
      TIME_ZONES.flatMap((timeZone) => listReadingCases(widget, timeZone)),
    ),
    rotationIds: listRotation(snapshot, snapshot.widgets[1]).map(({ id }) => id),
  },
};
for (const [name, content] of Object.entries(files)) {
  writeFileSync(join(process.argv[2], name), JSON.stringify(content));
}
