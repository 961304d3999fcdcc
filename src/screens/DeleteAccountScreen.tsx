import { useEffect, useState } from 'react';

import { DeleteAccountForm } from '../components/account/DeleteAccountForm';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { useUser } from '../hooks/useAccount';
import { useLocale } from '../hooks/useStores';
import type { ScreenProps } from '../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useLocale();
  // The deletion signs the user out before it finishes, and the form must outlast that.
  const [user] = useState(useUser());
  const [isDeleted, setIsDeleted] = useState(false);

  useEffect(() => {
    if (!user) navigation.goBack();
  }, [user, navigation]);

  return (
    <Screen title={t('account.deletion.title')}>
      {user && !isDeleted && <DeleteAccountForm user={user} onDeleted={() => setIsDeleted(true)} />}
      {isDeleted && (
        <EmptyState
          landscapeId="night"
          title={t('account.deletion.doneTitle')}
          message={t('account.deletion.doneMessage')}
        >
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
