export const runs = { loadFailed: 'Your earlier runs couldn’t be loaded. Try again.' };
