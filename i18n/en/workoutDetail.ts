export const workoutDetail = {};
