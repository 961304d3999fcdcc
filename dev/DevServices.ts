import { useBaseStores } from '../src/hooks/useStores';
import type { Services } from '../src/services/Services';
import type { createFakeServices } from './fakeServices';

type FakeServices = ReturnType<typeof createFakeServices>;

/** These are fakes on a phone too. The other fakes exist only in the browser preview. */
export type DevServices = Services & Pick<FakeServices, 'device' | 'billing' | 'push'>;

export function useDevServices(): DevServices {
  return useBaseStores().services as DevServices;
}
