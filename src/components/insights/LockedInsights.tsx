import type { ComponentProps } from 'react';

import { usePremiumGate } from '../../hooks/usePremiumGate';
import { useLocale } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LockedChart } from './ChartPlaceholder';

interface LockedInsightsProps {
  message: string;
  charts: Omit<ComponentProps<typeof LockedChart>, 'onUnlock'>[];
}

export function LockedInsights({ message, charts }: LockedInsightsProps) {
  const { t } = useLocale();
  const requirePremium = usePremiumGate();
  const openPaywall = () => requirePremium('insights');
  return (
    <>
      <AppText tone="textSecondary" isCentered>
        {message}
      </AppText>
      <Button label={t('insights.unlock')} icon="sparkles-outline" onPress={openPaywall} />
      {charts.map((chart) => (
        <LockedChart key={chart.title} {...chart} onUnlock={openPaywall} />
      ))}
    </>
  );
}
