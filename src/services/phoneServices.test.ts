import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { getCalendars } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';

import { phoneDatabaseFile } from './database/phoneDatabaseFile';
import { createPhoneDevice } from './device/phoneDevice';
import { createPhoneFileDirectory } from './fileDirectory/phoneFileDirectory';
import { phoneFileSharing } from './fileSharing/phoneFileSharing';
import { phoneKeychain } from './keychain/phoneKeychain';
import { phonePhotoPicker } from './photoPicker/phonePhotoPicker';

jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 1, setItemAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ languageTag: 'de-CH' }],
}));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image', () => ({
  Image: { generateBlurhashAsync: jest.fn(async () => '00TI:j') },
}));
jest.mock('expo-file-system', () => {
  const files = new Map();
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    get exists() {
      return files.has(this.uri);
    }
    get size() {
      return files.get(this.uri)?.length ?? 0;
    }
    create() {}
    write(content) {
      files.set(this.uri, content);
    }
    async bytes() {
      return files.get(this.uri);
    }
    delete() {
      files.delete(this.uri);
    }
    rename(name) {
      files.set(this.uri.replace(/[^/]+$/, name), files.get(this.uri));
      files.delete(this.uri);
    }
  }
  return { File: Entry, Directory: Entry, Paths: { document: 'documents', cache: 'cache' } };
});

test('the key is stored so that a background task can read it', async () => {
  await phoneKeychain.set('databaseKey', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('databaseKey', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
});

test('each connection to the database is new, so that a retry does not reuse a wrong key', async () => {
  await phoneDatabaseFile.connect();

  expect(openDatabaseAsync).toHaveBeenCalledWith('yonday.db', { useNewConnection: true });
});

test('archiving renames the database', async () => {
  new File('documents/SQLite/yonday.db').write('data');

  await phoneDatabaseFile.archive('old');

  expect(await phoneDatabaseFile.exists()).toBe(false);
  expect(new File('documents/SQLite/yonday.db.old').exists).toBe(true);
});

test('a missing file reads as null', async () => {
  expect(await createPhoneFileDirectory('photos').read('missing.jpg')).toBeNull();
});

test('a shared file is written to the cache directory', async () => {
  await phoneFileSharing.shareFile({
    name: 'a.csv',
    mimeType: 'text/csv',
    typeIdentifier: 'public.text',
    content: 'x',
  });

  expect(shareAsync).toHaveBeenCalledWith('cache/shared/a.csv', {
    mimeType: 'text/csv',
    UTI: 'public.text',
  });
});

test.each([
  [1, 7],
  [2, 1],
  [7, 6],
])('Expo weekday %i is ISO weekday %i', (firstWeekday, expected) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(createPhoneDevice().getSettings().firstWeekday).toBe(expected);
});

test('connectivity is detected without a request to a third party', () => {
  createPhoneDevice();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test('a listener is called each minute, so that it notices a change of time zone', () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  const unsubscribe = createPhoneDevice().subscribe(listener);

  jest.advanceTimersByTime(60_000);

  expect(listener).toHaveBeenCalledTimes(1);
  unsubscribe();
  jest.useRealTimers();
});

describe('a picked photo', () => {
  async function pickPhoto() {
    new File('original.heic').write('pixels and location');
    launchImageLibraryAsync.mockResolvedValue({
      assets: [{ uri: 'original.heic', width: 3000, height: 4000 }],
    });
    async function saveAsync({ compress }) {
      new File('scaled.jpg').write(new Uint8Array(compress * 1_000_000));
      return { uri: 'scaled.jpg' };
    }
    const context = { resize: jest.fn(), renderAsync: async () => ({ saveAsync }) };
    async function saveThumbnail() {
      new File('thumbnail.jpg').write('pixels');
      return { uri: 'thumbnail.jpg' };
    }
    const thumbnailContext = {
      resize: () => thumbnailContext,
      renderAsync: async () => ({ saveAsync: saveThumbnail }),
    };
    ImageManipulator.manipulate.mockReturnValueOnce(context).mockReturnValueOnce(thumbnailContext);
    const [photo] = await phonePhotoPicker.pickPhotos(1);
    return { photo, context };
  }

  test('is scaled down along its longer side', async () => {
    expect((await pickPhoto()).context.resize).toHaveBeenCalledWith({ height: 1440 });
  });

  test('is compressed until it fits the size limit', async () => {
    expect((await pickPhoto()).photo.bytes.length).toBe(600_000);
  });

  test('has its average colour', async () => {
    expect((await pickPhoto()).photo.averageColor).toBe('#ff0000');
  });

  test('reaches the image cache only as a thumbnail', async () => {
    await pickPhoto();

    expect(Image.generateBlurhashAsync).toHaveBeenLastCalledWith('thumbnail.jpg', [1, 1]);
  });

  test('leaves no unencrypted copy', async () => {
    await pickPhoto();

    const names = ['original.heic', 'scaled.jpg', 'thumbnail.jpg'];
    expect(names.filter((name) => new File(name).exists)).toEqual([]);
  });
});
