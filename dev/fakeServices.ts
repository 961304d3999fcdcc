import type { Services } from '../src/services/Services';
import { createFakeAdSlot } from './fakeAdSlot';
import { fakeAppInfo } from './fakeAppInfo';
import { createFakeAppLock } from './fakeAppLock';
import { createFakeBilling } from './fakeBilling';
import { createFakeCalendar } from './fakeCalendar';
import { createFakeCardCapture } from './fakeCardCapture';
import type { FakeDevice } from './fakeDevice';
import { createFakeFilePicker } from './fakeFilePicker';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLayoutDirection } from './fakeLayoutDirection';
import { createFakeLiveActivities } from './fakeLiveActivities';
import { createFakeNotifications } from './fakeNotifications';
import { createFakePush } from './fakePush';
import { createFakeResidualFiles } from './fakeResidualFiles';
import { createFakeSoundPlayer } from './fakeSoundPlayer';
import { createFakeWidgets } from './fakeWidgets';

/** The fakes that the browser preview and the tests share. */
export function createFakeServices(device: FakeDevice) {
  return {
    device,
    layoutDirection: createFakeLayoutDirection(device),
    appInfo: fakeAppInfo,
    residualFiles: createFakeResidualFiles(),
    adSlot: createFakeAdSlot(),
    haptics: createFakeHaptics(),
    push: createFakePush(device),
    billing: createFakeBilling(device),
    notifications: createFakeNotifications(device),
    soundPlayer: createFakeSoundPlayer(device),
    calendar: createFakeCalendar(device),
    appLock: createFakeAppLock(device),
    cardCapture: createFakeCardCapture(device),
    filePicker: createFakeFilePicker(),
    widgets: createFakeWidgets(device),
    liveActivities: createFakeLiveActivities(device),
  } satisfies Partial<Services>;
}
