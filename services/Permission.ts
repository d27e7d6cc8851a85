export type Permission = 'undetermined' | 'granted' | 'denied';
