import type { Ref } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, shadows, spacing } from '../../theme/tokens';
import { SpokenCounter } from '../event/SpokenCounter';
import { CARD_LAYOUTS, CARD_WIDTH, getCaptureWidth } from './cardLayout';
import { ShareCard, type ShareCardProps } from './ShareCard';

interface CardPreviewProps extends ShareCardProps {
  /** Receives the view to capture. */
  captureRef: Ref<View>;
}

/** Leaves room for the controls below. */
const MAX_HEIGHT_FRACTION = 0.42;

export function CardPreview({ captureRef, ...card }: CardPreviewProps) {
  const window = useWindowDimensions();
  const height = Math.min(window.width - 2 * spacing.screen, window.height * MAX_HEIGHT_FRACTION);
  const width = (height * CARD_WIDTH) / CARD_LAYOUTS[card.format].height;

  return (
    <View>
      {/* A capture has only its view's own pixels, so a full-size copy is laid out out of sight. */}
      <View aria-hidden testID="captured-card" style={styles.clipped}>
        <ShareCard {...card} ref={captureRef} width={getCaptureWidth(PixelRatio.get())} />
      </View>
      <SpokenCounter title={card.event.title} segment={card.segment} style={styles.preview}>
        <ShareCard {...card} width={width} />
      </SpokenCounter>
    </View>
  );
}

const styles = StyleSheet.create({
  clipped: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
  preview: {
    alignSelf: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
    boxShadow: shadows.card,
  },
});
