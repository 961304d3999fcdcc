import { StyleSheet, View } from 'react-native';

import { getLimits, type Limits } from '../../domain/limits';
import { useLocale } from '../../hooks/useStores';
import type { Locale } from '../../i18n/locale';
import { spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Surface } from '../common/Surface';

const ROWS = [
  ['widgets', 'widgetCount'],
  ['themes', 'hasPremiumThemes'],
  ['liveActivities', 'hasAnimatedLiveActivities'],
  ['capsules', 'canCreateCapsules'],
  ['insights', 'hasInsights'],
  ['sounds', 'hasCustomSounds'],
  ['ads', 'isAdFree'],
  ['prioritySupport', 'hasPrioritySupport'],
] as const;

type Limit = Limits[keyof Limits];

function formatLimit({ t, formatNumber }: Locale, limit: Limit): string {
  if (limit === Infinity) return t('premium.comparison.unlimited');
  if (typeof limit === 'number') return formatNumber(limit);
  return t(limit ? 'premium.comparison.included' : 'premium.comparison.notIncluded');
}

function LimitMark({ limit }: { limit: Limit }) {
  const { formatNumber } = useLocale();
  if (limit === true) return <Icon name="checkmark-circle" size={20} tone="accent" />;
  if (limit === false) return <Icon name="remove" size={14} tone="textSecondary" />;
  if (limit === Infinity) return <Icon name="infinite" size={20} tone="accent" />;
  return (
    <AppText variant="label" tone="textSecondary">
      {formatNumber(limit)}
    </AppText>
  );
}

/** The free and Premium columns are read from the limits that the app enforces. */
export function ComparisonTable() {
  const locale = useLocale();
  const { t } = locale;
  const headingProps = { isCentered: true, maxFontSizeMultiplier: 1, style: styles.cell };

  return (
    <Surface style={styles.table}>
      <View aria-hidden style={[styles.row, styles.headings]}>
        <AppText {...headingProps} variant="caption" tone="textSecondary">
          {t('premium.comparison.free')}
        </AppText>
        <AppText {...headingProps} variant="captionStrong" tone="accent">
          {t('common.premium')}
        </AppText>
      </View>
      {ROWS.map(([featureKey, limitName]) => {
        const feature = t(`premium.features.${featureKey}`);
        const freeLimit = getLimits(false)[limitName];
        const premiumLimit = getLimits(true)[limitName];
        const spokenRow = t('premium.comparison.spokenRow', {
          feature,
          free: formatLimit(locale, freeLimit),
          premium: formatLimit(locale, premiumLimit),
        });
        return (
          <View key={featureKey} accessible role="img" aria-label={spokenRow} style={styles.row}>
            <AppText variant="label" style={styles.feature}>
              {feature}
            </AppText>
            <View style={styles.cell}>
              <LimitMark limit={freeLimit} />
            </View>
            <View style={styles.cell}>
              <LimitMark limit={premiumLimit} />
            </View>
          </View>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  table: { gap: 10, paddingTop: spacing.md, paddingEnd: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  headings: { justifyContent: 'flex-end' },
  feature: { flex: 1 },
  cell: { width: 62, alignItems: 'center' },
});
