import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { emailSchema, MIN_PASSWORD_LENGTH } from '../../domain/account';
import { useLocale } from '../../hooks/useStores';
import type { EmailLogin } from '../../services/auth/AuthService';
import { spacing } from '../../theme/tokens';
import { TextField } from '../common/TextField';
import { PasswordField } from './PasswordField';

export type SignInMode = 'signIn' | 'signUp' | 'reset';

const MIN_PASSWORD_LENGTHS = { signIn: 1, signUp: MIN_PASSWORD_LENGTH, reset: 0 };

interface EmailFormProps {
  mode: SignInMode;
  control: Control<EmailLogin>;
  onFocusPassword(): void;
  onSubmit(): void;
}

export function EmailForm({ mode, control, onFocusPassword, onSubmit }: EmailFormProps) {
  const { t } = useLocale();
  const lengthHint = t('account.form.passwordLength', { count: MIN_PASSWORD_LENGTH });
  const passwordMessage = mode === 'signUp' ? lengthHint : t('account.form.passwordMissing');
  const validateEmail = (email: string) => emailSchema.safeParse(email).success;
  const validatePassword = (password: string) => password.length >= MIN_PASSWORD_LENGTHS[mode];

  const {
    field: { ref: emailRef, value: email, onChange: setEmail },
    fieldState: { error: emailError },
  } = useController({ control, name: 'email', rules: { validate: validateEmail } });
  const {
    field: { ref: passwordRef, value: password, onChange: setPassword },
    fieldState: { error: passwordError },
  } = useController({ control, name: 'password', rules: { validate: validatePassword } });

  return (
    <View style={styles.fields}>
      <TextField
        ref={emailRef}
        label={t('account.form.email')}
        value={email}
        error={emailError && t('account.errors.invalidEmail')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType={mode === 'reset' ? 'send' : 'next'}
        submitBehavior="submit"
        onChangeText={setEmail}
        onSubmitEditing={mode === 'reset' ? onSubmit : onFocusPassword}
      />
      {mode !== 'reset' && (
        <PasswordField
          ref={passwordRef}
          label={t('account.form.password')}
          placeholder={mode === 'signUp' ? lengthHint : undefined}
          value={password}
          error={passwordError && passwordMessage}
          autoComplete={mode === 'signUp' ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onChangeText={setPassword}
          onSubmitEditing={onSubmit}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: -spacing.sm },
});
