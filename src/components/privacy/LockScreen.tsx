import { useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useDevice, useLocale, useStores } from '../../hooks/useStores';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';

export function LockScreen() {
  const { t } = useLocale();
  const { unlock, unlockResult } = useStore(useStores().appLock);
  const isForeground = useDevice((device) => device.isForeground);

  useEffect(() => Keyboard.dismiss(), []);
  // The navigator would close the hidden screens.
  useAndroidBack(BackHandler.exitApp);

  // Only the first attempt is automatic, so that a cancelled prompt stays closed.
  useEffect(() => {
    if (isForeground && unlockResult === null) void unlock();
  }, [isForeground, unlockResult, unlock]);

  return (
    <Screen
      headerStart={null}
      footer={<Button label={t('appLock.unlock')} icon="lock-open-outline" onPress={unlock} />}
    >
      <EmptyState
        landscapeId="night"
        icon="lock-closed"
        title={t('appLock.locked')}
        message={t(unlockResult === 'failed' ? 'appLock.failed' : 'appLock.prompt')}
      />
    </Screen>
  );
}
