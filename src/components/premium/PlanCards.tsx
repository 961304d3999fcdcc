import { ActivityIndicator, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook, usePalette } from '../../hooks/useTheme';
import type { Plan } from '../../services/billing/BillingService';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface PlanCardsProps {
  /** Null while loading. */
  plans: Plan[] | null;
  selectedProductId: string | undefined;
  onSelect(productId: string): void;
}

export function PlanCards({ plans, selectedProductId, onSelect }: PlanCardsProps) {
  const styles = useStyles();
  const palette = usePalette();
  const { t } = useLocale();

  if (plans === null) {
    return (
      <View style={styles.card}>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <AppText tone="textSecondary" style={styles.texts}>
          {t('premium.loadingPlans')}
        </AppText>
      </View>
    );
  }
  if (plans.length === 0) return null;

  return (
    <View role="radiogroup" aria-label={t('premium.name')} style={styles.cards}>
      {plans.map(({ productId, title, price }) => {
        const isSelected = productId === selectedProductId;
        const priceText = t('premium.pricePerMonth', { price });
        return (
          <Touchable
            key={productId}
            role="radio"
            label={t('common.labelWithValue', { label: title, value: priceText })}
            aria-checked={isSelected}
            onPress={() => onSelect(productId)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} tone="accent" />
            <View style={styles.texts}>
              <AppText variant="bodyStrong" style={styles.shrinkable}>
                {title}
              </AppText>
              <AppText variant="bodyStrong" style={styles.shrinkable}>
                {priceText}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cards: { gap: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.group,
    borderWidth: 2,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  shrinkable: { flexShrink: 1 },
}));
