import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESKeySize,
  AESSealedData,
  randomUUID,
} from 'expo-crypto';

import type { Cryptography } from './Cryptography';

export const phoneCryptography: Cryptography = {
  createId: () => randomUUID(),
  async createKey() {
    const key = await AESEncryptionKey.generate(AESKeySize.AES256);
    return key.encoded('hex');
  },
  async encrypt(plaintext, hexKey) {
    const sealed = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(hexKey, 'hex'));
    return sealed.combined();
  },
  async decrypt(sealed, hexKey) {
    const key = await AESEncryptionKey.import(hexKey, 'hex');
    return aesDecryptAsync(AESSealedData.fromCombined(sealed), key);
  },
};
