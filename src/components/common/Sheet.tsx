import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLocale } from '../../hooks/useStores';
import { createStylesHook } from '../../hooks/useTheme';
import { durations, radii, sizes, spacing } from '../../theme/tokens';
import { HeaderTextButton } from './HeaderButtons';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { ScreenHeader } from './ScreenHeader';

interface SheetProps {
  title: string;
  /** `list`: full height, for children that scroll by themselves. */
  layout?: 'content' | 'list';
  onClose(): void;
  /** Adds a Done button. */
  onDone?(): void;
  children: ReactNode;
}

/** A bottom sheet that is open while mounted, so its state starts afresh each time. */
export function Sheet({ title, layout = 'content', onClose, onDone, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { t } = useLocale();
  return (
    <Overlay label={title} placement="bottom" onClose={onClose}>
      <Animated.View
        entering={SlideInDown.duration(durations.normal)}
        style={[
          styles.sheet,
          layout === 'list' && styles.fill,
          { marginTop: insets.top + spacing.md, paddingBottom: insets.bottom },
        ]}
      >
        <ScreenHeader
          title={title}
          start={<IconButton icon="close" label={t('common.close')} onPress={onClose} />}
          end={onDone && <HeaderTextButton label={t('common.done')} isPrimary onPress={onDone} />}
        />
        {layout === 'list' ? (
          <View style={[styles.fill, styles.content]}>{children}</View>
        ) : (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        )}
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  sheet: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    flexShrink: 1,
    paddingTop: spacing.sm,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.background,
  },
  fill: { flex: 1 },
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
}));
