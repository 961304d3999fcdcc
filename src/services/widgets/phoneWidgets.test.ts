import { requireNativeModule } from 'expo';
import { File } from 'expo-file-system';
import { requestPermissionsAsync } from 'expo-notifications';
import { Platform } from 'react-native';

import { createPhoneLiveActivities } from '../liveActivities/phoneLiveActivities';
import { createPhoneWidgets } from './phoneWidgets';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.mock('expo-notifications', () => ({ requestPermissionsAsync: jest.fn() }));
jest.mock('./renderWidgetImage', () => ({ renderWidgetImage: () => 'jpeg bytes' }));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: false, write: jest.fn() })),
  Directory: jest.fn(() => ({ list: () => [{ name: 'snapshot.json' }, { name: 'small-1.jpg' }] })),
}));

beforeEach(() => jest.clearAllMocks());

describe('widgets', () => {
  beforeEach(() => requireNativeModule.mockReturnValue({ getDirectoryUri: () => 'file:///group' }));

  test('has no snapshot before the first write', async () => {
    expect(await createPhoneWidgets().readSnapshot()).toBeNull();
  });

  test('does not list the snapshot as an image', async () => {
    expect(await createPhoneWidgets().listImages()).toEqual(['small-1.jpg']);
  });

  test('writes a rendered image to the shared directory', async () => {
    await createPhoneWidgets().writeImage({ name: 'small-1.jpg' }, null);
    expect(File).toHaveBeenCalledWith('file:///group', 'small-1.jpg');
    expect(File.mock.results[0].value.write).toHaveBeenCalledWith('jpeg bytes');
  });
});

describe('live activities', () => {
  test('passes the content as JSON', async () => {
    const start = jest.fn(async () => 'system-id');
    requireNativeModule.mockReturnValue({ start });
    expect(await createPhoneLiveActivities().start({ title: 'Trip' })).toBe('system-id');
    expect(start).toHaveBeenCalledWith('{"title":"Trip"}');
  });

  test('asks for notification permission only on Android', async () => {
    requireNativeModule.mockReturnValue({ isEnabled: () => true });
    await createPhoneLiveActivities().requestPermission();
    expect(requestPermissionsAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
