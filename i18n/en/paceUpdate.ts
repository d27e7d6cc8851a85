export const paceUpdate = {};
