import { fromByteArray, toByteArray } from 'base64-js';

import { getMediaResponseSchema } from '../../domain/sync/protocol';
import type { Backend } from '../backend/Backend';
import type { MediaStore } from './MediaStore';

export function createCloudMediaStore(backend: Backend): MediaStore {
  return {
    async put(path, bytes) {
      await backend.call('putMedia', { path, base64: fromByteArray(bytes) });
    },
    async get(path) {
      const { base64 } = getMediaResponseSchema.parse(await backend.call('getMedia', { path }));
      return base64 === null ? null : toByteArray(base64);
    },
    async remove(path) {
      await backend.call('removeMedia', { path });
    },
  };
}
