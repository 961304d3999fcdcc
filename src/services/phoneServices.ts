import AsyncStorage from '@react-native-async-storage/async-storage';

import { phoneAppInfo } from './appInfo/phoneAppInfo';
import { createPhoneAppLock } from './appLock/phoneAppLock';
import { createPhoneBilling } from './billing/phoneBilling';
import { createPhoneCalendar } from './calendar/phoneCalendar';
import { createPhoneCardCapture } from './cardCapture/phoneCardCapture';
import { phoneCryptography } from './cryptography/phoneCryptography';
import { phoneDatabaseFile } from './database/phoneDatabaseFile';
import { createPhoneDevice } from './device/phoneDevice';
import { createPhoneFileDirectory } from './fileDirectory/phoneFileDirectory';
import { createPhoneFilePicker } from './filePicker/phoneFilePicker';
import { phoneFileSharing } from './fileSharing/phoneFileSharing';
import { phoneHaptics } from './haptics/phoneHaptics';
import { phoneKeychain } from './keychain/phoneKeychain';
import { phoneLayoutDirection } from './layoutDirection/phoneLayoutDirection';
import { createPhoneLiveActivities } from './liveActivities/phoneLiveActivities';
import { createPhoneNotifications } from './notifications/phoneNotifications';
import { phonePhotoPicker } from './photoPicker/phonePhotoPicker';
import { createPhonePush } from './push/phonePush';
import { phoneResidualFiles } from './residualFiles/phoneResidualFiles';
import type { Services } from './Services';
import { createPhoneSoundPlayer } from './soundPlayer/phoneSoundPlayer';
import { createPhoneWidgets } from './widgets/phoneWidgets';

/** The services that need neither a server nor the app's own UI. */
export function createPhoneServices(): Omit<
  Services,
  'auth' | 'backend' | 'mediaStore' | 'adSlot'
> {
  return {
    appInfo: phoneAppInfo,
    residualFiles: phoneResidualFiles,
    layoutDirection: phoneLayoutDirection,
    device: createPhoneDevice(),
    keychain: phoneKeychain,
    keyValueStore: AsyncStorage,
    cryptography: phoneCryptography,
    databaseFile: phoneDatabaseFile,
    photoDirectory: createPhoneFileDirectory('photos'),
    photoPicker: phonePhotoPicker,
    haptics: phoneHaptics,
    fileSharing: phoneFileSharing,
    push: createPhonePush(),
    billing: createPhoneBilling(),
    notifications: createPhoneNotifications(),
    soundPlayer: createPhoneSoundPlayer(),
    calendar: createPhoneCalendar(),
    appLock: createPhoneAppLock(),
    cardCapture: createPhoneCardCapture(),
    filePicker: createPhoneFilePicker(),
    widgets: createPhoneWidgets(),
    liveActivities: createPhoneLiveActivities(),
  };
}
