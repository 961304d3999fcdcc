import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { AppText } from '../common/AppText';
import { Surface } from '../common/Surface';

interface InsightCardProps {
  title: string;
  summary?: string;
  /** The chart's values in words. If given, `children` are one image for a screen reader. */
  spokenValues?: { label: string; value: string }[];
  children: ReactNode;
}

export function InsightCard({ title, summary, spokenValues, children }: InsightCardProps) {
  const { t } = useLocale();
  const spokenLabel = spokenValues?.reduce(
    (first, item) => t('common.list', { first, second: t('common.labelWithValue', item) }),
    title,
  );
  return (
    <Surface>
      <View>
        <AppText role="heading" variant="headline">
          {title}
        </AppText>
        {summary && (
          <AppText variant="label" tone="textSecondary">
            {summary}
          </AppText>
        )}
      </View>
      {spokenLabel ? (
        <View accessible role="img" aria-label={spokenLabel}>
          {children}
        </View>
      ) : (
        children
      )}
    </Surface>
  );
}
