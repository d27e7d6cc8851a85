export const watchLink = {};
