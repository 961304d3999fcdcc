import { type NavigationProp, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Dimensions } from 'react-native';

import { useStores } from '../../src/hooks/useStores';
import type { RootParams } from '../../src/navigation/routes';
import type { Stores } from '../../src/stores/Stores';
import type { createFakeServices } from '../fakeServices';
import { loadSampleEvents } from '../sampleEvents';
import type { createBrowserServices } from './browserServices';

export interface TestBridgeApi {
  stores: Stores;
  services: Awaited<ReturnType<typeof createBrowserServices>> &
    ReturnType<typeof createFakeServices>;
  navigation: Pick<NavigationProp<RootParams>, 'dispatch' | 'goBack'>;
  loadSampleEvents(): Promise<void>;
  setFontScale(fontScale: number): void;
}

declare global {
  /** Set by a browser test before the page loads. */
  var testOptions: { now?: string } | undefined;
  var yonday: TestBridgeApi;
}

let simulatedFontScale = 1;

// react-native-web always reports 1. This listener runs before those of the components.
Dimensions.addEventListener('change', ({ window }) => (window.fontScale = simulatedFontScale));

function setFontScale(fontScale: number): void {
  simulatedFontScale = fontScale;
  visualViewport?.dispatchEvent(new Event('resize'));
}

/** Replaces the dev menu in browser tests, which reach the app through `globalThis.yonday`. */
export function TestBridge() {
  const stores = useStores();
  const navigation = useNavigation();
  useEffect(() => {
    const services = stores.services as TestBridgeApi['services'];
    globalThis.yonday = {
      stores,
      services,
      navigation,
      setFontScale,
      loadSampleEvents: () => loadSampleEvents(stores),
    };
  }, [stores, navigation]);
  return null;
}
