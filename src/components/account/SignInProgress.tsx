import { ActivityIndicator, StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { shadows, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Surface } from '../common/Surface';

export function SignInProgress({ onCancel }: { onCancel(): void }) {
  const palette = usePalette();
  const { t } = useLocale();
  return (
    <Surface style={styles.bar}>
      <ActivityIndicator aria-hidden color={palette.accent} />
      <AppText role="alert" style={styles.label}>
        {t('account.form.signingIn')}
      </AppText>
      <Button label={t('common.cancel')} variant="text" onPress={onCancel} />
    </Surface>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: spacing.sm,
    paddingEnd: 0,
    boxShadow: shadows.card,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
