import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../components/common/Button';
import { FocusedStatusBar } from '../components/common/FocusedStatusBar';
import { BackButton, HeaderTextButton } from '../components/common/HeaderButtons';
import { columnStyles } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Section } from '../components/common/Section';
import { ComparisonTable } from '../components/premium/ComparisonTable';
import { PaywallFooter } from '../components/premium/PaywallFooter';
import { PAYWALL_THEME, PaywallHero } from '../components/premium/PaywallHero';
import { PlanCards } from '../components/premium/PlanCards';
import { PurchaseActions } from '../components/premium/PurchaseActions';
import { SubscriptionRows } from '../components/premium/SubscriptionRows';
import { usePlans } from '../components/premium/usePlans';
import { usePurchase } from '../components/premium/usePurchase';
import { useSubscriptionStatus } from '../components/premium/useSubscriptionStatus';
import { useHaptics } from '../hooks/useHaptics';
import { useIsPremium, useLocale } from '../hooks/useStores';
import { createStylesHook } from '../hooks/useTheme';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';
import { radii, spacing } from '../theme/tokens';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  const { showSuccess } = useToast();
  const playHaptic = useHaptics();
  const isPremium = useIsPremium();
  const [wasPremiumAtOpen] = useState(isPremium);
  const { note } = useSubscriptionStatus();
  const { plans, reloadPlans } = usePlans();
  const { notice, isRunning, purchasePlan, restorePurchases } = usePurchase();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const plan = plans?.find(({ productId }) => productId === selectedProductId) ?? plans?.[0];
  const { textColor } = PAYWALL_THEME;

  // A purchase, a restore and a later approval all end here, and the user carries on.
  useFocusEffect(
    useCallback(() => {
      if (!isPremium || wasPremiumAtOpen) return;
      playHaptic('success');
      showSuccess(t('premium.welcome'));
      navigation.goBack();
    }, [isPremium, wasPremiumAtOpen, playHaptic, showSuccess, t, navigation]),
  );

  return (
    <View style={styles.screen}>
      <FocusedStatusBar textColor={textColor} />
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <ScreenHeader
          start={<BackButton isClose color={textColor} />}
          end={
            !isPremium && (
              <HeaderTextButton
                label={t('premium.restore')}
                color={textColor}
                onPress={restorePurchases}
              />
            )
          }
        />
      </View>
      <ScrollView bounces={false}>
        <PaywallHero feature={route.params?.feature} />
        <View style={styles.sheet}>
          <View style={[columnStyles.column, styles.sheetContent]}>
            {isPremium ? (
              <Section footnote={note}>
                <SubscriptionRows />
              </Section>
            ) : (
              <PlanCards
                plans={plans}
                selectedProductId={plan?.productId}
                onSelect={setSelectedProductId}
              />
            )}
            <ComparisonTable />
          </View>
        </View>
      </ScrollView>
      <PaywallFooter>
        {isPremium ? (
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        ) : (
          <PurchaseActions
            plan={plan}
            isUnavailable={plans?.length === 0}
            isRunning={isRunning}
            notice={notice}
            onPurchase={purchasePlan}
            onRetry={reloadPlans}
          />
        )}
      </PaywallFooter>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: { backgroundColor: PAYWALL_THEME.colors[0] },
  sheet: {
    marginTop: -radii.sheet,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: palette.background,
  },
  sheetContent: { gap: spacing.md, paddingVertical: spacing.lg },
}));
