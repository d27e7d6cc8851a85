export type EffortLevel = 'easy' | 'moderate' | 'hard' | 'allOut';

/** Groups the effort scores 1 to 10 as Health does. */
export function getEffortLevel(effort: number): EffortLevel {
  if (effort <= 3) return 'easy';
  if (effort <= 6) return 'moderate';
  return effort <= 8 ? 'hard' : 'allOut';
}
