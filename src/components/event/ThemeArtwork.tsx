import { memo, useId, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useLocale } from '../../hooks/useStores';
import { renderSvg } from '../../theme/artwork';
import type { EventLook } from '../../theme/eventLook';
import type { ArtworkFrame } from '../../theme/EventTheme';
import { ThemeMotion } from '../themes/ThemeMotion';

export interface ThemeArtworkProps extends Pick<ArtworkFrame, 'layout' | 'bottomInset'> {
  theme: EventLook['theme'];
}

/** Fills its parent. It is mirrored with the text in right-to-left languages. */
export const ThemeArtwork = memo(function ThemeArtwork({
  theme,
  layout,
  bottomInset,
}: ThemeArtworkProps) {
  const { isRightToLeft } = useLocale();
  const { size, onLayout } = useLayoutSize();
  const idPrefix = useId().replace(/\W/g, '');
  const xml = useMemo(
    () => size && renderSvg(theme, { ...size, layout, bottomInset, idPrefix }),
    [theme, size, layout, bottomInset, idPrefix],
  );

  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[
        StyleSheet.absoluteFill,
        { backgroundColor: theme.colors[0] },
        isRightToLeft && styles.mirrored,
      ]}
    >
      {xml && <SvgXml xml={xml} width="100%" height="100%" />}
      {size && <ThemeMotion theme={theme} frame={{ ...size, layout, bottomInset }} />}
    </View>
  );
});

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
