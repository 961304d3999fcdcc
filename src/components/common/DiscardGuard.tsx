import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useLocale } from '../../hooks/useStores';
import { Dialog } from './Dialog';

/** Asks before a screen with changes is left by a button, a gesture or Android's back button. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const navigation = useNavigation();
  const { t } = useLocale();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  if (!blockedAction) return null;
  return (
    <Dialog
      icon="create-outline"
      title={t('discard.title')}
      message={t('discard.message')}
      actions={[
        {
          label: t('discard.confirm'),
          variant: 'danger',
          onPress() {
            setBlockedAction(null);
            navigation.dispatch(blockedAction);
          },
        },
      ]}
      cancelLabel={t('discard.cancel')}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
