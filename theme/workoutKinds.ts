import { colors } from './colors';

export const workoutKindStyles = {
  easy: { color: '#4ADE80', icon: 'leaf' },
  long: { color: '#5AC8FA', icon: 'trail-sign' },
  tempo: { color: '#FF9E64', icon: 'speedometer' },
  intervals: { color: '#FF6B8B', icon: 'flash' },
  fartlek: { color: '#B79CFF', icon: 'shuffle' },
  trial: { color: '#FFD60A', icon: 'stopwatch' },
  race: { color: colors.accent, icon: 'flag' },
} as const;
