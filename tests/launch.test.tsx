import { screen } from '@testing-library/react-native';

import { createProductionFirebaseServices } from '../src/services/firebase/firebaseServices';
import { renderApp } from './support/renderApp';

function mockDeferredModule(name) {
  throw new Error(`${name} was evaluated at launch`);
}

jest.mock('firebase/firestore', () => mockDeferredModule('firebase/firestore'));
jest.mock('victory-native', () => mockDeferredModule('victory-native'));
jest.mock('ical.js', () => mockDeferredModule('ical.js'));
jest.mock('papaparse', () => mockDeferredModule('papaparse'));
jest.mock('@vvo/tzdb', () => mockDeferredModule('@vvo/tzdb'));
jest.mock('../src/i18n/locales/de.json', () => mockDeferredModule('de.json'));

jest.mock('firebase/app', () => ({ initializeApp: jest.fn() }));
jest.mock('firebase/auth', () => ({
  AuthErrorCodes: {},
  initializeAuth: jest.fn(),
  getReactNativePersistence: jest.fn(),
}));
jest.mock('firebase/functions', () => ({ getFunctions: jest.fn() }));

test('Home opens without evaluating Firestore, charts, importers or other languages', async () => {
  createProductionFirebaseServices();

  await renderApp({ events: [{}] });

  expect(screen.getByLabelText('12 days, 3 hours until Trip')).toBeOnTheScreen();
});
