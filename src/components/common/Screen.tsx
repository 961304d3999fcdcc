import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '../../hooks/useTheme';
import { sizes, spacing } from '../../theme/tokens';
import { BackButton } from './HeaderButtons';
import { ScreenHeader } from './ScreenHeader';

interface ScreenProps {
  title?: string;
  /** Defaults to a back button. Pass null for none. */
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  /** False if the children scroll by themselves, as a virtualised list does. */
  isScrollable?: boolean;
  /** Pinned below the content. */
  footer?: ReactNode;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}

/** Room below a focused field for its error message. */
const KEYBOARD_MARGIN = 56;

/** The header, safe areas, keyboard avoidance and content column of an ordinary screen. */
export function Screen({
  title,
  headerStart = <BackButton />,
  headerEnd,
  isScrollable = true,
  footer,
  scrollRef,
  children,
}: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.fill, { paddingTop: insets.top, backgroundColor: palette.background }]}>
      <ScreenHeader title={title} start={headerStart} end={headerEnd} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={KEYBOARD_MARGIN}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            columnStyles.column,
            styles.content,
            { paddingBottom: spacing.xxl + (footer ? 0 : bottomInset) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer && (
        <View
          style={[columnStyles.column, styles.footer, { paddingBottom: spacing.md + bottomInset }]}
        >
          {footer}
        </View>
      )}
    </View>
  );
}

export const columnStyles = StyleSheet.create({
  column: {
    width: '100%',
    maxWidth: sizes.contentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.screen,
  },
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.xs, paddingTop: spacing.md },
});
