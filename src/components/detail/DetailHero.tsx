import { StyleSheet, View } from 'react-native';

import { COUNTER_UNITS } from '../../domain/records/eventDisplay';
import type { EventRecord } from '../../domain/records/recordTypes';
import { useNextOccurrence, useUnitSegment } from '../../hooks/useCounter';
import { useIsTextLarge } from '../../hooks/useIsTextLarge';
import { useCounterSchedule, useEventDisplay } from '../../hooks/useRecords';
import { useDevice, useLocale } from '../../hooks/useStores';
import { useUpdateDisplay } from '../../hooks/useUpdateDisplay';
import { useZeroCount } from '../../hooks/useZeroCount';
import { formatOccurrence, formatYearNumber } from '../../i18n/eventText';
import type { EventLook } from '../../theme/eventLook';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Celebration } from '../common/Celebration';
import { columnStyles } from '../common/Screen';
import { EventBackground } from '../event/EventBackground';
import { HeroCounter } from '../event/HeroCounter';

interface DetailHeroProps {
  event: EventRecord;
  look: EventLook;
  /** The height of the status bar and header, which are drawn over the artwork. */
  topInset: number;
}

export function DetailHero({ event, look, topInset }: DetailHeroProps) {
  const locale = useLocale();
  const deviceTimeZone = useDevice((device) => device.timeZone);
  const display = useEventDisplay(event.id);
  const updateDisplay = useUpdateDisplay(event.id);
  const segment = useUnitSegment(useCounterSchedule(event), display);
  const { hasTodayMark } = useNextOccurrence(event);
  const zeroCount = useZeroCount(segment);
  const color = look.theme.textColor;

  const { occurrence } = segment;
  const date = formatOccurrence(locale, occurrence, {
    allDay: event.allDay,
    dateStyle: 'full',
    deviceTimeZone,
  });
  const detail = hasTodayMark
    ? locale.t('counter.today')
    : formatYearNumber(locale, event, occurrence);
  const isTextLarge = useIsTextLarge();
  const leavesRoomForSun =
    !isTextLarge && segment.amounts.length === 1 && segment.phase === 'counting';
  const nextUnit = COUNTER_UNITS[COUNTER_UNITS.indexOf(display.unit) + 1] ?? COUNTER_UNITS[0];
  const unitSwitch = {
    accessibilityHint: locale.t('detail.switchUnitHint'),
    onPress: () => updateDisplay({ unit: nextUnit }),
  };

  return (
    <View style={{ paddingTop: topInset }}>
      <EventBackground
        look={look}
        layout={leavesRoomForSun ? 'hero' : 'backdrop'}
        bottomInset={radii.sheet}
      />
      <View style={[columnStyles.column, styles.content]}>
        {event.emoji !== '' && (
          <AppText aria-hidden color={color} maxFontSizeMultiplier={1.2} style={styles.emoji}>
            {event.emoji}
          </AppText>
        )}
        <AppText
          role="heading"
          variant="title"
          color={color}
          isCentered
          style={{ fontFamily: look.font.title }}
        >
          {event.title}
        </AppText>
        <AppText variant="label" color={color} isCentered>
          {detail ? locale.t('event.dateWithDetail', { date, detail }) : date}
        </AppText>
        <HeroCounter
          title={event.title}
          segment={segment}
          look={look}
          interaction={segment.phase === 'counting' ? unitSwitch : undefined}
        />
      </View>
      {zeroCount > 0 && <Celebration key={zeroCount} />}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: 2, paddingBottom: spacing.section + spacing.xs },
  emoji: { alignSelf: 'center', fontSize: 36, lineHeight: 46 },
});
