import { useState } from 'react';

import { Button } from '../components/common/Button';
import { Dialog } from '../components/common/Dialog';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { ToastHost } from '../components/common/ToastHost';
import { useAction } from '../hooks/useAction';
import { useLocale } from '../hooks/useStores';
import type { LaunchStore } from '../stores/launchStore';
import type { StorageFailure } from '../stores/openStorage';

interface RecoveryScreenProps {
  launch: LaunchStore;
  failure: StorageFailure;
}

export function RecoveryScreen({ launch, failure }: RecoveryScreenProps) {
  const { t } = useLocale();
  const { runAction, isRunning } = useAction('recovery.stillFailing');
  const [isConfirming, setIsConfirming] = useState(false);

  const recoverStorage = (method: 'open' | 'startAgain') =>
    runAction(async () => {
      setIsConfirming(false);
      await launch.getState()[method]();
      const { failure: nextFailure } = launch.getState();
      if (nextFailure) throw new Error(`Storage ${method} failed: ${nextFailure}`);
    });

  return (
    <>
      <Screen headerStart={null}>
        <EmptyState
          landscapeId="night"
          icon="key-outline"
          title={t('recovery.title')}
          message={t(`recovery.reasons.${failure}`)}
        >
          <Button
            label={t('common.retry')}
            isLoading={isRunning}
            onPress={() => recoverStorage('open')}
          />
          <Button
            label={t('recovery.startAgain')}
            variant="text"
            onPress={() => setIsConfirming(true)}
          />
        </EmptyState>
      </Screen>
      <ToastHost position="bottom" />
      {isConfirming && (
        <Dialog
          icon="refresh-outline"
          title={t('recovery.startAgainTitle')}
          message={t('recovery.startAgainMessage')}
          actions={[
            { label: t('recovery.startAgainConfirm'), onPress: () => recoverStorage('startAgain') },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
