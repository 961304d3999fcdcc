import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useReportAuthError } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useDevice, useIsPremium, useLocale, useStores } from '../../hooks/useStores';
import type { AuthUser } from '../../services/auth/AuthService';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { SwitchRow } from '../common/SwitchRow';
import { AccountHeading } from './AccountHeading';
import { PasswordField } from './PasswordField';
import { PROVIDER_NAMES } from './providerNames';

interface DeleteAccountFormProps {
  user: AuthUser;
  onDeleted(): void;
}

export function DeleteAccountForm({
  user: { provider, email },
  onDeleted,
}: DeleteAccountFormProps) {
  const { account, services } = useStores();
  const { t } = useLocale();
  const isPremium = useIsPremium();
  const isOnline = useDevice((device) => device.isOnline);
  const reportAuthError = useReportAuthError('account.deletion.failed');
  const { runAction, isRunning } = useAction();
  const { runAction: runStoreAction } = useAction('account.errors.unknown');
  const [shouldWipe, setShouldWipe] = useState(false);
  const [password, setPassword] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPasswordMissing = provider === 'password' && password === '';

  function submitDeletion() {
    setIsSubmitted(true);
    if (isPasswordMissing) return;
    Keyboard.dismiss();
    const confirmation =
      provider === 'password' ? { provider, email: email ?? '', password } : { provider };
    void runAction(() =>
      account
        .getState()
        .deleteAccount(confirmation, { shouldKeepEvents: !shouldWipe })
        .then(onDeleted, reportAuthError),
    );
  }

  return (
    <>
      <AccountHeading
        landscapeId="dusk"
        title={t('account.deletion.heading')}
        message={t('account.deletion.message', { email: email ?? '' })}
      />
      <Section>
        <Row icon="cloud-outline" label={t('account.deletion.backup')} />
        <Row icon="link-outline" label={t('account.deletion.links')} />
        <Row icon="chatbubble-outline" label={t('account.deletion.reports')} />
      </Section>
      <Section>
        <SwitchRow
          icon="phone-portrait-outline"
          label={t('account.deletion.wipe')}
          description={t(shouldWipe ? 'account.deletion.wipeOn' : 'account.deletion.wipeOff')}
          isOn={shouldWipe}
          isDisabled={isRunning}
          onChange={setShouldWipe}
        />
      </Section>
      {isPremium && (
        <Banner
          icon="card-outline"
          message={t('account.deletion.subscription')}
          action={{
            label: t('account.deletion.manageSubscription'),
            onPress: () => runStoreAction(() => services.billing.manageSubscription()),
          }}
        />
      )}
      {provider === 'password' ? (
        <PasswordField
          label={t('account.deletion.confirmPassword')}
          value={password}
          error={isSubmitted && isPasswordMissing ? t('account.form.passwordMissing') : undefined}
          returnKeyType="done"
          onChangeText={setPassword}
        />
      ) : (
        <AppText variant="label" tone="textSecondary" isCentered>
          {t('account.deletion.confirmWith', { provider: PROVIDER_NAMES[provider] })}
        </AppText>
      )}
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('account.offline')} />}
      <Button
        label={t('account.deletion.title')}
        variant="danger"
        isLoading={isRunning}
        isDisabled={!isOnline}
        onPress={submitDeletion}
      />
    </>
  );
}
