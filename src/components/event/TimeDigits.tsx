import { getTimeParts, type TimeParts } from '../../domain/counter';
import type { UnitSegment } from '../../domain/units';
import { useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { AppText, type AppTextProps } from '../common/AppText';

interface TimeDigitsProps extends AppTextProps {
  segment: UnitSegment;
  part: keyof TimeParts;
}

/** The parts that tick after the segment's amounts. */
export function listTimeParts({ isTicking, amounts }: UnitSegment): (keyof TimeParts)[] {
  if (!isTicking) return [];
  return amounts[0].unit === 'hours' ? ['minutes', 'seconds'] : ['hours', 'minutes', 'seconds'];
}

/** Two digits that subscribe to the clock themselves, so a tick renders only those that change. */
export function TimeDigits({ segment, part, style, ...textProps }: TimeDigitsProps) {
  const { formatTwoDigits } = useLocale();
  const value = useTick((nowMs) => getTimeParts(segment, nowMs)[part]);
  return (
    <AppText
      {...textProps}
      testID={`counter-${part}`}
      style={[{ fontVariant: ['tabular-nums'] }, style]}
    >
      {formatTwoDigits(value)}
    </AppText>
  );
}
