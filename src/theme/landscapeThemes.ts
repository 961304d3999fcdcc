import type { EventTheme } from './EventTheme';
import { type Landscape, renderLandscape } from './landscapeArtwork';
import { WHITE } from './tokens';

// Skies and ridges are dark enough for white text at 4.5:1. The brighter horizon colour appears
// only in the sun's halos, which are clear of the text.
const LANDSCAPES = {
  sage: {
    sky: ['#2A4736', '#4E7359'],
    ridges: [
      { color: '#3F644D', heights: [0.62, 0.8, 0.7, 0.86, 0.98, 0.8] },
      { color: '#31523F', heights: [0.36, 0.3, 0.56, 0.6, 0.4, 0.52] },
      { color: '#223C2E', heights: [0.26, 0.34, 0.16, 0.12, 0.28, 0.36] },
    ],
    smoothness: 0.5,
    sun: { color: '#EEF3D9', glowColor: '#9DBE9F' },
    sunX: { card: 0.82, hero: 0.87, tile: 0.68 },
    sunElevation: 0.3,
    starCount: 0,
  },
  dusk: {
    sky: ['#353163', '#A6524E'],
    ridges: [
      { color: '#774868', heights: [0.6, 0.92, 0.66, 0.8, 1.08, 0.72, 0.9, 1.1, 0.76, 1.02, 0.8] },
      { color: '#543B60', heights: [0.52, 0.36, 0.62, 0.44, 0.34, 0.66, 0.42, 0.56, 0.38] },
      { color: '#322A4C', heights: [0.14, 0.32, 0.12, 0.26, 0.1, 0.22, 0.34] },
    ],
    smoothness: 0.1,
    sun: { color: '#FFE0B5', glowColor: '#F09A78' },
    sunX: { card: 0.8, hero: 0.86, tile: 0.76 },
    sunElevation: 0.2,
    starCount: 14,
  },
  ocean: {
    sky: ['#103F63', '#21738B'],
    ridges: [
      { color: '#18607F', heights: [0.9, 0.9] },
      { color: '#124F70', heights: [0.5, 0.62, 0.5, 0.62, 0.5, 0.62, 0.5, 0.62, 0.5, 0.62, 0.5] },
      { color: '#0C3A57', heights: [0.34, 0.18, 0.34, 0.18, 0.34, 0.18, 0.34, 0.18] },
    ],
    smoothness: 0.55,
    sun: { color: '#E4F7F2', glowColor: '#6CC4CE' },
    sunX: { card: 0.74, hero: 0.13, tile: 0.5 },
    sunElevation: -0.1,
    starCount: 0,
  },
  night: {
    sky: ['#0E1630', '#33467C'],
    ridges: [
      { color: '#27386A', heights: [0.5, 0.74, 1.2, 0.72, 0.96, 0.6, 0.78, 0.5] },
      { color: '#1B2952', heights: [0.7, 0.4, 0.52, 0.3, 0.62, 0.36, 0.28, 0.58, 0.4] },
      { color: '#101A39', heights: [0.2, 0.1, 0.3, 0.12, 0.2, 0.3] },
    ],
    smoothness: 0,
    sun: { color: '#F4F1DE', glowColor: '#6478B4', isCrescent: true },
    sunX: { card: 0.89, hero: 0.88, tile: 0.7 },
    sunElevation: 0.7,
    starCount: 34,
  },
  dune: {
    sky: ['#70321F', '#A5551E'],
    ridges: [
      { color: '#8E451D', heights: [0.98, 0.62, 0.84, 1.04] },
      { color: '#75371A', heights: [0.24, 0.72, 0.46, 0.22] },
      { color: '#562715', heights: [0.4, 0.14, 0.16, 0.5] },
    ],
    smoothness: 0.5,
    sun: { color: '#FFF0CF', glowColor: '#F0AD62' },
    sunX: { card: 0.7, hero: 0.12, tile: 0.36 },
    sunElevation: 0.35,
    starCount: 0,
  },
  rose: {
    sky: ['#672948', '#AA4B63'],
    ridges: [
      {
        color: '#8F3E5B',
        heights: [0.66, 0.68, 1, 1.02, 0.7, 0.66, 0.68, 0.9, 0.92, 0.7, 0.72, 0.9, 0.94],
      },
      { color: '#75324F', heights: [0.58, 0.56, 0.36, 0.34, 0.56, 0.58, 0.56, 0.34, 0.36, 0.5] },
      { color: '#55253F', heights: [0.12, 0.26, 0.24, 0.1, 0.14, 0.28] },
    ],
    smoothness: 0.3,
    sun: { color: '#FFE9E2', glowColor: '#EE9FA6' },
    sunX: { card: 0.79, hero: 0.88, tile: 0.74 },
    sunElevation: 0.1,
    starCount: 8,
  },
} satisfies Record<string, Landscape>;

export type LandscapeId = keyof typeof LANDSCAPES;

export const LANDSCAPE_IDS = Object.keys(LANDSCAPES) as LandscapeId[];

export const LANDSCAPE_THEMES = Object.fromEntries(
  LANDSCAPE_IDS.map((id): [LandscapeId, EventTheme] => [
    id,
    {
      id,
      pack: 'landscapes',
      colors: LANDSCAPES[id].sky,
      textColor: WHITE,
      accentColor: LANDSCAPES[id].ridges[0].color,
      renderArtwork: (frame) => renderLandscape(LANDSCAPES[id], frame),
    },
  ]),
) as Record<LandscapeId, EventTheme>;
