import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { useUser } from '../../hooks/useAccount';
import { useLocale, useStores } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { PROVIDER_NAMES } from './providerNames';
import { SignOutDialog } from './SignOutDialog';

export function AccountSection() {
  const navigation = useNavigation();
  const palette = usePalette();
  const { t } = useLocale();
  const user = useUser();
  const isLoaded = useStore(useStores().account, (account) => account.isLoaded);
  const [isSignOutOpen, setIsSignOutOpen] = useState(false);

  if (!user) {
    return (
      <Section title={t('account.title')}>
        {isLoaded ? (
          <Row
            icon="person-outline"
            label={t('account.signIn')}
            description={t('account.signInDescription')}
            onPress={() => navigation.navigate('SignIn')}
          />
        ) : (
          <Row
            icon="person-outline"
            label={t('account.form.signingIn')}
            trailing={<ActivityIndicator aria-hidden color={palette.accent} />}
          />
        )}
      </Section>
    );
  }

  const method =
    user.provider === 'password'
      ? t('account.signedInWithEmail')
      : t('account.signedInWith', { provider: PROVIDER_NAMES[user.provider] });

  return (
    <>
      <Section title={t('account.title')}>
        <Row icon="person" label={user.email ?? method} description={user.email ? method : ''} />
        <Row
          icon="log-out-outline"
          label={t('account.signOut.action')}
          trailing={null}
          onPress={() => setIsSignOutOpen(true)}
        />
        <Row
          icon="trash-outline"
          label={t('account.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Section>
      {isSignOutOpen && <SignOutDialog uid={user.uid} onClose={() => setIsSignOutOpen(false)} />}
    </>
  );
}
