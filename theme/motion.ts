/** Reanimated skips these animations while Reduce Motion is on. */
export const motion = {
  pressedScale: 0.97,
  spring: { damping: 26, stiffness: 380, mass: 0.8 },
  transitionMs: 280,
  progressMs: 400,
} as const;
