import { darkColors, lightColors } from './colors';
import { DAY_STATE_APPEARANCES } from './dayStates';

/** Relative luminance of a `#RRGGBB` colour, as defined by WCAG 2. */
function getLuminance(color: string) {
  const [red, green, blue] = color
    .match(/\w\w/g)
    .map((digits) => parseInt(digits, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...colors: [string, string]) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('in the %s scheme', (_schemeName, colors) => {
  test.each(Object.keys(DAY_STATE_APPEARANCES))('the content of %s has contrast 4.5', (state) => {
    const { content, fill } = DAY_STATE_APPEARANCES[state];

    expect(getContrast(colors[content], colors[fill])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['bleeding', 'spotting', 'notRecorded'])('the border of %s has contrast 3', (state) => {
    const { border } = DAY_STATE_APPEARANCES[state];

    expect(getContrast(colors[border], colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
