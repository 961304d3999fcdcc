import { type ReactNode, useSyncExternalStore } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useDevice, useSettings, useStores } from '../../hooks/useStores';
import { LANDSCAPE_THEMES } from '../../theme/landscapeThemes';
import { OverlaysHiddenContext } from '../common/Overlay';
import { ThemeArtwork } from '../event/ThemeArtwork';
import { LockScreen } from './LockScreen';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** iOS shows an inactive app in the app switcher before it moves to the background. */
function useIsLeaving(): boolean {
  const isForeground = useDevice((device) => device.isForeground);
  const isInactive = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'inactive',
  );
  return isInactive || !isForeground;
}

/** `children` stay mounted while locked, so that a draft or a deep link survives the lock. */
export function AppLockGate({ children }: { children: ReactNode }) {
  const isLocked = useStore(useStores().appLock, (appLock) => appLock.isLocked);
  const isEnabled = useSettings((settings) => settings.appLock);
  const isCovered = useIsLeaving() && isEnabled;

  return (
    <View style={styles.fill}>
      <View style={isLocked ? styles.hidden : styles.fill}>
        <OverlaysHiddenContext value={isLocked || isCovered}>{children}</OverlaysHiddenContext>
      </View>
      {isLocked && <LockScreen />}
      {isCovered && !isLocked && (
        <View testID="switcher-cover" style={StyleSheet.absoluteFill}>
          <ThemeArtwork theme={LANDSCAPE_THEMES.night} layout="hero" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
});
