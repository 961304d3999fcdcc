import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { useEventList } from '../../hooks/useEventList';
import { useRecords } from '../../hooks/useRecords';
import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionSheet';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { getWidgetLabel } from './PreviewCounter';

interface EventPickerSheetProps {
  selectedEventId: string;
  onSelect(eventId: string): void;
  onClose(): void;
}

export function EventPickerSheet({ selectedEventId, onSelect, onClose }: EventPickerSheetProps) {
  const { t } = useLocale();
  const palette = usePalette();
  const [searchText, setSearchText] = useState('');
  const events = useRecords(({ active }) => active.event);
  const eventIds = useEventList({ filter: 'all', sortOrder: 'date', searchText });
  return (
    <Sheet title={t('systemWidgets.chooseEvent')} layout="list" onClose={onClose}>
      <SearchField label={t('home.search')} value={searchText} onChangeText={setSearchText} />
      <FlatList
        data={eventIds.flatMap((id) => events.get(id) ?? [])}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.rows, { backgroundColor: palette.surface }]}
        ListEmptyComponent={
          <AppText tone="textSecondary" isCentered style={styles.empty}>
            {t('home.empty.search.title')}
          </AppText>
        }
        renderItem={({ item: event }) => (
          <OptionRow
            label={getWidgetLabel(event)}
            isSelected={event.id === selectedEventId}
            onPress={() => {
              onSelect(event.id);
              onClose();
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginTop: -1, borderRadius: radii.group, overflow: 'hidden' },
  empty: { padding: spacing.xxl },
});
