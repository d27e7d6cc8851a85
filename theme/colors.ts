export const colors = {
  background: '#080808',
  card: '#1C1C1E',
  raised: '#2C2C2E',
  sheet: '#15151A',
  tabBar: '#101012',
  /** Chart bars and tracks that carry no highlight. */
  inactive: '#48484A',
  hairline: '#FFFFFF0F',
  /** Matches `card` on the background, and `raised` on a card. */
  fill: '#F5F5FF16',
  highlight: '#FFFFFF0D',
  backdrop: '#000000A6',

  text: '#FFFFFF',
  textSecondary: '#AEAEB2',
  textMuted: '#98989F',
  placeholder: '#6E6E73',

  accent: '#D4FF44',
  onAccent: '#0A0A0A',
  /** Completed chart bars. */
  accentDimmed: '#66772D',
  warning: '#F59E0B',
  danger: '#FF453A',
  health: '#FF6B8B',
  rest: '#5AC8FA',
} as const;

/** Adds an `opacity` from 0 to 1 to a `#RRGGBB` color. */
export function withOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color}${alpha.toString(16).padStart(2, '0')}`;
}

/** Returns the background for an icon or a label that is drawn in `color`. */
export function getTint(color: string): string {
  return withOpacity(color, 0.14);
}
