import { type Ref, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { getTimeParts } from '../../domain/counter';
import type { EventRecord } from '../../domain/records/recordTypes';
import type { UnitSegment } from '../../domain/units';
import { useEventLook } from '../../hooks/useEventLook';
import { useLocale } from '../../hooks/useStores';
import { useTick } from '../../hooks/useTick';
import { getAmountTexts, getPhaseText } from '../../i18n/counterText';
import { renderSvg } from '../../theme/artwork';
import type { EventLook } from '../../theme/eventLook';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { EventBackground } from '../event/EventBackground';
import {
  CARD_LAYOUTS,
  CARD_WIDTH,
  type CardFormat,
  getNumeralSize,
  getTitleSize,
} from './cardLayout';
import { Watermark } from './Watermark';

export interface ShareCardProps {
  event: EventRecord;
  segment: UnitSegment;
  format: CardFormat;
  hasWatermark: boolean;
}

interface CardArtworkProps {
  theme: EventLook['theme'];
  format: CardFormat;
  layout: 'hero' | 'backdrop';
}

/** Drawn at the design size and stretched, so that the preview and the image are identical. */
function CardArtwork({ theme, format, layout }: CardArtworkProps) {
  const idPrefix = useId().replace(/\W/g, '');
  const xml = useMemo(() => {
    const { height, horizonInset: bottomInset } = CARD_LAYOUTS[format];
    return renderSvg(theme, { idPrefix, layout, width: CARD_WIDTH, height, bottomInset });
  }, [theme, format, layout, idPrefix]);
  return (
    <View style={StyleSheet.absoluteFill}>
      <SvgXml xml={xml} width="100%" height="100%" />
    </View>
  );
}

/** "0 days" says little in a still image, so the first and last day count hours. */
function useCardSegment(segment: UnitSegment): UnitSegment {
  const hours = useTick((nowMs) => getTimeParts(segment, nowMs).hours);
  const isWithinDay = segment.isTicking && segment.amounts.every(({ count }) => count === 0);
  return isWithinDay && hours > 0
    ? { ...segment, amounts: [{ unit: 'hours', count: hours }] }
    : segment;
}

/** The shared image. Its text ignores the system's font scale. */
export function ShareCard({
  ref,
  width,
  event,
  segment,
  format,
  hasWatermark,
}: ShareCardProps & { ref?: Ref<View>; width: number }) {
  const locale = useLocale();
  const look = useEventLook(event);
  const layout = CARD_LAYOUTS[format];
  const scale = width / CARD_WIDTH;
  const color = look.theme.textColor;

  const phaseText = getPhaseText(locale, segment);
  const amounts = getAmountTexts(locale, useCardSegment(segment));
  const numeralSize = getNumeralSize(
    format,
    phaseText ?? amounts.map(({ number }) => number).join('  '),
  );

  // A wide counter would run into the sun, which a backdrop does not have.
  const artworkLayout = amounts.length > 1 || segment.phase === 'notStarted' ? 'backdrop' : 'hero';

  function renderText(
    text: string,
    size: number,
    fontFamily: string = FONT_FAMILIES.regular,
    lineHeight = 1.35,
  ) {
    const style = { fontFamily, fontSize: size * scale, lineHeight: size * scale * lineHeight };
    return (
      <AppText color={color} isCentered allowFontScaling={false} numberOfLines={4} style={style}>
        {text}
      </AppText>
    );
  }

  return (
    // Android cannot capture a view that it has optimised away.
    <View
      ref={ref}
      collapsable={false}
      style={{ width, height: layout.height * scale, backgroundColor: look.theme.colors[0] }}
    >
      {look.photo ? (
        <EventBackground look={look} layout="hero" />
      ) : (
        <CardArtwork theme={look.theme} format={format} layout={artworkLayout} />
      )}
      <View
        style={[
          styles.content,
          { paddingHorizontal: 28 * scale, paddingBottom: (layout.bottomInset + 56) * scale },
        ]}
      >
        {event.emoji !== '' && renderText(event.emoji, layout.emoji)}
        {renderText(event.title, getTitleSize(format, event.title), look.font.title)}
        {renderText(locale.formatDate(segment.occurrence.localMs, 'long'), layout.label - 3)}
        {phaseText ? (
          renderText(phaseText, numeralSize, look.font.numerals)
        ) : (
          <View style={[styles.amounts, { gap: 18 * scale }]}>
            {amounts.map(({ number, label }) => (
              <View key={label} style={styles.amount}>
                {renderText(number, numeralSize, look.font.numerals, 1.18)}
                {renderText(label, layout.label)}
              </View>
            ))}
          </View>
        )}
      </View>
      {hasWatermark && (
        <View style={[styles.watermark, { bottom: (layout.bottomInset + 14) * scale }]}>
          <Watermark color={color} scale={scale} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
  amounts: { flexDirection: 'row', justifyContent: 'center' },
  amount: { flexShrink: 1 },
  watermark: { position: 'absolute', width: '100%' },
});
