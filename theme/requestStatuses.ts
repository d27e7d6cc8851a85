import { colors } from './colors';

/** By the status of a workout that was sent to the watch. */
export const requestStatusStyles = {
  sending: { color: colors.textSecondary, icon: 'sync' },
  sent: { color: colors.accent, icon: 'checkmark-circle' },
  queued: { color: colors.warning, icon: 'time' },
  failed: { color: colors.warning, icon: 'alert-circle' },
} as const;
