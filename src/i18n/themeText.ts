import type { EventTheme } from '../theme/EventTheme';
import type { LandscapeId } from '../theme/landscapeThemes';
import type { PremiumThemeId } from '../theme/premiumThemes';
import type { Locale } from './locale';

export function getThemeName({ t }: Locale, { id, pack }: EventTheme): string {
  return pack === 'landscapes'
    ? t(`landscapes.${id as LandscapeId}`)
    : t(`themes.names.${id as PremiumThemeId}`);
}
