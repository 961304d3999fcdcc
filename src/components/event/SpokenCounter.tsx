import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { getTimeParts } from '../../domain/counter';
import type { UnitSegment } from '../../domain/units';
import { useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { getSpokenCounter, getSpokenTime } from '../../i18n/counterText';
import { Touchable, type TouchableProps } from '../common/Touchable';

export type CounterInteraction = Omit<TouchableProps, 'label' | 'style' | 'children'>;

interface SpokenCounterProps {
  title: string;
  segment: UnitSegment;
  /** Makes the counter a button. */
  interaction?: CounterInteraction;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One element for a screen reader, labelled "12 days, 3 hours until Trip". */
export function SpokenCounter({
  title,
  segment,
  interaction,
  style,
  children,
}: SpokenCounterProps) {
  const locale = useLocale();
  const hours = useTick((nowMs) => getTimeParts(segment, nowMs).hours);
  const minutes = useTick((nowMs) => {
    const { unit, count } = getSpokenTime(segment, getTimeParts(segment, nowMs));
    return unit === 'minutes' ? count : 0;
  });
  const label = getSpokenCounter(locale, title, segment, { hours, minutes, seconds: 0 });

  return interaction ? (
    <Touchable {...interaction} label={label} style={style}>
      {children}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={style}>
      {children}
    </View>
  );
}
