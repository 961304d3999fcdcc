import { renderGradient } from './artwork';
import type { ArtworkFrame } from './EventTheme';

export interface Ridge {
  color: string;
  /** Evenly spaced from left to right; 0 is the bottom and 1 the horizon. */
  heights: number[];
}

export interface Landscape {
  sky: [string, string];
  /** From far to near. */
  ridges: [Ridge, Ridge, Ridge];
  /** 0 gives straight slopes and sharp peaks; 0.5 gives round hills. */
  smoothness: number;
  sun: { color: string; glowColor: string; isCrescent?: boolean };
  /** The sun's centre as a fraction of the width, for each layout. */
  sunX: Record<Exclude<ArtworkFrame['layout'], 'backdrop'>, number>;
  /** The sun's centre above the horizon, in radii. */
  sunElevation: number;
  starCount: number;
}

/** `starCount` applies to a square with this side, which has the area of a card. */
const CARD_SIZE = 220;

const round = (value: number) => Math.round(value * 10) / 10;

function getProportions({ layout, width, height }: ArtworkFrame) {
  if (layout === 'card') return { groundHeight: 62, sunRadius: 12 };
  if (layout === 'hero') return { groundHeight: 118, sunRadius: 17 };
  if (layout === 'backdrop') return { groundHeight: Math.min(150, height * 0.32), sunRadius: 0 };
  return { groundHeight: height * 0.44, sunRadius: Math.min(width, height) * 0.11 };
}

function renderRidge(frame: ArtworkFrame, { color, heights }: Ridge, smoothness: number): string {
  const { groundHeight } = getProportions(frame);
  const baseY = frame.height - (frame.bottomInset ?? 0);
  const stepX = frame.width / (heights.length - 1);
  const getY = (index: number) =>
    baseY - groundHeight * (heights[Math.max(0, Math.min(index, heights.length - 1))] ?? 0);
  // Catmull-Rom tangents, scaled by `smoothness`.
  const getRise = (index: number) => ((getY(index + 1) - getY(index - 1)) * smoothness) / 3;
  const run = (2 * stepX * smoothness) / 3;

  const curves = heights.slice(1).map((_, index) => {
    const [startX, endX] = [index * stepX, (index + 1) * stepX];
    const points = [
      [startX + run, getY(index) + getRise(index)],
      [endX - run, getY(index + 1) - getRise(index + 1)],
      [endX, getY(index + 1)],
    ];
    return `C${points.flat().map(round).join(' ')}`;
  });
  return `<path fill="${color}" d="M0 ${round(getY(0))}${curves.join('')}V${frame.height}H0Z"/>`;
}

function renderSun(frame: ArtworkFrame, { sun, sunX, sunElevation }: Landscape, horizonY: number) {
  if (frame.layout === 'backdrop') return '';
  const { sunRadius } = getProportions(frame);
  const x = round(frame.width * sunX[frame.layout]);
  const y = round(horizonY - sunElevation * sunRadius);
  const renderCircle = (scale: number, color: string, opacity: number) =>
    `<circle cx="${x}" cy="${y}" r="${round(sunRadius * scale)}" fill="${color}" opacity="${opacity}"/>`;

  const radius = round(sunRadius);
  const disc = sun.isCrescent
    ? `<path fill="${sun.color}" transform="rotate(-25 ${x} ${y})" d="M${x} ${y - radius}` +
      `a${radius} ${radius} 0 1 0 0 ${2 * radius}a${round(radius * 0.45)} ${radius} 0 1 1 0 ${-2 * radius}Z"/>`
    : renderCircle(1, sun.color, 1);
  return renderCircle(2.5, sun.glowColor, 0.14) + renderCircle(1.65, sun.glowColor, 0.34) + disc;
}

/** A low-discrepancy sequence spreads the stars evenly, and identically on every render. */
function renderStars(frame: ArtworkFrame, { sun, starCount }: Landscape, horizonY: number) {
  const count = Math.round((starCount * Math.sqrt(frame.width * frame.height)) / CARD_SIZE);
  const stars = Array.from({ length: count }, (_, index) => {
    const x = frame.width * ((0.31 + index * 0.754878 + (index % 3) * 0.043) % 1);
    const y = horizonY * 0.85 * ((0.17 + index * 0.56984 + (index % 5) * 0.037) % 1);
    const radius = 0.45 + (index % 4) * 0.15;
    return `M${round(x)} ${round(y)}a${round(radius)} ${round(radius)} 0 1 0 .01 0Z`;
  });
  return count > 0 ? `<path fill="${sun.color}" opacity="0.42" d="${stars.join('')}"/>` : '';
}

export function renderLandscape(landscape: Landscape, frame: ArtworkFrame): string {
  const horizonY = frame.height - (frame.bottomInset ?? 0) - getProportions(frame).groundHeight;
  return [
    renderGradient(frame, landscape.sky, 0, round(horizonY * 1.1)),
    renderStars(frame, landscape, horizonY),
    renderSun(frame, landscape, horizonY),
    ...landscape.ridges.map((ridge) => renderRidge(frame, ridge, landscape.smoothness)),
  ].join('');
}
