import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 760;
const NARROW_WINDOW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: width < NARROW_WINDOW_WIDTH,
    /** Side-by-side labels no longer fit and have to stack. */
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
