import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import noop from 'lodash/noop';
import { type Haptics, type HapticType } from './Haptics';

const HAPTIC_PLAYERS: Record<HapticType, () => Promise<void>> = {
  selection: selectionAsync,
  impact: () => impactAsync(ImpactFeedbackStyle.Medium),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const nativeHaptics: Haptics = {
  playHaptic(type) {
    // A haptic only accompanies an action, so its failure must not affect that action.
    HAPTIC_PLAYERS[type]().catch(noop);
  },
};
