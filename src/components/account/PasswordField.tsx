import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { TextField } from '../common/TextField';

export function PasswordField(props: ComponentProps<typeof TextField>) {
  const { t } = useLocale();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <View style={styles.toggle}>
          <IconButton
            icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
            label={t(isVisible ? 'account.form.hidePassword' : 'account.form.showPassword')}
            tone="textSecondary"
            onPress={() => setIsVisible(!isVisible)}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  toggle: { marginHorizontal: -spacing.sm },
});
