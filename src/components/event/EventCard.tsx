import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { EventContent, EventSchedule } from '../../domain/records/event';
import { DEFAULT_EVENT_DISPLAY, type UnitChoice } from '../../domain/records/eventDisplay';
import { useProgress, useUnitSegment } from '../../hooks/useCounter';
import { useEventLook } from '../../hooks/useEventLook';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useZeroCount } from '../../hooks/useZeroCount';
import { withOpacity } from '../../theme/contrast';
import type { EventLook } from '../../theme/eventLook';
import { radii, shadows, spacing } from '../../theme/tokens';
import { Celebration } from '../common/Celebration';
import { ProgressBar } from '../progress/ProgressBar';
import { CardCounter } from './CardCounter';
import { CardHeader } from './CardHeader';
import { EventBackground } from './EventBackground';
import { type CounterInteraction, SpokenCounter } from './SpokenCounter';
import { useCardCaption } from './useCardCaption';

interface EventCardProps {
  /** Must keep its identity between renders, or the counter is recomputed. */
  event: EventContent;
  /** From `getCounterSchedule`, if the event may have resets. */
  schedule?: EventSchedule;
  unitChoice?: UnitChoice;
  /** Replaces the event's own look, for a preview. */
  look?: EventLook;
  /** Small icons at the end of the header, in the card's text colour. */
  renderMarks?(color: string): ReactNode;
  interaction?: CounterInteraction;
}

const PROGRESS_ROW_HEIGHT = 12;

function CardProgress({ event, color }: { event: EventContent; color: string }) {
  const percent = useProgress(event)?.percent ?? 0;
  return (
    <View style={styles.progress}>
      <ProgressBar percent={percent} color={color} trackColor={withOpacity(color, 0.25)} />
    </View>
  );
}

export function EventCard({
  event,
  schedule = event,
  unitChoice = DEFAULT_EVENT_DISPLAY,
  look: previewLook,
  renderMarks,
  interaction,
}: EventCardProps) {
  const eventLook = useEventLook(event);
  const look = previewLook ?? eventLook;
  const segment = useUnitSegment(schedule, unitChoice);
  const isTextLarge = useIsTextLarge();
  const caption = useCardCaption(event, segment.occurrence);
  const zeroCount = useZeroCount(segment);
  const progressHeight = event.startAt === null ? 0 : PROGRESS_ROW_HEIGHT;

  return (
    <SpokenCounter
      title={event.title}
      segment={segment}
      interaction={interaction && { accessibilityHint: caption, ...interaction }}
      style={styles.shadow}
    >
      <View style={[styles.card, { minHeight: 142 + progressHeight }]}>
        <EventBackground
          look={look}
          layout={isTextLarge ? 'backdrop' : 'card'}
          bottomInset={progressHeight}
        />
        <CardHeader event={event} caption={caption} look={look}>
          {renderMarks?.(look.theme.textColor)}
        </CardHeader>
        <View>
          <CardCounter segment={segment} look={look} />
          {event.startAt !== null && <CardProgress event={event} color={look.theme.textColor} />}
        </View>
        {zeroCount > 0 && <Celebration key={zeroCount} />}
      </View>
    </SpokenCounter>
  );
}

const styles = StyleSheet.create({
  shadow: { borderRadius: radii.card, boxShadow: shadows.card },
  card: {
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingHorizontal: spacing.lg,
    paddingTop: 14,
    paddingBottom: spacing.sm,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  progress: { height: PROGRESS_ROW_HEIGHT },
});
