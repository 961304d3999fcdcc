import { useCallback, useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, type ViewToken } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { createStore } from 'zustand';

import { useReportError } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { sizes, spacing } from '../../theme/tokens';
import { columnStyles } from '../common/Screen';
import { EventListItem, type VisibleIdsStore } from './EventListItem';

interface EventListProps {
  eventIds: string[];
  isReorderable: boolean;
}

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1 };

export function EventList({ eventIds, isReorderable }: EventListProps) {
  const { t } = useLocale();
  const { events } = useStores();
  const reportError = useReportError();
  const [visibleIds] = useState(() =>
    createStore<ReturnType<VisibleIdsStore['getState']>>(() => ({ ids: null })),
  );
  // A dropped card stays where it was dropped while the move is being written.
  const [droppedIds, setDroppedIds] = useState<string[] | null>(null);

  // Read through a ref, so that a new order does not give every card a new callback.
  const eventIdsRef = useRef(eventIds);
  useEffect(() => {
    eventIdsRef.current = eventIds;
  }, [eventIds]);

  const moveEvent = useCallback(
    async (fromIndex: number, toIndex: number) => {
      const ids = eventIdsRef.current;
      const [eventId, targetEventId] = [ids[fromIndex], ids[toIndex]];
      if (!eventId || !targetEventId) return;
      setDroppedIds(reorderItems(ids, fromIndex, toIndex));
      try {
        await events.moveEvent({ eventId, targetEventId });
        AccessibilityInfo.announceForAccessibility(
          t('home.moved', { position: toIndex + 1, total: ids.length }),
        );
      } catch (error) {
        reportError(error);
      }
      setDroppedIds(null);
    },
    [events, reportError, t],
  );

  const stepEvent = useCallback(
    (eventId: string, step: number) => {
      const index = eventIdsRef.current.indexOf(eventId);
      void moveEvent(index, index + step);
    },
    [moveEvent],
  );

  const updateVisibleIds = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<string>[] }) =>
      visibleIds.setState({ ids: new Set(viewableItems.map(({ item }) => item)) }),
    [visibleIds],
  );

  const renderItem = useCallback(
    ({ item }: { item: string }) => (
      <EventListItem
        eventId={item}
        visibleIds={visibleIds}
        onStep={isReorderable ? stepEvent : null}
      />
    ),
    [visibleIds, isReorderable, stepEvent],
  );

  return (
    <ReorderableList
      data={droppedIds ?? eventIds}
      keyExtractor={(eventId) => eventId}
      renderItem={renderItem}
      dragEnabled={isReorderable}
      onReorder={({ from, to }) => moveEvent(from, to)}
      initialNumToRender={5}
      windowSize={5}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={updateVisibleIds}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={[columnStyles.column, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  // The add button never hides the last card.
  content: { paddingTop: spacing.sm, paddingBottom: sizes.addButton + spacing.xl },
});
