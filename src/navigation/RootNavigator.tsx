import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useMemo } from 'react';

import { AccountPrompts } from '../components/account/AccountPrompts';
import { BadgeCelebration } from '../components/achievements/BadgeCelebration';
import { NotificationRouter } from '../components/reminders/NotificationRouter';
import { DirectionPrompt } from '../components/settings/DirectionPrompt';
import { useBaseStores, useLocale, useSettings } from '../hooks/useStores';
import { useIsDark, usePalette } from '../hooks/useTheme';
import { linking } from './linking';
import type { RootParams } from './routes';
import { renderScreenLayout } from './screenLayout';
import { SCREEN_LOADERS, SLIDE_UP_SCREENS } from './screens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

const SCREEN_NAMES = Object.keys(SCREEN_LOADERS) as (keyof typeof SCREEN_LOADERS)[];

/** Onboarding replaces the tabs, so that a link opened before it ends has a screen beneath it. */
function FirstScreen() {
  const isOnboarded = useSettings((settings) => settings.onboardingCompleted);
  if (isOnboarded) return <TabNavigator />;
  const { OnboardingScreen } = require('../screens/OnboardingScreen');
  return <OnboardingScreen />;
}

export function RootNavigator({ children }: { children?: ReactNode }) {
  const { diagnostics } = useBaseStores();
  const { isRightToLeft } = useLocale();
  const isOnboarded = useSettings((settings) => settings.onboardingCompleted);
  const navigationRef = useNavigationContainerRef<RootParams>();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const { background } = usePalette();
  const theme = useMemo(
    () => ({ ...baseTheme, colors: { ...baseTheme.colors, background } }),
    [baseTheme, background],
  );

  function logScreen() {
    const route = navigationRef.getCurrentRoute();
    if (route) diagnostics.getState().logScreen(route.name);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      direction={isRightToLeft ? 'rtl' : 'ltr'}
      onStateChange={logScreen}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
        <Stack.Screen name="Tabs" component={FirstScreen} />
        {/* Erasing all data restarts onboarding, and the new key closes every open screen. */}
        <Stack.Group navigationKey={String(isOnboarded)}>
          {SCREEN_NAMES.map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={SCREEN_LOADERS[name]}
              options={
                SLIDE_UP_SCREENS.includes(name) ? { animation: 'slide_from_bottom' } : undefined
              }
            />
          ))}
        </Stack.Group>
      </Stack.Navigator>
      <NotificationRouter />
      <AccountPrompts />
      <DirectionPrompt />
      <BadgeCelebration />
      {children}
    </NavigationContainer>
  );
}
