import { useWindowDimensions } from 'react-native';

const MIN_TABLET_SIZE_PT = 700;
const MIN_REGULAR_WIDTH_PT = 375;
const MIN_REGULAR_HEIGHT_PT = 640;
const MIN_LARGE_FONT_SCALE = 1.5;

interface WindowLayout {
  /** There is room for two panes side by side. */
  isWide: boolean;
  isTablet: boolean;
  /** Relative to the text, so larger text also makes a window narrow and short. */
  isNarrow: boolean;
  isShort: boolean;
  hasLargeText: boolean;
}

export function useWindowLayout(): WindowLayout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isWide: width >= MIN_TABLET_SIZE_PT && width > height,
    isTablet: Math.min(width, height) >= MIN_TABLET_SIZE_PT,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH_PT,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT_PT,
    hasLargeText: fontScale >= MIN_LARGE_FONT_SCALE,
  };
}
