import { useCalendars, useLocales } from 'expo-localization';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BaseStoresContext } from '../hooks/useStores';
import { ColorSchemeContext } from '../hooks/useTheme';
import type { BaseStores } from '../stores/Stores';
import { PALETTES } from '../theme/tokens';

interface AppProvidersProps {
  baseStores: BaseStores;
  children: ReactNode;
}

export function AppProviders({ baseStores, children }: AppProvidersProps) {
  const appearance = useStore(baseStores.settings, (settings) => settings.appearance);
  const direction = useStore(baseStores.locale, (locale) => (locale.isRightToLeft ? 'rtl' : 'ltr'));
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  // expo-localization reports a change of time zone or language only through these hooks.
  const calendars = useCalendars();
  const locales = useLocales();
  useEffect(() => baseStores.device.getState().refresh(), [baseStores, calendars, locales]);

  return (
    <GestureHandlerRootView
      testID="root"
      style={[styles.root, { direction, backgroundColor: PALETTES[scheme].background }]}
    >
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <BaseStoresContext value={baseStores}>
            <ColorSchemeContext value={scheme}>{children}</ColorSchemeContext>
          </BaseStoresContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
