import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createFakeDevice } from '../../dev/fakeDevice';
import { createFakeMediaStore } from '../../dev/fakeMediaStore';
import { createFakeServices } from '../../dev/fakeServices';
import { registerCleanup } from './cleanup';
import { createFakeCloud } from './fakeCloud';
import { createSqliteFile } from './sqliteFile';

/** 15:00 on a Sunday in Berlin. */
export const TEST_NOW = '2027-01-10T14:00:00.000Z';

const nodeDevice = {
  getNowMs: () => Date.now(),
  getSettings: () => ({
    timeZone: 'Europe/Berlin',
    languageTags: ['en-GB'],
    uses24HourClock: true,
    firstWeekday: 1,
  }),
  isForeground: () => true,
  isOnline: () => true,
  subscribe: () => () => undefined,
};

const nodeCryptography = {
  createId: () => randomUUID(),
  createKey: async () => randomBytes(32).toString('hex'),
  async encrypt(plaintext, hexKey) {
    const nonce = randomBytes(12);
    const cipher = createCipheriv('aes-256-gcm', Buffer.from(hexKey, 'hex'), nonce);
    return Buffer.concat([nonce, cipher.update(plaintext), cipher.final(), cipher.getAuthTag()]);
  },
  async decrypt(sealed, hexKey) {
    const key = Buffer.from(hexKey, 'hex');
    const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
    decipher.setAuthTag(sealed.subarray(-16));
    return new Uint8Array(
      Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()]),
    );
  },
};

function createMemoryDirectory() {
  const files = new Map();
  return {
    files,
    read: async (name) => files.get(name) ?? null,
    write: async (name, bytes) => void files.set(name, bytes),
    remove: async (name) => void files.delete(name),
    list: async () => [...files.keys()],
    archive: async () => files.clear(),
  };
}

export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'yonday-'));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** One phone: a real encrypted database and fakes for the rest. Reuse it to simulate a restart. */
export function createTestServices({ now = TEST_NOW, settings = {}, ...overrides } = {}) {
  const device = createFakeDevice(nodeDevice);
  device.setNow(now);
  const secrets = new Map();
  const items = new Map([['settings', JSON.stringify({ onboardingCompleted: true, ...settings })]]);
  const sharedFiles = [];
  const photoPicker = {
    photos: [],
    pickPhotos: async (count) => photoPicker.photos.slice(0, count),
  };

  return {
    ...createFakeServices(device),
    ...createFakeCloud(device),
    cryptography: nodeCryptography,
    databaseFile:
      overrides.databaseFile ?? createSqliteFile(join(createTemporaryDirectory(), 'yonday.db')),
    photoDirectory: createMemoryDirectory(),
    mediaStore: createFakeMediaStore(device, createMemoryDirectory()),
    photoPicker,
    fileSharing: { sharedFiles, shareFile: async (file) => void sharedFiles.push(file) },
    keychain: {
      secrets,
      get: async (name) => secrets.get(name) ?? null,
      set: async (name, value) => void secrets.set(name, value),
    },
    keyValueStore: {
      items,
      getItem: async (key) => items.get(key) ?? null,
      setItem: async (key, value) => void items.set(key, value),
      removeItem: async (key) => void items.delete(key),
    },
    ...overrides,
  };
}
