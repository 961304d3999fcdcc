import { StyleSheet, View } from 'react-native';

import type { UnitSegment } from '../../domain/units';
import { useLocale } from '../../hooks/useStores';
import { getAmountTexts, getPhaseText } from '../../i18n/counterText';
import type { EventLook } from '../../theme/eventLook';
import { CLOCK_DIRECTION, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { type CounterInteraction, SpokenCounter } from './SpokenCounter';
import { listTimeParts, TimeDigits } from './TimeDigits';

interface HeroCounterProps {
  title: string;
  segment: UnitSegment;
  look: EventLook;
  /** Makes the counter a button that switches its unit. */
  interaction?: CounterInteraction;
}

/** Keeps the numerals within a 320-point screen. */
function getNumeralSize(characterCount: number): number {
  return Math.min(88, Math.floor(400 / characterCount));
}

/** The large centred counter of Detail and of a shared event. */
export function HeroCounter({ title, segment, look, interaction }: HeroCounterProps) {
  const locale = useLocale();
  const color = look.theme.textColor;
  const phaseText = getPhaseText(locale, segment);
  const amountTexts = getAmountTexts(locale, segment);
  const fontSize = phaseText
    ? Math.max(30, getNumeralSize(phaseText.length + 1))
    : getNumeralSize(amountTexts.map(({ number }) => number).join('  ').length);
  const numeralProps = {
    color,
    isCentered: true,
    maxFontSizeMultiplier: 1,
    style: { fontFamily: look.font.numerals, fontSize, lineHeight: Math.round(fontSize * 1.2) },
  };

  return (
    <SpokenCounter title={title} segment={segment} interaction={interaction} style={styles.counter}>
      <View style={styles.amounts}>
        {phaseText ? (
          <AppText {...numeralProps}>{phaseText}</AppText>
        ) : (
          amountTexts.map(({ number, label }, index) => (
            <View key={label} style={styles.column}>
              <AppText {...numeralProps}>{number}</AppText>
              <View style={styles.label}>
                <AppText color={color} isCentered style={styles.shrinkable}>
                  {label}
                </AppText>
                {interaction && index === amountTexts.length - 1 && (
                  <Icon name="swap-horizontal" size={16} color={color} />
                )}
              </View>
            </View>
          ))
        )}
      </View>
      <View style={[styles.time, CLOCK_DIRECTION]}>
        {listTimeParts(segment).map((part) => (
          <View key={part} style={[styles.column, styles.timeColumn]}>
            <TimeDigits
              segment={segment}
              part={part}
              color={color}
              maxFontSizeMultiplier={1.4}
              style={[styles.digits, { fontFamily: look.font.numerals }]}
            />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.4} isCentered>
              {locale.t(`counter.long.${part}`)}
            </AppText>
          </View>
        ))}
      </View>
    </SpokenCounter>
  );
}

const styles = StyleSheet.create({
  counter: { alignItems: 'center', gap: spacing.xxl },
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'center',
    columnGap: spacing.xl,
    minHeight: 128,
  },
  column: { alignItems: 'center', flexShrink: 1 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: -spacing.xs },
  shrinkable: { flexShrink: 1 },
  time: { flexDirection: 'row', gap: spacing.md, minHeight: 53 },
  timeColumn: { minWidth: 60 },
  digits: { fontSize: 28, lineHeight: 36 },
});
