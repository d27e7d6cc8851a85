export const importPlan = {};
