export interface Cryptography {
  createId(): string;
  /** Resolves to a random 256-bit key in hexadecimal. */
  createKey(): Promise<string>;
  /** AES-GCM. The result holds the nonce, the ciphertext and the tag. */
  encrypt(plaintext: Uint8Array, hexKey: string): Promise<Uint8Array>;
  /** Rejects if `sealed` is damaged or `hexKey` is wrong. */
  decrypt(sealed: Uint8Array, hexKey: string): Promise<Uint8Array>;
}
