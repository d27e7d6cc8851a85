export const goalSetup = {};
