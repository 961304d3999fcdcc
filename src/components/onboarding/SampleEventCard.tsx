import { useMemo } from 'react';
import { View } from 'react-native';

import { completeEventDraft } from '../../domain/records/event';
import { addLocalDays, parseDate, toDate, toIsoInstant } from '../../domain/time/calendar';
import { useDevice, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { useToday } from '../../hooks/useTick';
import { radii, spacing } from '../../theme/tokens';
import { EventCard } from '../event/EventCard';

export const SAMPLE_EMOJI = '✈️';
const SAMPLE_DAYS_AHEAD = 42;

/** A live preview. The event is not saved. */
export function SampleEventCard({ themeId }: { themeId: string }) {
  const styles = useStyles();
  const title = useLocale().t('onboarding.sampleTitle');
  const timeZone = useDevice((device) => device.timeZone);
  const today = useToday();

  const event = useMemo(() => {
    const date = toDate(addLocalDays(parseDate(today), SAMPLE_DAYS_AHEAD));
    const targetAt = toIsoInstant(date, '09:30', timeZone);
    return completeEventDraft(
      { title, emoji: SAMPLE_EMOJI, targetAt, timeZone, allDay: false, repeat: 'none', themeId },
      0,
    );
  }, [title, today, timeZone, themeId]);

  return (
    <View style={styles.frame}>
      <EventCard event={event} />
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  // Separates the card from the same artwork behind it.
  frame: {
    margin: -spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card + spacing.xs,
    backgroundColor: palette.background,
  },
}));
