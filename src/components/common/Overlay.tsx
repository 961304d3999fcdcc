import { createContext, type ReactNode, useContext } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useLocale } from '../../hooks/useStores';
import { usePalette } from '../../hooks/useTheme';
import { ToastHost } from './ToastHost';

/** A modal is drawn above every view, so the app lock hides modals through this context. */
export const OverlaysHiddenContext = createContext(false);

interface OverlayProps {
  label: string;
  placement: 'bottom' | 'center';
  onClose(): void;
  children: ReactNode;
}

/** Open while mounted. The platform's modal holds and returns the screen reader's focus. */
export function Overlay({ label, placement, onClose, children }: OverlayProps) {
  const palette = usePalette();
  const { isRightToLeft } = useLocale();
  const isHidden = useContext(OverlaysHiddenContext);
  return (
    <Modal
      visible={!isHidden}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[
          styles.fill,
          { backgroundColor: palette.backdrop, direction: isRightToLeft ? 'rtl' : 'ltr' },
        ]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView behavior="padding" style={[styles.content, styles[placement]]}>
          {children}
        </KeyboardAvoidingView>
        <ToastHost position="top" />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
