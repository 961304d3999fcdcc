import type { Backend } from '../backend/Backend';
import type { MediaStore } from './MediaStore';

export function createCloudMediaStore(_backend: Backend): MediaStore {
  return { put: async () => undefined, get: async () => null, remove: async () => undefined };
}
