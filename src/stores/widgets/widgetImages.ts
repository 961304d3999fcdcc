import { WIDGET_FRAMES, type WidgetImage, type WidgetShape } from '../../domain/widgets/snapshot';
import { renderSvg } from '../../theme/artwork';
import type { EventLook } from '../../theme/eventLook';

/** The insets lift the sun clear of the timer and, in the large size, of the list. */
const SHAPE_LAYOUTS = {
  small: { layout: 'tile', bottomInset: 0 },
  medium: { layout: 'card', bottomInset: 22 },
  large: { layout: 'card', bottomInset: 196 },
} as const;

/** FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

interface ImageOptions {
  /** Whether the small size has text where its sun would be. */
  hasWideHeadline: boolean;
  isRightToLeft: boolean;
}

/** The name is derived from the content, so an existing file never needs to be drawn again. */
export function describeImage(
  { theme, photo }: EventLook,
  shape: WidgetShape,
  { hasWideHeadline, isRightToLeft }: ImageOptions,
): WidgetImage {
  const layout = hasWideHeadline && shape === 'small' ? 'backdrop' : SHAPE_LAYOUTS[shape].layout;
  const idPrefix = `widget${hashText(`${theme.id}${theme.colors}${shape}${layout}`)}`;
  const frame = { ...WIDGET_FRAMES[shape], ...SHAPE_LAYOUTS[shape], layout, idPrefix } as const;

  // The artwork is mirrored with the text, so that its bright details stay clear of it.
  const artwork = isRightToLeft
    ? `<g transform="matrix(-1 0 0 1 ${frame.width} 0)">${theme.renderArtwork(frame)}</g>`
    : theme.renderArtwork(frame);
  const svg = renderSvg({ renderArtwork: () => artwork }, frame);
  return { name: `${shape}-${hashText(JSON.stringify([svg, photo]))}.jpg`, shape, svg, photo };
}
