import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { Services } from '../../src/services/Services';
import { getLaunchStore } from '../../src/stores/launchStore';

interface PreviewFrameProps {
  services: Services;
  children: ReactNode;
}

/** Sets the layout direction, which a phone takes from the system. */
export function PreviewFrame({ services, children }: PreviewFrameProps) {
  const { locale } = getLaunchStore(services).getState().baseStores;
  const { isRightToLeft, language } = useStore(locale);
  const webProps = { dir: isRightToLeft ? 'rtl' : 'ltr', lang: language };
  return (
    <View {...webProps} style={styles.frame}>
      {/* On the web each text takes its direction from its first letter. */}
      <style>{'[dir=rtl] [dir=auto] { direction: rtl }'}</style>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
