import { renderGradient } from './artwork';
import type { EventTheme } from './EventTheme';
import {
  type Glass,
  type Light,
  type MinimalMotif,
  renderGlass,
  renderLights,
  renderMinimal,
  renderNeon,
  renderNeonPulse,
} from './premiumArtwork';
import { INK, WHITE } from './tokens';

type ThemeBody = Omit<EventTheme, 'id'>;

function createNeonTheme(colors: [string, string], light: Light, accentColor: string): ThemeBody {
  return {
    pack: 'neon',
    colors,
    textColor: WHITE,
    accentColor,
    renderArtwork: (frame) => renderNeon(frame, colors, light),
    renderMotionLayer: (frame) => renderNeonPulse(frame, light),
  };
}

function createGlassTheme(glass: Glass): ThemeBody {
  return {
    pack: 'glass',
    colors: [glass.colors[1], glass.frostedColors[0]],
    textColor: WHITE,
    accentColor: glass.frostedColors[0],
    renderArtwork: (frame) => renderGlass(frame, glass),
  };
}

function createGradientTheme(colors: [string, string], lightColor: string): ThemeBody {
  return {
    pack: 'gradient',
    colors,
    textColor: WHITE,
    accentColor: colors[0],
    renderArtwork: (frame) =>
      renderGradient(frame, colors, frame.width * 0.8, frame.height) +
      renderLights(frame, 'light', [{ color: lightColor, x: 1, y: 0 }]),
    renderMotionLayer: (frame) =>
      renderLights(frame, 'motion', [
        { color: colors[1], x: 0.9, y: 0.1 },
        { color: lightColor, x: 0.25, y: 1 },
      ]),
  };
}

function createMinimalTheme(
  motif: MinimalMotif,
  palette: { color: string; lineColor: string; textColor: string; accentColor: string },
): ThemeBody {
  const { color, lineColor, textColor, accentColor } = palette;
  return {
    pack: 'minimal',
    colors: [color, color],
    textColor,
    accentColor,
    renderArtwork: (frame) => renderMinimal(frame, color, lineColor, motif),
  };
}

// Every colour that can be behind text gives `textColor` a contrast of 4.5:1.
const THEME_BODIES = {
  magenta: createNeonTheme(['#10031A', '#1E0526'], { color: '#FF2FC3', x: 0.9, y: 1 }, '#C2188F'),
  cyan: createNeonTheme(['#020D14', '#031A24'], { color: '#1FDDFF', x: 0.9, y: 0 }, '#087F99'),
  lime: createNeonTheme(['#050D03', '#0B1A05'], { color: '#8CF526', x: 0.5, y: 1.2 }, '#48800F'),
  frost: createGlassTheme({
    colors: ['#16225C', '#27346F'],
    orbs: [
      { color: '#7C9BFF', x: 0.88, y: 0.14 },
      { color: '#4FC3F7', x: 0.08, y: 0.98 },
    ],
    frostedColors: ['#3D54CC', '#175F99'],
  }),
  quartz: createGlassTheme({
    colors: ['#38195A', '#4C2C6B'],
    orbs: [
      { color: '#FF8FB3', x: 0.9, y: 0.88 },
      { color: '#BE8CFF', x: 0.1, y: 0.02 },
    ],
    frostedColors: ['#A33568', '#7141B8'],
  }),
  lagoon: createGlassTheme({
    colors: ['#07333D', '#14454F'],
    orbs: [
      { color: '#45E0BC', x: 0.72, y: 0 },
      { color: '#C5E86C', x: 0.16, y: 1.04 },
    ],
    frostedColors: ['#046B5C', '#3C6626'],
  }),
  ember: createGradientTheme(['#7A0C3E', '#D61F3A'], '#C94A00'),
  aurora: createGradientTheme(['#2A1A9E', '#1663D6'], '#00826E'),
  orchid: createGradientTheme(['#3F1687', '#9127D9'], '#D6217F'),
  paper: createMinimalTheme('rings', {
    color: '#F7EFDD',
    lineColor: '#DACDB0',
    textColor: INK,
    accentColor: '#857656',
  }),
  charcoal: createMinimalTheme('lines', {
    color: '#151515',
    lineColor: '#3A3A3A',
    textColor: WHITE,
    accentColor: '#6E6E6E',
  }),
  mist: createMinimalTheme('disc', {
    color: '#E3E8EA',
    lineColor: '#CBD4D8',
    textColor: INK,
    accentColor: '#5E727A',
  }),
};

export type PremiumThemeId = keyof typeof THEME_BODIES;

export const PREMIUM_THEMES: EventTheme[] = Object.entries(THEME_BODIES).map(([id, body]) => ({
  id,
  ...body,
}));
