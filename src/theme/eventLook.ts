import { DEFAULT_THEME_ID, type EventAppearance } from '../domain/records/event';
import { renderGradient } from './artwork';
import { ensureContrast, pickTextColor, withOpacity } from './contrast';
import type { EventTheme } from './EventTheme';
import { LANDSCAPE_THEMES } from './landscapeThemes';
import { PREMIUM_THEMES } from './premiumThemes';
import { BLACK, WHITE } from './tokens';
import { type EventFont, getEventFont } from './typography';

/** What an event is drawn with. */
export interface EventLook {
  theme: Omit<EventTheme, 'pack'>;
  font: EventFont;
  photo: { path: string; scrimColor: string } | null;
}

/** These give 4.5:1 even over a pure white or pure black part of the photo. */
const DARK_SCRIM = withOpacity(BLACK, 0.55);
const LIGHT_SCRIM = withOpacity(WHITE, 0.52);

/** A premium theme without the entitlement, or an unknown one, is displayed as the default. */
export function getDisplayedTheme(themeId: string, isPremium: boolean): EventTheme {
  const available = [...Object.values(LANDSCAPE_THEMES), ...(isPremium ? PREMIUM_THEMES : [])];
  return available.find(({ id }) => id === themeId) ?? LANDSCAPE_THEMES[DEFAULT_THEME_ID];
}

function createCustomTheme(startColor: string, endColor: string): EventLook['theme'] {
  const textColor = pickTextColor([startColor, endColor]);
  const colors: [string, string] = [
    ensureContrast(startColor, textColor),
    ensureContrast(endColor, textColor),
  ];
  return {
    id: 'custom',
    colors,
    textColor,
    accentColor: startColor,
    renderArtwork: (frame) => renderGradient(frame, colors, frame.width * 0.7, frame.height),
  };
}

/** A photo takes precedence over custom colours, and custom colours over the theme. */
export function getEventLook(appearance: EventAppearance, isPremium: boolean): EventLook {
  const [startColor, endColor] = appearance.colors;
  const theme = startColor
    ? createCustomTheme(startColor, endColor ?? startColor)
    : getDisplayedTheme(appearance.themeId, isPremium);
  const scrimColor = theme.textColor === WHITE ? DARK_SCRIM : LIGHT_SCRIM;
  return {
    theme,
    font: getEventFont(appearance.fontId),
    photo: appearance.backgroundUrl ? { path: appearance.backgroundUrl, scrimColor } : null,
  };
}
