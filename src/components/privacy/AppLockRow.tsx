import { useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useLocale, useSettings, useStores } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { useUpdateSettings } from '../../hooks/useUpdateSettings';
import { Dialog } from '../common/Dialog';
import { SwitchRow } from '../common/SwitchRow';

export function AppLockRow() {
  const { t } = useLocale();
  const { appLock } = useStores();
  const { showError } = useToast();
  const { runAction } = useAction();
  const updateSettings = useUpdateSettings();
  const isEnabled = useSettings((settings) => settings.appLock);
  const areTitlesHidden = useSettings((settings) => settings.hideTitlesOnLockScreen);
  const [isOfferOpen, setIsOfferOpen] = useState(false);

  async function changeLock(shouldEnable: boolean) {
    const result = await appLock.getState().setEnabled(shouldEnable);
    if (result === 'changed') setIsOfferOpen(shouldEnable && !areTitlesHidden);
    else if (result !== 'cancelled') showError(t(`appLock.${result}`));
  }

  function acceptOffer() {
    setIsOfferOpen(false);
    void updateSettings({ hideTitlesOnLockScreen: true });
  }

  return (
    <>
      <SwitchRow
        icon="finger-print-outline"
        label={t('appLock.title')}
        description={t('appLock.description')}
        isOn={isEnabled}
        onChange={(shouldEnable) => runAction(() => changeLock(shouldEnable))}
      />
      {isOfferOpen && (
        <Dialog
          icon="eye-off-outline"
          title={t('appLock.offerTitle')}
          message={t('appLock.offerBody')}
          actions={[{ label: t('privacy.hideTitles'), onPress: acceptOffer }]}
          cancelLabel={t('common.notNow')}
          onCancel={() => setIsOfferOpen(false)}
        />
      )}
    </>
  );
}
