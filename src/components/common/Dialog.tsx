import { ScrollView, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { durations, radii, shadows, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Button, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';

interface DialogProps {
  icon?: IconName;
  title: string;
  message: string;
  /** An action does not close the dialog by itself. */
  actions: { label: string; variant?: ButtonVariant; onPress(): void }[];
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  onCancel(): void;
}

/** A question that is open while mounted. To ask it above a sheet, render it inside that sheet. */
export function Dialog({ icon, title, message, actions, cancelLabel, onCancel }: DialogProps) {
  const styles = useStyles();
  const { t } = useLocale();
  const isDestructive = actions[0]?.variant === 'danger';
  return (
    <Overlay label={title} placement="center" onClose={onCancel}>
      <Animated.View entering={FadeIn.duration(durations.fast)} style={styles.dialog}>
        <ScrollView contentContainerStyle={styles.content}>
          {icon && (
            <View style={[styles.iconCircle, isDestructive && styles.destructiveCircle]}>
              <Icon name={icon} size={26} tone={isDestructive ? 'danger' : 'accent'} />
            </View>
          )}
          <AppText role="heading" variant="headline" isCentered>
            {title}
          </AppText>
          <AppText variant="label" tone="textSecondary" isCentered style={styles.message}>
            {message}
          </AppText>
        </ScrollView>
        <View style={styles.actions}>
          {actions.map((action) => (
            <Button key={action.label} {...action} />
          ))}
          <Button label={cancelLabel ?? t('common.cancel')} variant="text" onPress={onCancel} />
        </View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  dialog: {
    width: '86%',
    maxWidth: 380,
    maxHeight: '84%',
    borderRadius: radii.sheet,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.sm },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xxl, paddingBottom: spacing.md },
  iconCircle: {
    alignSelf: 'center',
    marginBottom: spacing.xs,
    padding: 14,
    borderRadius: radii.round,
    backgroundColor: palette.accentSoft,
  },
  destructiveCircle: { backgroundColor: palette.dangerSoft },
  message: { marginBottom: spacing.md },
}));
