import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { premiumAdSlot } from './src/components/ads/premiumAdSlot';
import { registerBackgroundTask } from './src/services/backgroundTask/phoneBackgroundTask';
import { createProductionFirebaseServices } from './src/services/firebase/firebaseServices';
import { createCloudMediaStore } from './src/services/mediaStore/cloudMediaStore';
import { createPhoneServices } from './src/services/phoneServices';
import type { Services } from './src/services/Services';
import { refreshInBackground } from './src/stores/refreshInBackground';

const firebaseServices = createProductionFirebaseServices();

const services: Services = {
  ...createPhoneServices(),
  ...firebaseServices,
  mediaStore: createCloudMediaStore(firebaseServices.backend),
  adSlot: premiumAdSlot,
};

function ProductionApp() {
  return <App services={services} />;
}

registerRootComponent(ProductionApp);
void registerBackgroundTask(() => refreshInBackground(services));
