import { BackHandler, Platform } from 'react-native';

import { registerCleanup } from './cleanup';
import { applyChange } from './renderApp';

/** Records the back handlers added from now on. Returns a function that presses the button. */
export function mockAndroidBack() {
  const handlers = new Set();
  const platformMock = jest.replaceProperty(Platform, 'OS', 'android');
  const listenerMock = jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, handler) => {
      handlers.add(handler);
      return { remove: () => handlers.delete(handler) };
    });
  registerCleanup(() => {
    platformMock.restore();
    listenerMock.mockRestore();
  });
  return () => applyChange(() => [...handlers].at(-1)?.());
}
