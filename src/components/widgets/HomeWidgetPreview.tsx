import { View } from 'react-native';

import { listRotation } from '../../domain/widgets/readCounter';
import {
  type SnapshotWidget,
  WIDGET_FRAMES,
  type WidgetShape,
} from '../../domain/widgets/snapshot';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import { useCounterReading } from '../../hooks/useWidgets';
import type { SnapshotBuild } from '../../stores/widgets/buildSnapshot';
import { radii, shadows, spacing } from '../../theme/tokens';
import { FONT_FAMILIES } from '../../theme/typography';
import { Icon } from '../common/Icon';
import { getWidgetLabel } from './PreviewCounter';
import { PreviewText } from './PreviewParts';
import { SmallLayout } from './SmallLayout';
import { OtherEventRow, WideLayout } from './WideLayout';
import { WidgetBackground } from './WidgetBackground';

const MAX_OTHER_EVENT_COUNT = 3;

interface HomeWidgetPreviewProps {
  build: SnapshotBuild;
  widget: SnapshotWidget;
  shape: WidgetShape;
}

function LockedContent({ build, widget }: HomeWidgetPreviewProps) {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={[styles.content, styles.centered]}>
      <Icon name="lock-closed" size={26} tone="accent" />
      <PreviewText color={palette.text} font={FONT_FAMILIES.semibold} size={15}>
        {build.snapshot.strings.upgrade}
      </PreviewText>
      <PreviewText color={palette.textSecondary} size={13}>
        {getWidgetLabel(widget)}
      </PreviewText>
    </View>
  );
}

function WidgetContent(props: HomeWidgetPreviewProps) {
  const { build, widget, shape } = props;
  const styles = useStyles();
  const reading = useCounterReading(build.snapshot, widget);
  if (!reading) return <LockedContent {...props} />;

  const color = widget.look.textColor;
  const image = build.images.get(widget.look.images[shape] ?? '');
  const others = listRotation(build.snapshot, widget).slice(1);
  const listed = widget.listsOtherEvents ? others.slice(0, MAX_OTHER_EVENT_COUNT) : [];
  return (
    <>
      {image && <WidgetBackground image={image} />}
      <View style={styles.content}>
        {shape === 'small' ? (
          <SmallLayout widget={widget} reading={reading} />
        ) : (
          <WideLayout widget={widget} reading={reading} isLarge={shape === 'large'} />
        )}
        {listed.map((other) => (
          <OtherEventRow key={other.id} snapshot={build.snapshot} widget={other} color={color} />
        ))}
      </View>
      {others.length > 0 && (
        <View style={styles.nextButton}>
          <Icon name="chevron-forward-circle" size={20} color={color} />
        </View>
      )}
    </>
  );
}

/** Laid out at the widget's real size, then scaled to the width of its parent. */
export function HomeWidgetPreview(props: HomeWidgetPreviewProps) {
  const styles = useStyles();
  const frame = WIDGET_FRAMES[props.shape];
  const { size, onLayout } = useLayoutSize();
  const scale = size ? size.width / frame.width : 1;
  return (
    <View
      aria-hidden
      onLayout={onLayout}
      style={[styles.frame, styles.centered, { aspectRatio: frame.width / frame.height }]}
    >
      <View style={[styles.canvas, frame, { transform: [{ scale }] }]}>
        <WidgetContent {...props} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    width: '100%',
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  canvas: { position: 'absolute' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1, gap: 6, padding: spacing.lg },
  nextButton: { position: 'absolute', top: 14, end: 14 },
}));
