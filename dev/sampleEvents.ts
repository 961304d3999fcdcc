import { completeEventDraft, type EventContent } from '../src/domain/records/event';
import type { RecordEdit } from '../src/domain/records/recordTypes';
import {
  addLocalDays,
  addLocalMonths,
  getDateAt,
  parseDate,
  toDate,
  toIsoInstant,
} from '../src/domain/time/calendar';
import type { Stores } from '../src/stores/Stores';

function createSampleEdits(nowMs: number, timeZone: string): RecordEdit[] {
  const todayMs = parseDate(getDateAt(nowMs, timeZone));
  const getInstant = (dayOffset: number, time = '00:00', yearOffset = 0) =>
    toIsoInstant(
      toDate(addLocalMonths(addLocalDays(todayMs, dayOffset), 12 * yearOffset)),
      time,
      timeZone,
    );

  const samples: Record<string, Pick<EventContent, 'title' | 'targetAt'> & Partial<EventContent>> =
    {
      trip: {
        title: 'Trip to Lisbon',
        emoji: '✈️',
        category: 'travel',
        themeId: 'dusk',
        targetAt: getInstant(12, '12:55'),
        startAt: getInstant(-31),
        notes: 'Check in online the evening before. Passports are in the blue bag.',
      },
      birthday: {
        title: 'Mum’s birthday',
        emoji: '🎂',
        category: 'birthday',
        themeId: 'rose',
        fontId: 'serif',
        targetAt: getInstant(49, '00:00', -61),
        allDay: true,
        repeat: 'yearly',
      },
      sailing: {
        title: 'Sailing weekend',
        emoji: '⛵',
        category: 'travel',
        themeId: 'ocean',
        fontId: 'round',
        targetAt: getInstant(125, '10:00'),
      },
      graduation: {
        title: 'Graduation',
        emoji: '🎓',
        category: 'school',
        themeId: 'night',
        targetAt: getInstant(172, '12:00'),
      },
      habit: {
        title: 'Smoke-free',
        emoji: '🌱',
        category: 'health',
        mode: 'countup',
        targetAt: getInstant(-412, '08:00'),
      },
      wedding: {
        title: 'Our wedding',
        emoji: '💍',
        category: 'anniversary',
        themeId: 'dune',
        fontId: 'serif',
        targetAt: getInstant(-120, '00:00', -9),
        allDay: true,
        repeat: 'yearly',
        mode: 'countup',
      },
      marathon: {
        title: 'First marathon',
        emoji: '🏃',
        category: 'health',
        fontId: 'mono',
        colors: ['#17807A', '#3D3F9E'],
        targetAt: getInstant(-98, '09:15'),
        archived: true,
      },
    };

  return Object.entries(samples).map(([name, sample], sortIndex) => ({
    type: 'event',
    id: `sample-${name}`,
    content: completeEventDraft(
      { allDay: false, repeat: 'none', timeZone, sortIndex, ...sample },
      nowMs,
    ),
  }));
}

/** The ids are fixed, so loading twice adds nothing. */
export function loadSampleEvents({ records, clock, device }: Stores): Promise<void> {
  return records.getState().save(createSampleEdits(clock.getNowMs(), device.getState().timeZone));
}
