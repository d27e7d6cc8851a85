import { colors } from './colors';

export const sessionStatusStyles = {
  done: { color: colors.accent, icon: 'checkmark-circle' },
  skipped: { color: colors.textSecondary, icon: 'play-skip-forward' },
  missed: { color: colors.warning, icon: 'alert-circle' },
} as const;
