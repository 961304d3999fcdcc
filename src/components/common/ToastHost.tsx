import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { createStylesHook } from '../../hooks/useTheme';
import type { ToastProps } from '../../hooks/useToast';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function ToastCard({ type, text1, isVisible, hide, props }: ToastConfigParams<ToastProps>) {
  const styles = useStyles();
  if (!isVisible) return null;
  const { action } = props;
  return (
    <View style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'checkmark-circle'} tone="background" />
      <AppText variant="label" tone="background" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          label={action.label}
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <AppText variant="labelStrong" tone="accentMuted">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (params) => <ToastCard {...params} />,
  error: (params) => <ToastCard {...params} />,
};

/** The most recently mounted host shows the toast, so a modal has one of its own. */
export function ToastHost({ position }: { position: 'top' | 'bottom' }) {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      position={position}
      topOffset={insets.top + spacing.sm}
      bottomOffset={insets.bottom + sizes.header + spacing.xxl}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    width: '90%',
    maxWidth: sizes.contentWidth,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: palette.text,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.lg },
}));
