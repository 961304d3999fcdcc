import { registerRootComponent } from 'expo';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { App } from '../src/App';
import type { DevServices } from './DevServices';
import { persistFakeBilling } from './fakeBilling';
import { DevMenu } from './menu/DevMenu';
import { PreviewFrame } from './preview/PreviewFrame';
import { TestBridge } from './preview/TestBridge';

const isBrowser = Platform.OS === 'web';

/** Native modules throw on import in a browser, so only one of these files is evaluated. */
async function createServices(): Promise<DevServices> {
  const services: DevServices = isBrowser
    ? await require('./preview/browserServices').createBrowserServices()
    : require('./phoneDevServices').createPhoneDevServices();
  await persistFakeBilling(services.billing, services.keyValueStore);
  return services;
}

function DevApp() {
  const [services, setServices] = useState<DevServices | null>(null);
  useEffect(() => void createServices().then(setServices), []);

  if (!services) return null;
  const app = (
    <App services={services}>{globalThis.testOptions ? <TestBridge /> : <DevMenu />}</App>
  );
  return isBrowser ? <PreviewFrame services={services}>{app}</PreviewFrame> : app;
}

registerRootComponent(DevApp);
