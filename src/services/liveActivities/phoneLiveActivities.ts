import type { LiveActivityService } from './LiveActivityService';

export function createPhoneLiveActivities(): LiveActivityService {
  return {};
}
