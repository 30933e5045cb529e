import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';

interface EntranceOptions {
  durationMs: number;
  useNativeDriver: boolean;
}

/** Returns a value that goes from 0 to 1 after mounting, in one step under reduced motion. */
export function useEntranceProgress({
  durationMs,
  useNativeDriver,
}: EntranceOptions): Animated.Value {
  const [progress] = useState(() => new Animated.Value(0));

  useEffect(() => {
    async function startAnimation(): Promise<void> {
      // Paper's `animation.scale` follows changes of this setting, but not its value at launch.
      if (await AccessibilityInfo.isReduceMotionEnabled()) {
        progress.setValue(1);
      } else {
        const easing = Easing.out(Easing.cubic);
        Animated.timing(progress, {
          toValue: 1,
          duration: durationMs,
          easing,
          useNativeDriver,
        }).start();
      }
    }

    void startAnimation();
    return () => progress.stopAnimation();
  }, [progress, durationMs, useNativeDriver]);

  return progress;
}
