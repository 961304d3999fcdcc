import { shallowEqual } from 'fast-equals';

import { getLimits } from '../../domain/limits';
import { DEFAULT_EVENT_DISPLAY } from '../../domain/records/eventDisplay';
import { getEventChildren } from '../../domain/records/recordTables';
import type { EventRecord } from '../../domain/records/recordTypes';
import type { WidgetConfig } from '../../domain/records/widgetConfig';
import { getCounterSchedule } from '../../domain/resets';
import { floorToDay } from '../../domain/time/localTime';
import {
  type CounterTimeline,
  SNAPSHOT_VERSION,
  type SnapshotWidget,
  WIDGET_FRAMES,
  type WidgetImage,
  type WidgetShape,
  type WidgetSnapshot,
} from '../../domain/widgets/snapshot';
import { listWidgetConfigs } from '../../domain/widgets/widgetConfigs';
import { buildTimeline } from './buildTimeline';
import { type DisplayContext, getDisplayedEvent } from './displayedEvent';
import { describeImage } from './widgetImages';

const SHAPES = Object.keys(WIDGET_FRAMES) as WidgetShape[];

export interface SnapshotBuild {
  snapshot: WidgetSnapshot;
  /** The files that the snapshot names, by name. */
  images: Map<string, WidgetImage>;
}

// Records are immutable, so a save rebuilds the timeline only of the event that it changed.
const timelineCache = new WeakMap<EventRecord, { inputs: unknown[]; timeline: CounterTimeline }>();

function* loadTimeline(
  context: DisplayContext,
  event: EventRecord,
  nowMs: number,
): Generator<void, CounterTimeline> {
  const { tables, locale, deviceTimeZone } = context;
  const schedule = getCounterSchedule(event, getEventChildren(tables, 'reset', event.id));
  const display = tables.eventDisplay.get(event.id) ?? DEFAULT_EVENT_DISPLAY;
  const todayMs = floorToDay(nowMs);

  const inputs = [schedule.targetAt, schedule.mode, display, locale, deviceTimeZone, todayMs];
  const cached = timelineCache.get(event);
  if (cached && shallowEqual(cached.inputs, inputs)) return cached.timeline;

  const timeline = yield* buildTimeline({
    event,
    schedule,
    display,
    locale,
    deviceTimeZone,
    todayMs,
  });
  timelineCache.set(event, { inputs, timeline });
  return timeline;
}

function getTimeline(context: DisplayContext, event: EventRecord, nowMs: number): CounterTimeline {
  const steps = loadTimeline(context, event, nowMs);
  let step = steps.next();
  while (!step.done) step = steps.next();
  return step.value;
}

/** Fills the cache in small steps, after which `buildSnapshot` is quick. */
export function* cacheTimelines(context: DisplayContext, nowMs: number): Generator<void> {
  for (const { eventId } of listWidgetConfigs(context.tables)) {
    const event = context.tables.event.get(eventId);
    if (event) yield* loadTimeline(context, event, nowMs);
  }
}

/** Whether the coming week has a ring, a timer, a text or a number of more than two digits. */
function hasWideHeadline({ periods }: CounterTimeline): boolean {
  return periods
    .flatMap(({ hasRing, segments }) => segments.map(({ amounts }) => ({ hasRing, amounts })))
    .slice(0, 7)
    .some(({ hasRing, amounts: [amount] }) => hasRing || !amount || amount.number.length > 2);
}

function buildWidget(
  context: DisplayContext,
  config: WidgetConfig,
  event: EventRecord,
  timeline: CounterTimeline | null,
): { widget: SnapshotWidget; images: WidgetImage[] } {
  const { title, emoji, url, look } = getDisplayedEvent(context, event, config.themeId);
  const imageOptions = {
    hasWideHeadline: timeline !== null && hasWideHeadline(timeline),
    isRightToLeft: context.locale.isRightToLeft,
  };
  // Any configuration can appear in any shape, through the picker, a resize or the "next" button.
  const images = timeline ? SHAPES.map((shape) => describeImage(look, shape, imageOptions)) : [];
  const widget = {
    id: config.id,
    title,
    emoji,
    sizeName: context.locale.t(`widgets.sizes.${config.size}`),
    url: timeline ? url : 'yonday://paywall',
    showSeconds: config.showSeconds,
    listsOtherEvents: config.size === 'large' && config.listsOtherEvents,
    timelineId: timeline ? event.id : null,
    look: {
      colors: look.theme.colors,
      textColor: look.theme.textColor,
      numeralFont: look.font.numerals,
      titleFont: look.font.title,
      images: Object.fromEntries(images.map(({ shape, name }) => [shape, name])),
    },
  };
  return { widget, images };
}

/** `configs` is oldest first. Those past the user's limit are locked. */
export function buildSnapshot(
  context: DisplayContext,
  configs: WidgetConfig[],
  nowMs: number,
): SnapshotBuild {
  const { t, language, isRightToLeft } = context.locale;
  const snapshot: WidgetSnapshot = {
    version: SNAPSHOT_VERSION,
    language,
    isRightToLeft,
    strings: {
      chooseEvent: t('systemWidgets.chooseEvent'),
      openApp: t('systemWidgets.openApp'),
      nextEvent: t('systemWidgets.nextEvent'),
      upgrade: t('widgets.upgrade'),
    },
    widgets: [],
    timelines: {},
  };
  const imagesByName = new Map<string, WidgetImage>();

  for (const config of configs) {
    const event = context.tables.event.get(config.eventId);
    if (!event) continue;
    const isLocked = snapshot.widgets.length >= getLimits(context.isPremium).widgetCount;
    const timeline = isLocked ? null : getTimeline(context, event, nowMs);
    const { widget, images } = buildWidget(context, config, event, timeline);
    snapshot.widgets.push(widget);
    if (timeline) snapshot.timelines[event.id] = timeline;
    for (const image of images) imagesByName.set(image.name, image);
  }
  return { snapshot, images: imagesByName };
}
