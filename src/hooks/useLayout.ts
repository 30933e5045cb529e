import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 760;
const NARROW_WINDOW_WIDTH = 360;
const MIN_SIDE_BY_SIDE_WIDTH = 290;
const LARGE_FONT_SCALE = 1.3;

export function useLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  // Larger text leaves as little room as a narrower window.
  const effectiveWidth = width / Math.max(1, fontScale);
  return {
    isShort: height < SHORT_WINDOW_HEIGHT,
    isNarrow: effectiveWidth < NARROW_WINDOW_WIDTH,
    /** Side-by-side labels no longer fit and have to stack. */
    hasLargeText: fontScale > LARGE_FONT_SCALE || effectiveWidth < MIN_SIDE_BY_SIDE_WIDTH,
  };
}
