import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { AUTH_REDIRECT_FUNCTION } from '../../domain/account';
import { getFunctionsUrl } from '../../domain/functionsUrl';
import { createPhoneIdentityProviders } from '../auth/phoneIdentityProviders';
import type { Services } from '../Services';
import { createFirebaseClient, createFirebaseServices } from './firebaseClient';

/** For the production entry. The build fails without these variables: see config/account.ts. */
export function createProductionFirebaseServices(): Pick<Services, 'auth' | 'backend'> {
  const projectId = process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID!;
  const options = {
    projectId,
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  const clientIds = {
    apple: process.env.EXPO_PUBLIC_APPLE_SERVICE_ID!,
    google: process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID!,
  };
  const functionsUrl = getFunctionsUrl(projectId);
  return createFirebaseServices(
    createFirebaseClient(options, getReactNativePersistence(AsyncStorage)),
    functionsUrl,
    createPhoneIdentityProviders(clientIds, `${functionsUrl}/${AUTH_REDIRECT_FUNCTION}`),
  );
}
