import React, { type PropsWithChildren } from 'react';

import { easeOut, getProgress, interpolate, useScene } from '../animation';
import { colors } from '../palette';
import { type Scene, SCENE_SECONDS } from '../storyboard';
import { FadeIn, Group, Paragraph } from './primitives';

const EXIT_SECONDS = 0.35;
const BACKDROP_RADIUS = 142;
const HEADING_STYLE = {
  fontSize: 33,
  lineHeight: 38,
  fontWeight: 700,
  fill: colors.primary,
  delay: 0.1,
};
const BODY_STYLE = { fontSize: 24, lineHeight: 31, fill: colors.onSurface, delay: 0.7 };

export function SceneView({ scene }: { scene: Scene }) {
  const exitProgress = getProgress(useScene().time, SCENE_SECONDS - EXIT_SECONDS, EXIT_SECONDS);
  return (
    <Group x={-16 * exitProgress} opacity={1 - exitProgress}>
      {scene.layout === 'split' ? <SplitLayout scene={scene} /> : <WideLayout scene={scene} />}
    </Group>
  );
}

/** The round backdrop of an illustration, which also clips it. */
export function CircularBackdrop({ children }: PropsWithChildren) {
  const progress = getProgress(useScene().time, 0, 0.6, easeOut);
  return (
    <Group scale={interpolate(0.85, 1, progress)} opacity={progress}>
      <clipPath id="disc">
        <circle r={BACKDROP_RADIUS} />
      </clipPath>
      <circle r={BACKDROP_RADIUS} fill={colors.tertiaryContainer} />
      <g clipPath="url(#disc)">{children}</g>
    </Group>
  );
}

function SplitLayout({ scene }: { scene: Scene }) {
  const { heading, body } = scene[useScene().locale];
  const bodyOffset = heading.length * HEADING_STYLE.lineHeight + 6;
  const textHeight = bodyOffset + body.length * BODY_STYLE.lineHeight;
  return (
    <>
      <Group x={484} y={168} scale={0.96}>
        <CircularBackdrop>
          <scene.Illustration />
        </CircularBackdrop>
      </Group>
      <Group x={30} y={194 - textHeight / 2}>
        <Paragraph lines={heading} y={0} {...HEADING_STYLE} />
        <Paragraph lines={body} y={bodyOffset} {...BODY_STYLE} />
      </Group>
    </>
  );
}

function WideLayout({ scene }: { scene: Scene }) {
  const { heading, body } = scene[useScene().locale];
  return (
    <Group x={320}>
      <Paragraph lines={heading} y={52} textAnchor="middle" {...HEADING_STYLE} />
      <FadeIn delay={0.3} y={158}>
        <scene.Illustration />
      </FadeIn>
      <Paragraph lines={body} y={280} textAnchor="middle" {...BODY_STYLE} />
    </Group>
  );
}
