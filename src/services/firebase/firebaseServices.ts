import type { Services } from '../Services';

/** For the production entry. */
export function createProductionFirebaseServices(): Pick<Services, 'auth' | 'backend'> {
  throw new Error('Firebase is not configured');
}
