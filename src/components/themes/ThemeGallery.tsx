import { View } from 'react-native';

import type { EventContent } from '../../domain/records/event';
import { useIsPremium, useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { getThemeName } from '../../i18n/themeText';
import { getDisplayedTheme } from '../../theme/eventLook';
import { type EventTheme, THEME_PACKS } from '../../theme/EventTheme';
import { LANDSCAPE_THEMES } from '../../theme/landscapeThemes';
import { PREMIUM_THEMES } from '../../theme/premiumThemes';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SectionTitle } from '../common/Section';
import { Touchable } from '../common/Touchable';
import { ThemeTile } from './ThemeTile';
import { usePreviewAmount } from './usePreviewEvent';

const THEMES = [...Object.values(LANDSCAPE_THEMES), ...PREMIUM_THEMES];
const COLUMN_GAP = 10;

interface ThemeGalleryProps {
  previewEvent: EventContent;
  selectedThemeId: string | null;
  onSelect(theme: EventTheme): void;
  onSelectLocked(theme: EventTheme): void;
}

export function ThemeGallery({
  previewEvent,
  selectedThemeId,
  onSelect,
  onSelectLocked,
}: ThemeGalleryProps) {
  const styles = useStyles();
  const locale = useLocale();
  const { t } = locale;
  const isPremium = useIsPremium();
  const amount = usePreviewAmount(previewEvent);

  function renderTheme(theme: EventTheme) {
    const name = getThemeName(locale, theme);
    const isLocked = getDisplayedTheme(theme.id, isPremium) !== theme;
    const isSelected = theme.id === selectedThemeId;
    return (
      <Touchable
        key={theme.id}
        role="radio"
        label={isLocked ? t('themes.locked', { name }) : name}
        aria-checked={isSelected}
        onPress={() => (isLocked ? onSelectLocked(theme) : onSelect(theme))}
        style={styles.cell}
      >
        <ThemeTile
          theme={theme}
          amount={amount}
          fontId={previewEvent.fontId}
          icon={isLocked ? 'lock-closed' : undefined}
        />
        <View style={styles.caption}>
          {isSelected && <Icon name="checkmark-circle" size={15} tone="accent" />}
          <AppText
            variant={isSelected ? 'captionStrong' : 'caption'}
            tone={isSelected ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={1.5}
            isCentered
            style={styles.name}
          >
            {name}
          </AppText>
        </View>
      </Touchable>
    );
  }

  return THEME_PACKS.map((pack) => {
    const packName = t(`themes.packs.${pack}`);
    const isMarkedFree = pack === 'landscapes' && !isPremium;
    return (
      <View key={pack} style={styles.pack}>
        <SectionTitle>
          {isMarkedFree ? t('themes.freePack', { pack: packName }) : packName}
        </SectionTitle>
        <View role="radiogroup" aria-label={packName} style={styles.grid}>
          {THEMES.filter((theme) => theme.pack === pack).map(renderTheme)}
        </View>
      </View>
    );
  });
}

const useStyles = createStylesHook(() => ({
  pack: { gap: spacing.sm },
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -COLUMN_GAP / 2,
  },
  cell: { width: '33.3%', justifyContent: 'flex-start', gap: 6, paddingHorizontal: COLUMN_GAP / 2 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  name: { flexShrink: 1 },
}));
