import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { useLocale } from '../../hooks/useStores';
import { spacing } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

interface BackButtonProps {
  /** A cross, for a screen that slides up. */
  isClose?: boolean;
  color?: string;
}

export function BackButton({ isClose = false, color }: BackButtonProps) {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <IconButton
      icon={isClose ? 'close' : 'chevron-back'}
      label={t(isClose ? 'common.close' : 'common.back')}
      color={color}
      onPress={() => navigation.goBack()}
    />
  );
}

interface HeaderTextButtonProps {
  label: string;
  isPrimary?: boolean;
  color?: string;
  onPress(): void;
}

export function HeaderTextButton({ label, isPrimary, color, onPress }: HeaderTextButtonProps) {
  return (
    <Touchable
      label={label}
      haptic={isPrimary ? 'action' : 'selection'}
      onPress={onPress}
      style={styles.textButton}
    >
      <AppText
        variant={isPrimary ? 'bodyStrong' : 'body'}
        tone={isPrimary ? 'accent' : 'textSecondary'}
        color={color}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  textButton: { paddingHorizontal: spacing.md },
});
