export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Distance between two hatch lines along an edge, which puts them 6 units apart. */
const HATCH_STEP = 8.5;

/**
 * Returns an SVG path of 45° lines clipped to the rectangle. An SVG `Pattern` cannot replace it,
 * because react-native-svg ignores `patternTransform` on iOS.
 */
export function buildHatchPath({ x, y, width, height }: Rectangle): string {
  let path = '';
  for (let offset = HATCH_STEP; offset < width + height; offset += HATCH_STEP) {
    const start = `${x + Math.max(0, offset - height)} ${y + Math.min(offset, height)}`;
    const end = `${x + Math.min(offset, width)} ${y + Math.max(0, offset - width)}`;
    path += `M${start}L${end}`;
  }
  return path;
}
