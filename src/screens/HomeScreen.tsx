import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeAd } from '../components/ads/HomeAd';
import { IconButton } from '../components/common/IconButton';
import { columnStyles, Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { AddButton } from '../components/home/AddButton';
import { EventList } from '../components/home/EventList';
import { FilterChips } from '../components/home/FilterChips';
import { HomeEmptyState } from '../components/home/HomeEmptyState';
import { SortButton } from '../components/home/SortButton';
import { PendingLinksBanner } from '../components/sharing/PendingLinksBanner';
import { SyncBanner } from '../components/sync/SyncBanner';
import type { EventFilter } from '../domain/eventList';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useEventList } from '../hooks/useEventList';
import { useRecords } from '../hooks/useRecords';
import { useLocale, useSettings } from '../hooks/useStores';
import { spacing } from '../theme/tokens';

export function HomeScreen() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const sortOrder = useSettings((settings) => settings.sortOrder);
  const hasEvents = useRecords(({ active }) => active.event.size > 0);
  const [filter, setFilter] = useState<EventFilter>('all');
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const eventIds = useEventList({ filter, sortOrder, searchText: searchText ?? '' });
  const isSearching = hasEvents && searchText !== null;
  const emptyReason = searchText ? 'search' : filter;
  const isFocused = useIsFocused();
  const closeSearch = useCallback(() => setSearchText(null), []);
  useAndroidBack(isSearching && isFocused ? closeSearch : undefined);

  return (
    <Screen
      title={t('tabs.Home')}
      isScrollable={false}
      headerStart={
        hasEvents && (
          <IconButton
            icon={isSearching ? 'close' : 'search-outline'}
            label={t(isSearching ? 'home.closeSearch' : 'home.search')}
            onPress={() => setSearchText(isSearching ? null : '')}
          />
        )
      }
      headerEnd={
        <>
          {hasEvents && <SortButton />}
          <IconButton
            icon="settings-outline"
            label={t('home.settings')}
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {isSearching && (
        <View style={[columnStyles.column, styles.search]}>
          <SearchField
            label={t('home.search')}
            autoFocus
            value={searchText}
            onChangeText={setSearchText}
          />
        </View>
      )}
      {hasEvents && <FilterChips filter={filter} onChange={setFilter} />}
      <SyncBanner />
      <PendingLinksBanner />
      <View style={styles.body}>
        {eventIds.length > 0 ? (
          <EventList key={filter} eventIds={eventIds} isReorderable={sortOrder === 'manual'} />
        ) : (
          <HomeEmptyState reason={hasEvents ? emptyReason : 'noEvents'} />
        )}
        {hasEvents && <AddButton onPress={() => navigation.navigate('EventEditor')} />}
      </View>
      <HomeAd />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: spacing.xs },
  body: { flex: 1 },
});
