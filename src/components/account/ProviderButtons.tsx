import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook, useIsDark } from '../../hooks/useTheme';
import type { IdentityProviderName } from '../../services/auth/AuthService';
import { PROVIDER_BUTTON_COLORS } from '../../theme/providerColors';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';
import { GoogleLogo } from './GoogleLogo';
import { PROVIDER_NAMES } from './providerNames';

const PROVIDERS: IdentityProviderName[] = ['apple', 'google'];

interface ProviderButtonsProps {
  isDisabled: boolean;
  onPress(provider: IdentityProviderName): void;
}

/** Apple and Google, and the divider that leads to the e-mail form. */
export function ProviderButtons({ isDisabled, onPress }: ProviderButtonsProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const colorScheme = useIsDark() ? 'dark' : 'light';

  return (
    <View style={styles.container}>
      {PROVIDERS.map((provider) => {
        const colors = PROVIDER_BUTTON_COLORS[provider][colorScheme];
        const label = t('account.form.continueWith', { provider: PROVIDER_NAMES[provider] });
        return (
          <Touchable
            key={provider}
            label={label}
            haptic="action"
            disabled={isDisabled}
            onPress={() => onPress(provider)}
            style={[styles.button, { backgroundColor: colors.fill, borderColor: colors.border }]}
          >
            {provider === 'apple' ? (
              <Icon name="logo-apple" color={colors.text} />
            ) : (
              <GoogleLogo size={19} />
            )}
            <AppText variant="bodyStrong" color={colors.text} isCentered style={styles.label}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
      <View style={styles.divider}>
        <View style={styles.line} />
        <AppText variant="label" tone="textSecondary" isCentered style={styles.label}>
          {t('account.form.orEmail')}
        </AppText>
        <View style={styles.line} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  container: { gap: spacing.md },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  line: { flex: 1, height: 1, backgroundColor: palette.border },
}));
