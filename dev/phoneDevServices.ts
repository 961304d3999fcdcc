import { registerBackgroundTask } from '../src/services/backgroundTask/phoneBackgroundTask';
import { createPhoneFileDirectory } from '../src/services/fileDirectory/phoneFileDirectory';
import { createPhoneServices } from '../src/services/phoneServices';
import { refreshInBackground } from '../src/stores/refreshInBackground';
import type { DevServices } from './DevServices';
import { createEmulatorServices } from './emulatorServices';
import { createFakeDevice } from './fakeDevice';
import { createFakeMediaStore } from './fakeMediaStore';
import { createFakeServices } from './fakeServices';

/** A development build keeps the phone's own services, except those that need a store or vendor. */
export function createPhoneDevServices(): DevServices {
  const phoneServices = createPhoneServices();
  const device = createFakeDevice(phoneServices.device);
  const { billing, adSlot, push, appInfo } = createFakeServices(device);
  const services = {
    ...phoneServices,
    ...createEmulatorServices(device),
    device,
    billing,
    adSlot,
    push,
    appInfo,
    mediaStore: createFakeMediaStore(device, createPhoneFileDirectory('fake-media-store')),
  };
  void registerBackgroundTask(() => refreshInBackground(services));
  return services;
}
