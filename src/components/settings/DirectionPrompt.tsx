import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useAction } from '../../hooks/useAction';
import { useBaseStores, useLocale } from '../../hooks/useStores';
import { Dialog } from '../common/Dialog';

/** No draft can be lost while only these screens are open. */
const RESTARTABLE_SCREENS = ['Tabs', 'Settings'];

/** Offers a restart when the language's direction differs from the one that the app started with. */
export function DirectionPrompt() {
  const navigation = useNavigation();
  const { layoutDirection } = useBaseStores().services;
  const { t, isRightToLeft } = useLocale();
  const { runAction } = useAction();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    if (layoutDirection.apply(isRightToLeft) === 'applied') return;

    function openIfRestartable() {
      const routes = navigation.getState()?.routes ?? [];
      if (!routes.every(({ name }) => RESTARTABLE_SCREENS.includes(name))) return;
      unsubscribe();
      setIsOpen(true);
    }
    const unsubscribe = navigation.addListener('state', openIfRestartable);
    // The language sheet closes first, because iOS presents one modal at a time.
    const timer = setTimeout(openIfRestartable);
    return () => {
      unsubscribe();
      clearTimeout(timer);
      setIsOpen(false);
    };
  }, [layoutDirection, isRightToLeft, navigation]);

  if (!isOpen) return null;
  return (
    <Dialog
      icon="language"
      title={t('language.restartTitle')}
      message={t('language.restartMessage')}
      actions={[
        { label: t('language.restart'), onPress: () => runAction(layoutDirection.restartApp) },
      ]}
      cancelLabel={t('common.notNow')}
      onCancel={() => setIsOpen(false)}
    />
  );
}
