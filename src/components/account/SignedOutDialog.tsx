import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useReportError } from '../../hooks/useAction';
import { useLocale, useStores } from '../../hooks/useStores';
import { signOutReason } from '../../stores/accountStore';
import { Dialog } from '../common/Dialog';

/** Tells the user of a sign-out that they did not ask for on this device. */
export function SignedOutDialog({ isAccountDeleted }: { isAccountDeleted: boolean }) {
  const navigation = useNavigation();
  const { records } = useStores();
  const { t } = useLocale();
  const reportError = useReportError();
  // The dialog closes even if the write fails, as on a full disk.
  const [isOpen, setIsOpen] = useState(true);

  function closeDialog() {
    setIsOpen(false);
    signOutReason.update(records, () => null).catch(reportError);
  }

  function openSignIn() {
    closeDialog();
    navigation.navigate('SignIn');
  }

  if (!isOpen) return null;
  return isAccountDeleted ? (
    <Dialog
      icon="person-remove-outline"
      title={t('account.deletion.doneTitle')}
      message={t('account.deletion.wipeOff')}
      actions={[]}
      cancelLabel={t('common.done')}
      onCancel={closeDialog}
    />
  ) : (
    <Dialog
      icon="key-outline"
      title={t('account.signOut.done')}
      message={t('account.signInDescription')}
      actions={[{ label: t('account.signIn'), onPress: openSignIn }]}
      cancelLabel={t('common.notNow')}
      onCancel={closeDialog}
    />
  );
}
