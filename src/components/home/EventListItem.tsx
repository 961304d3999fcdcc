import { useNavigation } from '@react-navigation/native';
import { memo, useContext } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { type StoreApi, useStore } from 'zustand';

import type { EventRecord } from '../../domain/records/recordTypes';
import { useHaptics } from '../../hooks/useHaptics';
import {
  useCounterSchedule,
  useEvent,
  useEventChildren,
  useEventDisplay,
} from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { TickingContext } from '../../hooks/useTick';
import { spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { EventCard } from '../event/EventCard';
import { SyncMark } from '../sync/SyncMark';

/** The ids of the cards on screen; null until the list has been laid out. */
export type VisibleIdsStore = StoreApi<{ ids: ReadonlySet<string> | null }>;

interface StoredEventCardProps {
  event: EventRecord;
  /** Null unless the list is in manual order. */
  onStep: ((eventId: string, step: 1 | -1) => void) | null;
}

function StoredEventCard({ event, onStep }: StoredEventCardProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const playHaptic = useHaptics();
  const startDrag = useReorderableDrag();
  const schedule = useCounterSchedule(event);
  const display = useEventDisplay(event.id);
  const hasReminder = useEventChildren('reminder', event.id).some(({ enabled }) => enabled);

  return (
    <EventCard
      event={event}
      schedule={schedule}
      unitChoice={display}
      renderMarks={(color) => (
        <>
          {hasReminder && <Icon name="notifications-outline" size={16} color={color} />}
          <SyncMark event={event} color={color} />
          {onStep && <Icon name="reorder-two" size={20} color={color} />}
        </>
      )}
      interaction={{
        onPress() {
          Keyboard.dismiss();
          navigation.navigate('EventDetail', { eventId: event.id });
        },
        ...(onStep && {
          onLongPress() {
            playHaptic('action');
            startDrag();
          },
          accessibilityActions: [
            { name: 'moveUp', label: t('home.moveUp') },
            { name: 'moveDown', label: t('home.moveDown') },
          ],
          onAccessibilityAction: ({ nativeEvent }) =>
            onStep(event.id, nativeEvent.actionName === 'moveUp' ? -1 : 1),
        }),
      }}
    />
  );
}

interface EventListItemProps extends Pick<StoredEventCardProps, 'onStep'> {
  eventId: string;
  visibleIds: VisibleIdsStore;
}

/** Subscribes to its own event, so that a save renders only that event's card. */
export const EventListItem = memo(function EventListItem({
  eventId,
  visibleIds,
  onStep,
}: EventListItemProps) {
  const event = useEvent(eventId);
  const isScreenTicking = useContext(TickingContext);
  const isVisible = useStore(visibleIds, ({ ids }) => ids?.has(eventId) ?? true);
  return (
    <TickingContext value={isScreenTicking && isVisible}>
      <View style={styles.item}>{event && <StoredEventCard event={event} onStep={onStep} />}</View>
    </TickingContext>
  );
});

const styles = StyleSheet.create({
  item: { paddingBottom: spacing.md },
});
