import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import type { PremiumFeature } from '../domain/limits';
import { useStores } from './useStores';

/**
 * Returns `requirePremium`. It runs `continueAction` at once for a subscriber. Otherwise it opens
 * the Paywall, and runs `continueAction` if the user comes back subscribed.
 */
export function usePremiumGate(): (feature: PremiumFeature, continueAction?: () => void) => void {
  const navigation = useNavigation();
  const { entitlement } = useStores();

  return useCallback(
    (feature, continueAction) => {
      if (entitlement.getState().isPremium) return continueAction?.();
      // A second tap, while the Paywall opens, must not run `continueAction` twice.
      if (!navigation.isFocused()) return;

      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        if (entitlement.getState().isPremium) continueAction?.();
      });
      navigation.navigate('Paywall', { feature });
    },
    [navigation, entitlement],
  );
}
