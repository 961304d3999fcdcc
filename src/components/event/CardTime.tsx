import { StyleSheet, View } from 'react-native';

import type { UnitSegment } from '../../domain/units';
import { useLocale } from '../../hooks/useStores';
import { CLOCK_DIRECTION } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { listTimeParts, TimeDigits } from './TimeDigits';

interface CardTimeProps {
  segment: UnitSegment;
  color: string;
}

/** "03h 14m 08s", or "03:14:08" where right-to-left unit letters would break the digits' order. */
export function CardTime({ segment, color }: CardTimeProps) {
  const { t, isRightToLeft } = useLocale();
  const textProps = { color, maxFontSizeMultiplier: 1.5 };
  return (
    <View
      testID="counter-time"
      style={[styles.row, CLOCK_DIRECTION, !isRightToLeft && styles.spaced]}
    >
      {listTimeParts(segment).map((part, index) => (
        <View key={part} style={[styles.row, styles.part]}>
          {isRightToLeft && index > 0 && <AppText {...textProps}>:</AppText>}
          <TimeDigits {...textProps} segment={segment} part={part} style={styles.digits} />
          {!isRightToLeft && (
            <AppText {...textProps} variant="caption">
              {t(`counter.short.${part}`)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'baseline' },
  spaced: { gap: 6 },
  part: { gap: 1 },
  digits: { fontSize: 17 },
});
