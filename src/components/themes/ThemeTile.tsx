import { StyleSheet, View } from 'react-native';

import type { AmountText } from '../../i18n/counterText';
import type { EventTheme } from '../../theme/EventTheme';
import { radii, spacing } from '../../theme/tokens';
import { getEventFont } from '../../theme/typography';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';
import { ThemeArtwork } from '../event/ThemeArtwork';

interface ThemeTileProps {
  theme: EventTheme;
  amount: AmountText;
  fontId: string;
  icon?: IconName;
}

/** A square picture of a counter in `theme`. Its text is part of the picture, and does not scale. */
export function ThemeTile({ theme, amount, fontId, icon }: ThemeTileProps) {
  const textProps = { color: theme.textColor, maxFontSizeMultiplier: 1 };
  return (
    <View aria-hidden style={styles.tile}>
      <ThemeArtwork theme={theme} layout="tile" />
      <AppText
        {...textProps}
        numberOfLines={1}
        style={[
          amount.number.length > 3 ? styles.longNumber : styles.number,
          { fontFamily: getEventFont(fontId).numerals },
        ]}
      >
        {amount.number}
      </AppText>
      <AppText {...textProps} numberOfLines={2} variant="caption" style={styles.label}>
        {amount.label}
      </AppText>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={15} color={theme.textColor} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: '100%',
    aspectRatio: 1,
    // The number is above, and the label below, a landscape's sun.
    justifyContent: 'space-between',
    paddingTop: 5,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  number: { fontSize: 26, lineHeight: 32 },
  longNumber: { fontSize: 18, lineHeight: 28 },
  label: { fontSize: 11, lineHeight: 14 },
  icon: { position: 'absolute', top: 13, end: spacing.md },
});
