import type { ArtworkFrame, EventTheme } from './EventTheme';

export function renderSvg(theme: Pick<EventTheme, 'renderArtwork'>, frame: ArtworkFrame): string {
  const { width, height } = frame;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}" preserveAspectRatio="xMidYMax slice">` +
    `${theme.renderArtwork(frame)}</svg>`
  );
}

/** Fills the frame with a gradient that runs from its top-left corner to (`endX`, `endY`). */
export function renderGradient(
  { width, height, idPrefix }: ArtworkFrame,
  [startColor, endColor]: [string, string],
  endX: number,
  endY: number,
): string {
  return (
    `<defs><linearGradient id="${idPrefix}fill" gradientUnits="userSpaceOnUse" ` +
    `x1="0" y1="0" x2="${endX}" y2="${endY}"><stop offset="0" stop-color="${startColor}"/>` +
    `<stop offset="1" stop-color="${endColor}"/></linearGradient></defs>` +
    `<rect width="${width}" height="${height}" fill="url(#${idPrefix}fill)"/>`
  );
}
