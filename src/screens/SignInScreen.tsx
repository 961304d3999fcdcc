import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { AccountHeading } from '../components/account/AccountHeading';
import { EmailForm, type SignInMode } from '../components/account/EmailForm';
import { LegalLinks } from '../components/account/LegalLinks';
import { ProviderButtons } from '../components/account/ProviderButtons';
import { SignInProgress } from '../components/account/SignInProgress';
import { Banner } from '../components/common/Banner';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { BackButton } from '../components/common/HeaderButtons';
import { Screen } from '../components/common/Screen';
import { emailSchema } from '../domain/account';
import { useReportAuthError, useSignInAttempt } from '../hooks/useAccount';
import { useAction } from '../hooks/useAction';
import { useDevice, useLocale, useStores } from '../hooks/useStores';
import { useToast } from '../hooks/useToast';
import type { ScreenProps } from '../navigation/routes';
import type { EmailLogin } from '../services/auth/AuthService';

const MODE_TEXT_KEYS = {
  signIn: {
    title: 'account.form.signInTitle',
    message: 'account.signInDescription',
    submit: 'account.signIn',
  },
  signUp: {
    title: 'account.form.signUpTitle',
    message: 'account.signInDescription',
    submit: 'account.form.signUp',
  },
  reset: {
    title: 'account.form.resetTitle',
    message: 'account.form.resetMessage',
    submit: 'account.form.sendReset',
  },
} as const;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const { auth } = useStores().services;
  const { t, language } = useLocale();
  const isOnline = useDevice((device) => device.isOnline);
  const { showSuccess } = useToast();
  const reportAuthError = useReportAuthError();
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [resetSentTo, setResetSentTo] = useState<string | null>(null);
  const form = useForm<EmailLogin>({ defaultValues: { email: '', password: '' } });
  const { runAction, isRunning: isSendingReset } = useAction();
  const { isRunning, runAttempt, cancelAttempt } = useSignInAttempt(() => {
    showSuccess(t('account.signedIn'));
    navigation.goBack();
  });

  function changeMode(nextMode: SignInMode) {
    form.reset(form.getValues());
    setResetSentTo(null);
    setMode(nextMode);
  }

  const submitForm = form.handleSubmit(({ email: typedEmail, password }) => {
    const email = emailSchema.parse(typedEmail);
    Keyboard.dismiss();
    if (mode === 'reset') {
      return runAction(() =>
        auth.sendPasswordReset(email, language).then(() => setResetSentTo(email), reportAuthError),
      );
    }
    return runAttempt((signal) =>
      mode === 'signUp'
        ? auth.signUp({ email, password }, signal)
        : auth.signIn({ provider: 'password', email, password }, signal),
    );
  });

  if (resetSentTo !== null) {
    return (
      <Screen headerStart={<BackButton isClose />}>
        <EmptyState
          landscapeId="ocean"
          icon="mail-outline"
          title={t('account.form.resetSentTitle')}
          message={t('account.form.resetSentMessage', { email: resetSentTo })}
        >
          <Button label={t('account.form.toSignIn')} onPress={() => changeMode('signIn')} />
        </EmptyState>
      </Screen>
    );
  }

  const textKeys = MODE_TEXT_KEYS[mode];
  const isBusy = isRunning || isSendingReset;
  const renderModeButton = (nextMode: SignInMode, label: string) => (
    <Button label={label} variant="text" isDisabled={isBusy} onPress={() => changeMode(nextMode)} />
  );

  return (
    <Screen
      headerStart={<BackButton isClose />}
      footer={isRunning && <SignInProgress onCancel={cancelAttempt} />}
    >
      <AccountHeading
        landscapeId={mode === 'reset' ? 'ocean' : 'sage'}
        icon={mode === 'reset' ? 'key-outline' : undefined}
        title={t(textKeys.title)}
        message={t(textKeys.message)}
      />
      {!isOnline && <Banner icon="cloud-offline-outline" message={t('account.offline')} />}
      {mode !== 'reset' && (
        <ProviderButtons
          isDisabled={isBusy}
          onPress={(provider) => {
            Keyboard.dismiss();
            void runAttempt((signal) => auth.signIn({ provider }, signal));
          }}
        />
      )}
      <EmailForm
        mode={mode}
        control={form.control}
        onFocusPassword={() => form.setFocus('password')}
        onSubmit={() => submitForm()}
      />
      <Button
        label={t(textKeys.submit)}
        isLoading={isSendingReset}
        isDisabled={isRunning}
        onPress={submitForm}
      />
      <View>
        {mode === 'signIn' && renderModeButton('reset', t('account.form.forgotPassword'))}
        {mode === 'signIn' && renderModeButton('signUp', t('account.form.toSignUp'))}
        {mode !== 'signIn' && renderModeButton('signIn', t('account.form.toSignIn'))}
        {mode !== 'reset' && <LegalLinks isDisabled={isBusy} />}
      </View>
    </Screen>
  );
}
