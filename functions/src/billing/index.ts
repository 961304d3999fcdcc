import { X509Certificate } from 'node:crypto';

import { defineBoolean, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { createRemoteJWKSet } from 'jose';

import { APPLICATION_ID } from '../common/applicationId';
import type { FunctionDependencies } from '../common/dependencies';
import {
  type AppStoreConfig,
  readAppStoreNotification,
  verifyAppStoreTransaction,
} from './appStore';
import {
  type GooglePlayConfig,
  readGooglePlayNotification,
  verifyGooglePlayToken,
} from './googlePlay';
import { createNotificationFunction } from './notificationFunction';
import { createPurchaseFunctions } from './purchaseFunctions';

export function createBillingFunctions(dependencies: FunctionDependencies) {
  const rootCertificate = defineString('APPLE_ROOT_CERTIFICATE');
  const pushAudience = defineString('PLAY_PUSH_AUDIENCE');
  const pushServiceAccount = defineString('PLAY_PUSH_SERVICE_ACCOUNT');
  const allowsTestPurchases = defineBoolean('ALLOW_TEST_PURCHASES', { default: false });
  const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });
  const getGoogleKey = createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs'));

  // A parameter has a value only while a request runs, so the configurations are read then.
  const getAppStoreConfig = (): AppStoreConfig => ({
    rootCertificate: new X509Certificate(Buffer.from(rootCertificate.value(), 'base64')),
    bundleId: APPLICATION_ID,
    allowsTestPurchases: allowsTestPurchases.value(),
  });
  const getGooglePlayConfig = (): GooglePlayConfig => ({
    apiUrl: 'https://androidpublisher.googleapis.com',
    packageName: APPLICATION_ID,
    allowsTestPurchases: allowsTestPurchases.value(),
    getAccessToken: async () => (await googleAuth.getAccessToken()) ?? '',
    getNowMs: dependencies.clock.getNowMs,
    push: {
      audience: pushAudience.value(),
      serviceAccountEmail: pushServiceAccount.value(),
      getKey: getGoogleKey,
    },
  });

  return {
    ...createPurchaseFunctions(dependencies, {
      appStore: (token) => verifyAppStoreTransaction(getAppStoreConfig(), token),
      googlePlay: (token) => verifyGooglePlayToken(getGooglePlayConfig(), token),
    }),
    appStoreNotifications: createNotificationFunction(dependencies, ({ body }) =>
      readAppStoreNotification(getAppStoreConfig(), body),
    ),
    googlePlayNotifications: createNotificationFunction(dependencies, (request) =>
      readGooglePlayNotification(getGooglePlayConfig(), request.get('authorization'), request.body),
    ),
  };
}
