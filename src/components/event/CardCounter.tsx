import { StyleSheet, View } from 'react-native';

import type { UnitSegment } from '../../domain/units';
import { useLocale } from '../../hooks/useStores';
import { getAmountTexts, getPhaseText } from '../../i18n/counterText';
import type { EventLook } from '../../theme/eventLook';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { CardTime } from './CardTime';

interface CardCounterProps {
  segment: UnitSegment;
  look: EventLook;
}

/** The bottom row of a card: "12 days to go" and "03h 14m 08s". */
export function CardCounter({ segment, look }: CardCounterProps) {
  const locale = useLocale();
  const phaseText = getPhaseText(locale, segment);
  const amountTexts = getAmountTexts(locale, segment);
  const textProps = { color: look.theme.textColor, maxFontSizeMultiplier: 1.5 };
  const isCompact = phaseText ? segment.phase !== 'today' : amountTexts.length > 1;
  const numeralStyle = [
    isCompact ? styles.compactNumerals : styles.numerals,
    { fontFamily: look.font.numerals },
  ];

  return (
    <View style={styles.row}>
      <AppText {...textProps} style={[numeralStyle, styles.amounts]}>
        {phaseText ??
          amountTexts.map(({ number, label }, index) => (
            <AppText key={label} {...textProps} style={numeralStyle}>
              {number}
              <AppText {...textProps} variant="label" style={styles.inlineLabel}>
                {index < amountTexts.length - 1 ? `\u2002${label}\u2002` : `\u2002${label}`}
              </AppText>
            </AppText>
          ))}
      </AppText>
      <CardTime segment={segment} color={look.theme.textColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  amounts: { flexGrow: 1, flexShrink: 1 },
  numerals: { fontSize: 44, lineHeight: 54, fontVariant: ['tabular-nums'] },
  compactNumerals: { fontSize: 26, lineHeight: 38 },
  // A nested text's line height would otherwise replace that of the numerals.
  inlineLabel: { lineHeight: undefined },
});
