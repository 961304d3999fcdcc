import type { PermissionStatus } from '../src/services/PermissionStatus';
import type { FakeDevice, PermissionName } from './fakeDevice';

/** A system permission, kept in `device.overrides`. */
export function createFakePermission(device: FakeDevice, name: PermissionName) {
  const getStatus = () => device.overrides.getState().permissions[name];
  const system = {
    /** What the user answers at the system prompt. */
    promptAnswer: 'granted' as PermissionStatus,
    promptCount: 0,
    settingsOpenCount: 0,
  };

  return {
    system,
    getPermission: async () => getStatus(),
    async requestPermission() {
      if (getStatus() === 'undetermined') {
        system.promptCount += 1;
        device.setPermission(name, system.promptAnswer);
      }
      return getStatus();
    },
    async openSettings() {
      system.settingsOpenCount += 1;
    },
  };
}
