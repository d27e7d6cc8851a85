import { colors } from './colors';
import { workoutKindStyles } from './workoutKinds';

export const paceColors = { slow: '#3FBFFF', medium: '#5CF59B', fast: colors.accent } as const;

export const routeStartColor = '#30D158';

export const effortColors = {
  easy: workoutKindStyles.easy.color,
  moderate: workoutKindStyles.trial.color,
  hard: workoutKindStyles.tempo.color,
  allOut: colors.danger,
} as const;
