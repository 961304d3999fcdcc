import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useStore } from 'zustand';

import { AppProviders } from './components/AppProviders';
import { ToastHost } from './components/common/ToastHost';
import { AppLockGate } from './components/privacy/AppLockGate';
import { StoresContext } from './hooks/useStores';
import { RootNavigator } from './navigation/RootNavigator';
import { CrashScreen } from './screens/CrashScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';
import type { Services } from './services/Services';
import { getLaunchStore } from './stores/launchStore';
import { startStores } from './stores/startStores';
import { FONT_ASSETS } from './theme/fontAssets';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: Services;
  /** Rendered above the screens, with access to the stores and to navigation. */
  children?: ReactNode;
}

export function App({ services, children }: AppProps) {
  const launch = getLaunchStore(services);
  const { baseStores, stores, failure, open } = useStore(launch);
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const isReady = (areFontsLoaded || fontError !== null) && (stores !== null || failure !== null);

  useEffect(() => void open(), [open]);

  // Effects run after the first screen is committed, so background work never delays it.
  useEffect(() => {
    if (!isReady) return;
    SplashScreen.hide();
    return stores ? startStores(stores) : undefined;
  }, [isReady, stores]);

  if (!isReady) return null;
  return (
    <AppProviders baseStores={baseStores}>
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        onError={(error) => baseStores.diagnostics.getState().logError('render', error)}
      >
        {failure && <RecoveryScreen launch={launch} failure={failure} />}
        {stores && (
          <StoresContext value={stores}>
            <AppLockGate>
              <RootNavigator>{children}</RootNavigator>
              <ToastHost position="bottom" />
            </AppLockGate>
          </StoresContext>
        )}
      </ErrorBoundary>
    </AppProviders>
  );
}
