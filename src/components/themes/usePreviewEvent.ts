import { useMemo } from 'react';

import { EVENT_TEMPLATES } from '../../domain/eventTemplates';
import { completeEventDraft, type EventContent } from '../../domain/records/event';
import { DEFAULT_EVENT_DISPLAY } from '../../domain/records/eventDisplay';
import { getCounterSchedule } from '../../domain/resets';
import { toIsoInstant } from '../../domain/time/calendar';
import { useUnitSegment } from '../../hooks/useCounter';
import { useEventList } from '../../hooks/useEventList';
import { useEvent, useEventChildren } from '../../hooks/useRecords';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useToday } from '../../hooks/useTick';
import { type AmountText, getAmountTexts, getPhaseText } from '../../i18n/counterText';

export interface PreviewEvent {
  /** Null if the user has no events, and `event` is the next New Year. */
  eventId: string | null;
  event: EventContent;
}

/** The user's next event, on which themes are previewed. */
export function usePreviewEvent(): PreviewEvent {
  const { t } = useLocale();
  const today = useToday();
  const timeZone = useDevice((device) => device.timeZone);
  const [eventId = ''] = useEventList({ filter: 'all', sortOrder: 'date', searchText: '' });
  const ownEvent = useEvent(eventId);
  const resets = useEventChildren('reset', eventId);

  return useMemo(() => {
    if (ownEvent) {
      return {
        eventId: ownEvent.id,
        event: { ...ownEvent, ...getCounterSchedule(ownEvent, resets) },
      };
    }
    const { content, getDate } = EVENT_TEMPLATES.newYear;
    const targetAt = toIsoInstant(getDate(today), '00:00', timeZone);
    const draft = { ...content, title: t('templates.newYear'), targetAt, timeZone };
    return { eventId: null, event: completeEventDraft(draft, 0) };
  }, [ownEvent, resets, today, timeZone, t]);
}

/** "12" and "days to go"; or, while the counter is not counting, the emoji and "Today". */
export function usePreviewAmount(event: EventContent): AmountText {
  const locale = useLocale();
  const segment = useUnitSegment(event, DEFAULT_EVENT_DISPLAY);
  const phaseText = getPhaseText(locale, segment);
  const [amountText] = getAmountTexts(locale, segment);
  return amountText && !phaseText ? amountText : { number: event.emoji, label: phaseText ?? '' };
}
