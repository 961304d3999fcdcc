import { getDocumentAsync } from 'expo-document-picker';

import { createPhoneFilePicker } from './phoneFilePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ size: 99, text: async () => `text of ${uri}` })),
}));

function pickAsset(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: !asset, assets: asset && [asset] });
  return createPhoneFilePicker().pickFile();
}

test('cancelling gives null', async () => {
  expect(await pickAsset(null)).toBeNull();
});

test('the picked URI is read', async () => {
  const file = await pickAsset({ uri: 'content://1', name: 'dates.csv', size: 5 });
  expect(await file.readText()).toBe('text of content://1');
});

test("the file's own size is used if the provider reports none", async () => {
  expect((await pickAsset({ uri: 'content://1', name: 'dates.csv' })).byteCount).toBe(99);
});
