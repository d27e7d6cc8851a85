export type HapticType = 'selection' | 'impact' | 'success';

export interface Haptics {
  playHaptic(type: HapticType): void;
}
