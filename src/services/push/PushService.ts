/** A message carries no data that the app reads: it only prompts a pull. */
export interface PushService {
  /** Registers the device with the platform's push service, and resolves to its token. */
  register(): Promise<string>;
  /** Returns the unsubscribe function. */
  onMessage(listener: () => void): () => void;
}
