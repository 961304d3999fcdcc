import { ScrollView, StyleSheet } from 'react-native';

import { EVENT_FILTERS, type EventFilter } from '../../domain/eventList';
import { useLocale } from '../../hooks/useStores';
import { sizes, spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';

interface FilterChipsProps {
  filter: EventFilter;
  onChange(filter: EventFilter): void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps) {
  const { t } = useLocale();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('home.filter')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.chips}
    >
      {EVENT_FILTERS.map((value) => (
        <Chip
          key={value}
          role="radio"
          label={t(`home.filters.${value}`)}
          isSelected={value === filter}
          onPress={() => onChange(value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {
    flexGrow: 0,
    flexShrink: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.contentWidth,
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
