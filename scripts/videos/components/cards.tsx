import React from 'react';

import { logo } from '../../../src/theme/logo';
import { easeOut, getProgress, interpolate, useScene } from '../animation';
import { colors } from '../palette';
import type { Storyboard } from '../storyboard';
import { FadeIn, Group, Label, Paragraph, ScaleIn, Stroke } from './primitives';
import { CircularBackdrop } from './SceneView';
import { Wave } from './Wave';

type CardProps = { storyboard: Storyboard };

export function Logo({ waterColor = colors.background }: { waterColor?: string }) {
  return (
    <Group x={-54} y={-54}>
      <path d={logo.sunPath} fill={logo.sunColor} />
      <Stroke d={logo.waterPath} color={waterColor} width={logo.waterStrokeWidth} />
    </Group>
  );
}

/** Draws the cover illustration between the waves. The centre stays free for the app's play button. */
export function CoverArt({ storyboard }: CardProps) {
  const { time } = useScene();
  return (
    <>
      <Wave y={272} amplitude={9} phase={0.4 + time / 12} fill={colors.primaryLight} />
      <Group x={496} y={interpolate(240, 178, getProgress(time, 0, 1.6, easeOut))} scale={0.82}>
        <circle r={162} fill={colors.surface} fillOpacity={0.08} />
        <circle r={186} fill={colors.surface} fillOpacity={0.05} />
        <CircularBackdrop>
          <storyboard.CoverIllustration />
        </CircularBackdrop>
      </Group>
      <Wave y={284} amplitude={10} phase={0.75 + time / 9} fill={colors.ringEnd} />
      <Wave y={316} amplitude={9} phase={time / 7} fill={colors.onPrimaryContainer} />
    </>
  );
}

export function OpeningCard({ storyboard }: CardProps) {
  const { locale } = useScene();
  return (
    <>
      <CoverArt storyboard={storyboard} />
      <ScaleIn delay={0.1} x={66} y={68}>
        <Logo />
      </ScaleIn>
      <Group x={36}>
        <Paragraph
          lines={storyboard.title[locale]}
          delay={0.3}
          y={158}
          lineHeight={47}
          fontSize={40}
          fontWeight={700}
          fill={colors.background}
        />
      </Group>
    </>
  );
}

export function ClosingCard({ storyboard }: CardProps) {
  const { locale, labels } = useScene();
  return (
    <Group x={320}>
      <ScaleIn delay={0.8} y={92} scale={1.8}>
        <Logo />
      </ScaleIn>
      <Paragraph
        lines={storyboard.closing[locale]}
        delay={1}
        y={196}
        lineHeight={39}
        fontSize={31}
        fontWeight={700}
        textAnchor="middle"
        fill={colors.background}
      />
      <FadeIn delay={1.6} y={296}>
        <Label fontWeight={400} fill={colors.primaryContainer}>
          {labels.disclaimer}
        </Label>
      </FadeIn>
    </Group>
  );
}
