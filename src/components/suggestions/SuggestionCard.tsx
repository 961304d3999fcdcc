import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut, LinearTransition } from 'react-native-reanimated';

import { EVENT_DEFAULTS, toKnownCategory } from '../../domain/records/event';
import type { Suggestion } from '../../domain/suggestions/suggestions';
import { useNextOccurrence } from '../../hooks/useCounter';
import { useEventLook } from '../../hooks/useEventLook';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useDevice, useLocale } from '../../hooks/useStores';
import { formatOccurrence } from '../../i18n/eventText';
import { formatOffset } from '../../i18n/reminderText';
import { durations, radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Surface } from '../common/Surface';
import { CATEGORY_ICONS } from '../event/categoryIcons';
import { EventBackground } from '../event/EventBackground';

interface SuggestionCardProps {
  suggestion: Suggestion;
  onAccept(): void;
  onDismiss(): void;
}

export function SuggestionCard({ suggestion, onAccept, onDismiss }: SuggestionCardProps) {
  const locale = useLocale();
  const { t } = locale;
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const event = { ...EVENT_DEFAULTS, ...suggestion.event };
  const hasTile = !useIsTextLarge();
  const look = useEventLook(event);
  const { occurrence } = useNextOccurrence(suggestion.event);

  const { allDay, repeat, title } = event;
  const date = formatOccurrence(locale, occurrence, {
    allDay,
    deviceTimeZone,
    dateStyle: 'medium',
  });
  const offsetsText = suggestion.proposedOffsets
    .map((offset) => formatOffset(locale, offset, allDay))
    .reduce((text, detail) => t('reminders.withDetail', { text, detail }));
  const getSpokenLabel = (label: string) => t('common.labelWithValue', { label, value: title });

  return (
    <Animated.View
      exiting={FadeOut.duration(durations.fast)}
      layout={LinearTransition.duration(durations.normal)}
    >
      <Surface style={styles.card}>
        <View style={styles.row}>
          {hasTile && (
            <View aria-hidden style={styles.tile}>
              <EventBackground look={look} layout="backdrop" />
              {event.emoji ? (
                <AppText maxFontSizeMultiplier={1} numberOfLines={1} style={styles.emoji}>
                  {event.emoji}
                </AppText>
              ) : (
                <Icon
                  name={CATEGORY_ICONS[toKnownCategory(event.category)]}
                  color={look.theme.textColor}
                />
              )}
            </View>
          )}
          <View style={styles.texts}>
            <AppText variant="bodyStrong">{title}</AppText>
            <AppText variant="label" tone="textSecondary">
              {repeat === 'none'
                ? date
                : t('event.dateWithDetail', { date, detail: t(`repeats.${repeat}`) })}
            </AppText>
          </View>
          <View style={styles.dismiss}>
            <IconButton
              icon="close"
              tone="textSecondary"
              label={getSpokenLabel(t('suggestions.dismiss'))}
              onPress={onDismiss}
            />
          </View>
        </View>
        <View style={[styles.row, styles.footer]}>
          <View style={styles.offsets}>
            <Icon name="notifications-outline" size={16} tone="accent" />
            <AppText variant="caption" tone="textSecondary" style={styles.texts}>
              {offsetsText}
            </AppText>
          </View>
          <Chip
            isSelected
            label={t('suggestions.accept')}
            spokenLabel={getSpokenLabel(t('suggestions.accept'))}
            onPress={onAccept}
          />
        </View>
      </Surface>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 14, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  tile: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  emoji: { fontSize: 24, lineHeight: 32 },
  texts: { flex: 1 },
  dismiss: { alignSelf: 'flex-start', margin: -spacing.sm },
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  offsets: { flexGrow: 1, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
