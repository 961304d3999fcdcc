import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useEffect } from 'react';

import { App } from '../../src/App';
import { getLaunchStore } from '../../src/stores/launchStore';
import { createTestServices } from './testServices';
import { addEvent } from './testStores';

function NavigationProbe({ onReady }) {
  const navigation = useNavigation();
  useEffect(() => onReady(navigation), [navigation, onReady]);
  return null;
}

/** Advances the fake clock, and settles the promises and renders that follow. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Mounts the whole app on fake timers. `events` (fields for `addEvent`) and `prepare(stores)` are
 * applied before the first render. Pass `{ ...services }` of an earlier app to restart it.
 */
export async function renderApp({ services = createTestServices(), events = [], prepare } = {}) {
  const launch = getLaunchStore(services);
  await launch.getState().open();
  for (const event of events) await addEvent(launch.getState().stores, event);
  await prepare?.(launch.getState().stores);

  const app = { services, stores: launch.getState().stores, navigation: null };
  const storeNavigation = (navigation) => void (app.navigation = navigation);
  render(
    <App services={services}>
      <NavigationProbe onReady={storeNavigation} />
    </App>,
  );
  await advanceTime();
  return {
    ...app,
    async navigate(name, params) {
      await act(async () => app.navigation.navigate(name, params));
      await advanceTime();
    },
  };
}

/** Presses the topmost control with this accessible name. */
export async function press(label) {
  fireEvent.press(screen.getAllByLabelText(label).at(-1));
  await advanceTime();
  await advanceTime();
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);
  await advanceTime();
}

/** Runs a change from outside React, such as a store action or a device override. */
export async function applyChange(change) {
  await act(async () => void (await change()));
  await advanceTime();
}
