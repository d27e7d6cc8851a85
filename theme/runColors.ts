import { colors } from './colors';
import { workoutKindStyles } from './workoutKinds';

export const paceColors = { slow: '#3FBFFF', medium: '#5CF59B', fast: colors.accent } as const;

export const routeMarkerColors = { start: '#30D158', cursor: '#FF9E64' } as const;

export const effortColors = {
  easy: workoutKindStyles.easy.color,
  moderate: workoutKindStyles.trial.color,
  hard: workoutKindStyles.tempo.color,
  allOut: colors.danger,
} as const;
