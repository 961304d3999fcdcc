import { StyleSheet, View } from 'react-native';

import type { PremiumFeature } from '../../domain/limits';
import { useIsPremium, useLocale } from '../../hooks/useStores';
import { LANDSCAPE_THEMES } from '../../theme/landscapeThemes';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { columnStyles } from '../common/Screen';
import { ThemeArtwork } from '../event/ThemeArtwork';
import { FeaturePreview } from './FeaturePreview';

export const PAYWALL_THEME = LANDSCAPE_THEMES.night;

export function PaywallHero({ feature }: { feature: PremiumFeature | undefined }) {
  const { t } = useLocale();
  const isPremium = useIsPremium();
  return (
    <View>
      <ThemeArtwork theme={PAYWALL_THEME} layout="backdrop" bottomInset={spacing.lg} />
      <View style={[columnStyles.column, styles.content]}>
        <View style={styles.texts}>
          <AppText
            variant="captionStrong"
            color={PAYWALL_THEME.textColor}
            maxFontSizeMultiplier={1.4}
            isCentered
          >
            {t('premium.name')}
          </AppText>
          <AppText
            role="heading"
            variant="display"
            color={PAYWALL_THEME.textColor}
            maxFontSizeMultiplier={1.4}
            isCentered
            style={styles.headline}
          >
            {t(isPremium ? 'premium.status.active' : `premium.headlines.${feature ?? 'general'}`)}
          </AppText>
        </View>
        <View aria-hidden>
          <FeaturePreview feature={feature} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: radii.sheet + spacing.xxl },
  texts: { gap: spacing.xs },
  headline: { alignSelf: 'center', maxWidth: 320, fontSize: 28, lineHeight: 36 },
});
