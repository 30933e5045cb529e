import { renderHook } from '@testing-library/react-native';

import { setWindowSize } from '@test/app';

import { useLayout } from './useLayout';

test.each([
  [320, 1, false],
  [320, 1.3, true],
  [390, 1.3, false],
  [430, 1.35, true],
])('at width %i and font scale %d, hasLargeText is %s', (width, fontScale, expected) => {
  setWindowSize({ width, fontScale });

  expect(renderHook(useLayout).result.current.hasLargeText).toBe(expected);
});

test('a narrow window stays narrow with small text', () => {
  setWindowSize({ width: 320, fontScale: 0.8 });

  expect(renderHook(useLayout).result.current.isNarrow).toBe(true);
});
