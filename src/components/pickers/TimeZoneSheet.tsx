import { useState } from 'react';
import { FlatList } from 'react-native';

import { getOffsetMs } from '../../domain/time/localTime';
import { findSupportedTimeZone } from '../../domain/time/timeZones';
import { useDevice, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { OptionRow } from '../common/OptionSheet';
import { SearchField } from '../common/SearchField';
import { Sheet } from '../common/Sheet';
import { searchTimeZones, type TimeZoneOption } from './timeZoneOptions';

interface TimeZoneSheetProps {
  selectedTimeZone: string;
  /** Offsets are shown as they are at this instant. */
  instantMs: number;
  onSelect(timeZone: string): void;
  onClose(): void;
}

export function TimeZoneSheet({
  selectedTimeZone,
  instantMs,
  onSelect,
  onClose,
}: TimeZoneSheetProps) {
  const styles = useStyles();
  const { t, formatUtcOffset } = useLocale();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const [query, setQuery] = useState('');

  function renderOption({ timeZone, city, country }: TimeZoneOption) {
    const supportedTimeZone = findSupportedTimeZone(timeZone);
    if (!supportedTimeZone) return null;
    return (
      <OptionRow
        label={city}
        description={timeZone === deviceTimeZone ? t('pickers.deviceTimeZone') : country}
        value={t('event.utcOffset', {
          offset: formatUtcOffset(getOffsetMs(instantMs, supportedTimeZone)),
        })}
        isSelected={timeZone === selectedTimeZone}
        onPress={() => {
          onSelect(timeZone);
          onClose();
        }}
      />
    );
  }

  return (
    <Sheet title={t('editor.timeZone')} layout="list" onClose={onClose}>
      <SearchField label={t('pickers.searchTimeZones')} value={query} onChangeText={setQuery} />
      <FlatList
        data={searchTimeZones(query, [selectedTimeZone, deviceTimeZone])}
        keyExtractor={(option) => option.timeZone}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText tone="textSecondary" isCentered style={styles.empty}>
            {t('pickers.noTimeZones')}
          </AppText>
        }
      />
    </Sheet>
  );
}

const useStyles = createStylesHook((palette) => ({
  list: { borderRadius: radii.group, backgroundColor: palette.surface, overflow: 'hidden' },
  empty: { padding: spacing.xxl },
}));
