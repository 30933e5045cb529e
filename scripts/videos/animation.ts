import { createContext, useContext } from 'react';

import { LABELS, type Labels, type Locale } from './labels';

/** `time` is in seconds since the start of the current scene, as are all delays and durations. */
type SceneState = { time: number; locale: Locale };

export const SceneContext = createContext<SceneState>({ time: 0, locale: 'en' });

export function useScene(): SceneState & { labels: Labels } {
  const scene = useContext(SceneContext);
  return { ...scene, labels: LABELS[scene.locale] };
}

export function easeInOut(fraction: number): number {
  return fraction < 0.5 ? 4 * fraction ** 3 : 1 - 4 * (1 - fraction) ** 3;
}

export function easeOut(fraction: number): number {
  return 1 - (1 - fraction) ** 3;
}

export function easeOutWithOvershoot(fraction: number): number {
  return 1 - 2.5 * (1 - fraction) ** 3 + 1.5 * (1 - fraction) ** 2;
}

/** Returns 0 until `delay`, 1 from `delay + duration`, and an eased value in between. */
export function getProgress(
  time: number,
  delay: number,
  duration: number,
  ease = easeInOut,
): number {
  return ease(Math.min(1, Math.max(0, (time - delay) / duration)));
}

export function interpolate(from: number, to: number, progress: number): number {
  return from + (to - from) * progress;
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}
