import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { INK, WHITE } from './tokens';

extend([a11yPlugin]);

/** WCAG's 4.5:1, with a margin for rounding in gradients. */
const MIN_TEXT_CONTRAST = 4.7;

export function getContrast(first: string, second: string): number {
  return colord(first).contrast(second);
}

export function withOpacity(color: string, opacity: number): string {
  return colord(color).alpha(opacity).toRgbString();
}

/** White or ink, whichever reads better on the worst of `backgroundColors`. */
export function pickTextColor(backgroundColors: string[]): string {
  const getWorstContrast = (textColor: string) =>
    Math.min(...backgroundColors.map((color) => getContrast(color, textColor)));
  return getWorstContrast(WHITE) >= getWorstContrast(INK) ? WHITE : INK;
}

/** Darkens or lightens `color` just enough for it to be readable with `otherColor`. */
export function ensureContrast(color: string, otherColor: string): string {
  const step = colord(otherColor).isLight() ? -0.01 : 0.01;
  let adjusted = colord(color);
  while (adjusted.contrast(otherColor) < MIN_TEXT_CONTRAST) adjusted = adjusted.lighten(step);
  return adjusted.toHex();
}
