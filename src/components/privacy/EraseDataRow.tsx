import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { useToast } from '../../hooks/useToast';
import { eraseLocalData } from '../../stores/eraseLocalData';
import { Dialog } from '../common/Dialog';
import { Row } from '../common/Row';

export function EraseDataRow() {
  const { t } = useLocale();
  const stores = useStores();
  const palette = usePalette();
  const { showError } = useToast();
  const { runAction, isRunning } = useAction('privacy.eraseFailed');
  const [isConfirming, setIsConfirming] = useState(false);

  async function eraseData() {
    setIsConfirming(false);
    if (await stores.appLock.getState().confirmOwner()) await eraseLocalData(stores);
    else showError(t('appLock.failed'));
  }

  return (
    <>
      <Row
        icon="trash-outline"
        label={t('privacy.erase')}
        isDestructive
        isDisabled={isRunning}
        trailing={isRunning ? <ActivityIndicator aria-hidden color={palette.danger} /> : null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          title={t('privacy.eraseTitle')}
          message={t('privacy.eraseBody')}
          actions={[
            {
              label: t('privacy.eraseConfirm'),
              variant: 'danger',
              onPress: () => runAction(eraseData),
            },
          ]}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
