import { renderGradient } from './artwork';
import type { ArtworkFrame } from './EventTheme';
import { WHITE } from './tokens';

// There are no SVG filters here: gradients and stacked strokes draw the same on every surface.

/** `x` and `y` are fractions of the frame. */
export interface Light {
  color: string;
  x: number;
  y: number;
}

const round = (value: number) => Math.round(value * 10) / 10;

/** A card and a tile have edges of their own. The other layouts run to the screen's edges. */
function hasEdges({ layout }: ArtworkFrame): boolean {
  return layout === 'card' || layout === 'tile';
}

function renderInsetRect({ width, height }: ArtworkFrame, inset: number, attributes: string) {
  const radius = Math.max(0, Math.min(20, Math.min(width, height) / 2) - inset);
  return (
    `<rect x="${inset}" y="${inset}" width="${round(width - 2 * inset)}" ` +
    `height="${round(height - 2 * inset)}" rx="${round(radius)}" ${attributes}/>`
  );
}

function renderCircle(frame: ArtworkFrame, { x, y }: Light, radius: number, attributes: string) {
  const centreY = (frame.height - (frame.bottomInset ?? 0)) * y;
  return `<circle cx="${round(frame.width * x)}" cy="${round(centreY)}" r="${round(radius)}" ${attributes}/>`;
}

function renderGlow(frame: ArtworkFrame, name: string, light: Light, radius: number, opacity = 1) {
  const id = `${frame.idPrefix}${name}`;
  const renderStop = (offset: number, share: number) =>
    `<stop offset="${offset}" stop-color="${light.color}" stop-opacity="${opacity * share}"/>`;
  return (
    `<defs><radialGradient id="${id}">${renderStop(0, 1)}${renderStop(0.35, 0.75)}` +
    `${renderStop(0.7, 0.25)}${renderStop(1, 0)}</radialGradient></defs>` +
    renderCircle(frame, light, radius, `fill="url(#${id})"`)
  );
}

function getMeanSize({ width, height }: ArtworkFrame): number {
  return Math.sqrt(width * height);
}

/** A tube along the edges, or two arcs at the sides of a full-screen layout. */
function renderTube(frame: ArtworkFrame, color: string, strokes: [number, number][]): string {
  return strokes
    .map(([strokeWidth, opacity]) => {
      const stroke = `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-opacity="${opacity}"`;
      if (hasEdges(frame)) return renderInsetRect(frame, 3, stroke);
      return (
        renderCircle(frame, { color, x: -0.2, y: 0.86 }, frame.width * 0.3, stroke) +
        renderCircle(frame, { color, x: 1.27, y: 0.5 }, frame.width * 0.34, stroke)
      );
    })
    .join('');
}

const TUBE_HALO_WIDTHS = [34, 27, 21, 16, 12, 9, 6];

export function renderNeon(frame: ArtworkFrame, colors: [string, string], light: Light): string {
  return (
    renderGradient(frame, colors, 0, frame.height) +
    renderGlow(frame, 'glow', light, getMeanSize(frame) * 0.8, 0.2) +
    renderTube(frame, light.color, [
      ...TUBE_HALO_WIDTHS.map((width): [number, number] => [width, 0.045]),
      [4.5, 0.3],
      [2.2, 1],
    ]) +
    renderTube(frame, WHITE, [[0.7, 0.7]])
  );
}

export function renderNeonPulse(frame: ArtworkFrame, { color }: Light): string {
  return renderTube(
    frame,
    color,
    TUBE_HALO_WIDTHS.slice(1).map((width) => [width, 0.04]),
  );
}

export interface Glass {
  colors: [string, string];
  /** Behind the pane, and visible only around its edge. */
  orbs: [Light, Light];
  /** The orbs as seen through the pane, dark enough for white text. */
  frostedColors: [string, string];
}

export function renderGlass(frame: ArtworkFrame, { colors, orbs, frostedColors }: Glass): string {
  const size = getMeanSize(frame);
  const id = frame.idPrefix;
  const edge = `stroke="url(#${id}edge)" stroke-width="1.2"`;
  const background =
    renderGradient(frame, colors, frame.width * 0.6, frame.height) +
    `<defs><linearGradient id="${id}edge" x1="0" y1="0" x2="1" y2="1">` +
    `<stop offset="0" stop-color="${WHITE}" stop-opacity="0.6"/>` +
    `<stop offset="0.5" stop-color="${WHITE}" stop-opacity="0.12"/>` +
    `<stop offset="1" stop-color="${WHITE}" stop-opacity="0.4"/></linearGradient></defs>`;
  const frostedOrbs = [
    renderGlow(frame, 'first', { ...orbs[0], color: frostedColors[0] }, size * 0.72),
    renderGlow(frame, 'second', { ...orbs[1], color: frostedColors[1] }, size * 0.56),
  ].join('');
  const sheen = `fill="${WHITE}" fill-opacity="0.07"`;

  if (!hasEdges(frame)) {
    const discs = [
      renderCircle(frame, { ...orbs[0], x: 1.14, y: 0.56 }, frame.width * 0.26, `${sheen} ${edge}`),
      renderCircle(frame, { ...orbs[1], x: -0.1, y: 0.86 }, frame.width * 0.22, `${sheen} ${edge}`),
    ];
    return background + frostedOrbs + discs.join('');
  }

  const inset = 6;
  return (
    background +
    renderGlow(frame, 'firstRim', orbs[0], size * 0.95) +
    renderGlow(frame, 'secondRim', orbs[1], size * 0.7) +
    `<defs><clipPath id="${id}pane">${renderInsetRect(frame, inset, '')}</clipPath></defs>` +
    renderInsetRect(frame, inset, `fill="${colors[1]}"`) +
    `<g clip-path="url(#${id}pane)">${frostedOrbs}</g>` +
    renderInsetRect(frame, inset, `${sheen} ${edge}`)
  );
}

export function renderLights(frame: ArtworkFrame, name: string, lights: Light[]): string {
  const radius = Math.max(frame.width, frame.height) * 0.62;
  return lights.map((light, index) => renderGlow(frame, name + index, light, radius)).join('');
}

export type MinimalMotif = 'rings' | 'disc' | 'lines';

export function renderMinimal(
  frame: ArtworkFrame,
  color: string,
  lineColor: string,
  motif: MinimalMotif,
): string {
  const size = Math.min(frame.width, frame.height);
  const stroke = `fill="none" stroke="${lineColor}" stroke-width="1"`;
  const corner = { color, x: 1, y: 1 };
  const bottomY = frame.height - (frame.bottomInset ?? 0);
  const motifs: Record<MinimalMotif, string[]> = {
    rings: [0.2, 0.32, 0.44, 0.56].map((scale) =>
      renderCircle(frame, corner, size * scale, stroke),
    ),
    disc: [renderCircle(frame, { color, x: 0.94, y: 0.62 }, size * 0.3, `fill="${lineColor}"`)],
    lines: [0.16, 0.28, 0.4, 0.52, 0.64].map(
      (scale) =>
        `<path d="M${frame.width} ${round(bottomY - size * scale)}l${-frame.height} ${frame.height}" ${stroke}/>`,
    ),
  };
  return (
    `<rect width="${frame.width}" height="${frame.height}" fill="${color}"/>` +
    motifs[motif].join('') +
    (hasEdges(frame) ? renderInsetRect(frame, 0.5, stroke) : '')
  );
}
