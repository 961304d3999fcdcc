import { renderAsync } from '@resvg/resvg-js';

import { getSharedAppearance } from '../../../src/domain/sharing/publicEvent';
import type { PublicEvent } from '../../../src/domain/sharing/shareLink';
import { renderSvg } from '../../../src/theme/artwork';
import { getEventLook } from '../../../src/theme/eventLook';

/** The size that Open Graph recommends. */
export const THEME_IMAGE_SIZE = { width: 1200, height: 630 };

const COLORS_PATTERN = /^[0-9a-f]{6}(-[0-9a-f]{6})?$/i;

/** A theme's id, or its custom colours. The image holds nothing of the event, so it is cacheable. */
export function getThemeImageName({ id, colors }: PublicEvent['theme']): string {
  return colors.length > 0 ? colors.map((color) => color.slice(1)).join('-') : id;
}

/** Link previews do not accept SVG. An unknown `name` gives the default theme. */
export async function renderThemeImage(name: string): Promise<Buffer> {
  const colors = COLORS_PATTERN.test(name) ? name.split('-').map((hex) => `#${hex}`) : [];
  const { theme } = getEventLook(getSharedAppearance({ id: name, fontId: 'sans', colors }), true);
  const svg = renderSvg(theme, { idPrefix: 'preview', layout: 'tile', width: 400, height: 210 });

  const image = await renderAsync(svg, {
    fitTo: { mode: 'width', value: THEME_IMAGE_SIZE.width },
    font: { loadSystemFonts: false },
  });
  return image.asPng();
}
