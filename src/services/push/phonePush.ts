import type { PushService } from './PushService';

export function createPhonePush(): PushService {
  return {};
}
