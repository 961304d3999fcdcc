import { View } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { radii, shadows, sizes, spacing } from '../../theme/tokens';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export function AddButton({ onPress }: { onPress(): void }) {
  const styles = useStyles();
  const { t } = useLocale();
  return (
    <View style={styles.anchor}>
      <Touchable label={t('home.create')} haptic="action" onPress={onPress} style={styles.button}>
        <Icon name="add" size={30} tone="onAccent" />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  anchor: {
    position: 'absolute',
    bottom: 0,
    width: '100%',
    alignItems: 'flex-end',
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {
    width: sizes.addButton,
    height: sizes.addButton,
    alignItems: 'center',
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: palette.background,
    backgroundColor: palette.accent,
    boxShadow: shadows.floating,
  },
}));
