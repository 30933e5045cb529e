import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from '@test/app';

import { useEntranceProgress } from './useEntranceProgress';

test('jumps to 1 if reduced motion is on at launch', async () => {
  jest.useFakeTimers();
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(true);
  const { result } = renderHook(() =>
    useEntranceProgress({ durationMs: 200, useNativeDriver: false }),
  );
  const values = [];
  result.current.addListener(({ value }) => values.push(value));

  await advanceTime(300);

  expect(values).toEqual([1]);
});
