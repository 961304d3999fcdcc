import type { FallbackProps } from 'react-error-boundary';

import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useLocale } from '../hooks/useStores';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useLocale();
  return (
    <Screen headerStart={null}>
      <EmptyState
        landscapeId="dusk"
        icon="thunderstorm-outline"
        title={t('crash.title')}
        message={t('crash.message')}
      >
        <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
      </EmptyState>
    </Screen>
  );
}
