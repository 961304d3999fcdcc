import { useNavigation } from '@react-navigation/native';
import { useStore } from 'zustand';

import { useRecords } from '../../hooks/useRecords';
import { useLocale, useStores } from '../../hooks/useStores';
import { storedLinks } from '../../stores/sharing/storedLinks';
import { Banner } from '../common/Banner';

/** Says that links still work although their event was deleted or their sharing was stopped. */
export function PendingLinksBanner() {
  const navigation = useNavigation();
  const { t } = useLocale();
  const isSignedOut = useStore(useStores().account, ({ isLoaded, user }) => isLoaded && !user);
  const count = useRecords(
    (data) => storedLinks.read(data).filter((link) => link.isRevoking).length,
  );
  if (count === 0) return null;

  const signInAction = { label: t('account.signIn'), onPress: () => navigation.navigate('SignIn') };
  return (
    <Banner
      icon="time-outline"
      message={t('sharing.links.pending', { count })}
      action={isSignedOut ? signInAction : undefined}
    />
  );
}
