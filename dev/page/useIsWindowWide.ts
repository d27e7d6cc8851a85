import { useWindowDimensions } from 'react-native';

const MIN_WIDE_WINDOW_WIDTH = 1000;

/** Whether the controls, the phone and the watch fit side by side. */
export function useIsWindowWide(): boolean {
  return useWindowDimensions().width >= MIN_WIDE_WINDOW_WIDTH;
}
