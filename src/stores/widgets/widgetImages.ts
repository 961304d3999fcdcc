import { WIDGET_FRAMES, type WidgetImage, type WidgetShape } from '../../domain/widgets/snapshot';
import { renderSvg } from '../../theme/artwork';
import type { EventLook } from '../../theme/eventLook';

const SHAPE_LAYOUTS = { small: 'tile', medium: 'card', large: 'backdrop' } as const;

/** FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

/** The name is derived from the content, so an existing file never needs to be drawn again. */
export function describeImage(
  { theme, photo }: EventLook,
  shape: WidgetShape,
  hasRing: boolean,
): WidgetImage {
  // A ring's text is in the centre, where the other small layout has the sun.
  const layout = hasRing && shape === 'small' ? 'backdrop' : SHAPE_LAYOUTS[shape];
  const idPrefix = `widget${hashText(`${theme.id}${theme.colors}${shape}${layout}`)}`;
  const svg = renderSvg(theme, { ...WIDGET_FRAMES[shape], layout, idPrefix });
  return { name: `${shape}-${hashText(JSON.stringify([svg, photo]))}.jpg`, shape, svg, photo };
}
