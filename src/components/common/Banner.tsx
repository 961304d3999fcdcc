import { View } from 'react-native';

import { createStylesHook } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconName;
  message: string;
  isWarning?: boolean;
  action?: { label: string; onPress(): void };
}

/** A calm inline notice: offline, pending, permission denied. */
export function Banner({ icon, message, isWarning = false, action }: BannerProps) {
  const styles = useStyles();
  const tone = isWarning ? 'danger' : 'accent';
  return (
    <View style={[styles.banner, isWarning && styles.warning]}>
      <Icon name={icon} size={20} tone={tone} />
      <View style={styles.content}>
        <AppText variant="label" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <AppText variant="labelStrong" tone={tone}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderRadius: radii.button,
    backgroundColor: palette.accentSoft,
  },
  warning: { backgroundColor: palette.dangerSoft },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 160, paddingVertical: spacing.md },
  action: { flexShrink: 1 },
}));
