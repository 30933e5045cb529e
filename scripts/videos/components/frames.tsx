import React, { type PropsWithChildren } from 'react';

import { getProgress, interpolate, SceneContext } from '../animation';
import type { Locale } from '../labels';
import { colors } from '../palette';
import {
  CLOSING_SECONDS,
  getDurationSeconds,
  OPENING_SECONDS,
  SCENE_SECONDS,
  type Storyboard,
} from '../storyboard';
import { ClosingCard, CoverArt, Logo, OpeningCard } from './cards';
import { Group } from './primitives';
import { SceneView } from './SceneView';
import { Wave } from './Wave';

const WIPE_SECONDS = 1.1;
const WATER_FILL = 'url(#water)';

type PosterProps = { storyboard: Storyboard; locale: Locale };

export function Poster({ storyboard, locale }: PosterProps) {
  return (
    <Canvas fill={WATER_FILL}>
      <SceneContext value={{ time: OPENING_SECONDS, locale }}>
        <CoverArt storyboard={storyboard} />
      </SceneContext>
      <Group x={136} y={160} scale={2.2}>
        <Logo />
      </Group>
    </Canvas>
  );
}

/** The frame at `time` seconds. Water covers it for the opening and closing cards. */
export function VideoFrame({ storyboard, locale, time }: PosterProps & { time: number }) {
  const contentTime = time - OPENING_SECONDS;
  const closingTime = time - (getDurationSeconds(storyboard) - CLOSING_SECONDS);
  const scene = storyboard.scenes[Math.floor(contentTime / SCENE_SECONDS)];
  const openingWipe = getProgress(contentTime, -0.8, WIPE_SECONDS);
  const uncoveredFraction = openingWipe - getProgress(closingTime, -0.3, WIPE_SECONDS);
  const waterY = interpolate(-30, 349, uncoveredFraction);
  const amplitude = interpolate(24, 3, uncoveredFraction);
  return (
    <Canvas fill={colors.background}>
      <SceneContext value={{ time: contentTime % SCENE_SECONDS, locale }}>
        {scene && <SceneView scene={scene} />}
      </SceneContext>
      <Wave
        y={waterY - 4 * amplitude}
        amplitude={amplitude}
        phase={0.3 + time / 16}
        fill={colors.primaryContainer}
      />
      <Wave y={waterY} amplitude={amplitude} phase={time / 10} fill={WATER_FILL} />
      <SceneContext value={{ time, locale }}>
        <Group y={400 * openingWipe} opacity={1 - openingWipe}>
          <OpeningCard storyboard={storyboard} />
        </Group>
      </SceneContext>
      <SceneContext value={{ time: closingTime, locale }}>
        <ClosingCard storyboard={storyboard} />
      </SceneContext>
    </Canvas>
  );
}

function Canvas({ fill, children }: PropsWithChildren<{ fill: string }>) {
  return (
    <svg
      xmlns="http://www.w3.org/2000/svg"
      width={1280}
      height={720}
      viewBox="0 0 640 360"
      fontFamily="Roboto"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <linearGradient id="water" gradientUnits="userSpaceOnUse" x1={0} y1={-140} x2={0} y2={260}>
        <stop offset={0} stopColor={colors.ringEnd} />
        <stop offset={1} stopColor={colors.primary} />
      </linearGradient>
      <rect width="100%" height="100%" fill={fill} />
      {children}
    </svg>
  );
}
