import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { SuggestionList } from '../components/suggestions/SuggestionList';
import { getLimits } from '../domain/limits';
import { usePremiumGate } from '../hooks/usePremiumGate';
import { useIsPremium, useLocale } from '../hooks/useStores';

export function SuggestionsScreen() {
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const { hasSuggestions } = getLimits(useIsPremium());

  return (
    <Screen title={t('suggestions.title')}>
      {hasSuggestions ? (
        <SuggestionList />
      ) : (
        <EmptyState
          landscapeId="dusk"
          icon="sparkles"
          title={t('suggestions.locked.title')}
          message={t('suggestions.locked.message')}
        >
          <Button
            icon="lock-closed-outline"
            label={t('sounds.unlock')}
            onPress={() => requirePremium('suggestions')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}
