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

const CORNER_RADIUS = 4;

/** Moves each edge inwards by `inset`, at most to the centre. */
export function insetRectangle({ x, y, width, height }: Rectangle, inset: number): Rectangle {
  const insetX = Math.min(inset, width / 2);
  const insetY = Math.min(inset, height / 2);
  return { x: x + insetX, y: y + insetY, width: width - 2 * insetX, height: height - 2 * insetY };
}

/** Returns the SVG path of a bar with rounded corners. */
export function buildRoundedRectanglePath({ x, y, width, height }: Rectangle): string {
  const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${x + radius} ${y}H${x + width - radius}${arc} ${radius} ${radius}` +
    `V${y + height - radius}${arc} ${-radius} ${radius}` +
    `H${x + radius}${arc} ${-radius} ${-radius}V${y + radius}${arc} ${radius} ${-radius}z`
  );
}
