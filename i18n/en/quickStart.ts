export const quickStart = {};
