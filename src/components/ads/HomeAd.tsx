import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getLimits } from '../../domain/limits';
import { useRecords } from '../../hooks/useRecords';
import { useLocale, useSettings, useStores } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import type { AppUsage } from '../../services/ads/AdSlot';
import type { RecordData } from '../../stores/recordStore';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { columnStyles } from '../common/Screen';
import { Touchable } from '../common/Touchable';

/** The banner must not crowd out the user's own events at large text sizes. */
const MAX_FONT_SCALE = 1.3;

function selectUsage({ active }: RecordData): AppUsage {
  return {
    eventCount: active.event.size,
    reminderCount: active.reminder.size,
    widgetCount: active.widgetConfig.size,
  };
}

/** It waits for the first entitlement check, so that a subscriber never sees it at launch. */
export function HomeAd() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useLocale();
  const { services, entitlement } = useStores();
  const showsAds = useStore(
    entitlement,
    ({ isChecked, isPremium }) => isChecked && !getLimits(isPremium).isAdFree,
  );
  const isPersonalised = useSettings((settings) => settings.adPersonalisation);
  const usage = useRecords(useShallow(selectUsage));
  if (!showsAds || usage.eventCount === 0) return null;

  const request = isPersonalised ? { isPersonalised, usage } : { isPersonalised };
  const { label, text, feature } = services.adSlot.getAd(request, t);
  const textProps = { maxFontSizeMultiplier: MAX_FONT_SCALE };
  return (
    <View testID="home-ad" style={styles.banner}>
      <Touchable
        label={t('common.labelWithValue', { label, value: text })}
        accessibilityHint={t('premium.see')}
        onPress={() => navigation.navigate('Paywall', { feature })}
        style={[columnStyles.column, styles.content]}
      >
        <AppText {...textProps} variant="caption" tone="textSecondary" style={styles.label}>
          {label}
        </AppText>
        <AppText {...textProps} variant="caption" style={styles.text}>
          {text}
        </AppText>
        <AppText {...textProps} variant="captionStrong" tone="accent" style={styles.action}>
          {t('premium.see')}
        </AppText>
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: { borderTopWidth: 1, borderTopColor: palette.border, backgroundColor: palette.surface },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingVertical: spacing.xs,
  },
  label: {
    maxWidth: '30%',
    paddingHorizontal: 5,
    borderRadius: 5,
    borderWidth: 1,
    borderColor: palette.textSecondary,
  },
  text: { flex: 1 },
  action: { maxWidth: '35%' },
}));
