import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticPattern } from '../../domain/settings';
import type { HapticKind, Haptics } from './Haptics';

type Effect = () => Promise<void>;

const { Soft, Light, Medium, Heavy, Rigid } = ImpactFeedbackStyle;

function createImpacts(styles: ImpactFeedbackStyle[], intervalMs = 0): Effect {
  return async () => {
    for (const [index, style] of styles.entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, intervalMs));
      await impactAsync(style);
    }
  };
}

const STANDARD_EFFECTS: Record<HapticKind, Effect> = {
  selection: () => selectionAsync(),
  action: createImpacts([Medium]),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

/** An error feels the same in every pattern, so that it stays recognisable. */
const EFFECTS: Record<HapticPattern, Record<HapticKind, Effect>> = {
  standard: STANDARD_EFFECTS,
  soft: {
    ...STANDARD_EFFECTS,
    action: createImpacts([Soft]),
    success: createImpacts([Soft, Soft], 220),
  },
  crisp: {
    ...STANDARD_EFFECTS,
    selection: createImpacts([Light]),
    action: createImpacts([Rigid]),
    success: createImpacts([Rigid, Rigid, Rigid], 70),
  },
  heartbeat: {
    ...STANDARD_EFFECTS,
    action: createImpacts([Heavy, Light], 140),
    success: createImpacts([Heavy, Light, Heavy, Light], 180),
  },
};

export const phoneHaptics: Haptics = {
  play: (kind, pattern) => EFFECTS[pattern][kind](),
};
