import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { LANDSCAPE_IDS, type LandscapeId } from '../../theme/landscapeThemes';
import { radii } from '../../theme/tokens';
import { Illustration } from '../common/Illustration';
import { Touchable } from '../common/Touchable';

interface ThemeSwatchesProps {
  selectedThemeId: string | null;
  onSelect(themeId: LandscapeId): void;
}

/** The six free themes. */
export function ThemeSwatches({ selectedThemeId, onSelect }: ThemeSwatchesProps) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View role="radiogroup" aria-label={t('editor.theme')} style={styles.swatches}>
      {LANDSCAPE_IDS.map((themeId) => (
        <Touchable
          key={themeId}
          role="radio"
          label={t(`landscapes.${themeId}`)}
          aria-checked={themeId === selectedThemeId}
          onPress={() => onSelect(themeId)}
          style={[styles.swatch, themeId === selectedThemeId && styles.selected]}
        >
          <Illustration landscapeId={themeId} size={36} />
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  swatches: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -12,
    paddingHorizontal: 4,
  },
  swatch: { padding: 2, borderRadius: radii.round, borderWidth: 2, borderColor: 'transparent' },
  selected: { borderColor: palette.accent },
}));
