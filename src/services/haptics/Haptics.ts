import type { HapticPattern } from '../../domain/settings';

export type HapticKind = 'selection' | 'action' | 'success' | 'error';

export interface Haptics {
  play(kind: HapticKind, pattern: HapticPattern): Promise<void>;
}
