export interface Keychain {
  /** Resolves to null if there is no entry, or if Android cannot decrypt it. */
  get(name: string): Promise<string | null>;
  set(name: string, value: string): Promise<void>;
}
