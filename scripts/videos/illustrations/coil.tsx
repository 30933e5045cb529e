import React from 'react';

import { getProgress, interpolate, useScene } from '../animation';
import { FadeIn, Group, Label, Mirrored, Stroke } from '../components/primitives';
import { colors } from '../palette';

function Arm({ spread }: { spread: number }) {
  const controlPoint = { x: interpolate(5, 30, spread), y: interpolate(-30, -26, spread) };
  const endPoint = { x: interpolate(8, 78, spread), y: interpolate(-56, -12, spread ** 2) };
  return (
    <>
      <Stroke
        d={`M0 16C2 -26 ${controlPoint.x} ${controlPoint.y} ${endPoint.x} ${endPoint.y}`}
        color={colors.primary}
        width={10}
      />
      <circle cx={endPoint.x} cy={endPoint.y} r={8} fill={colors.primary} />
    </>
  );
}

/** The origin is the top of the stem. `armSpread` runs from 0 (folded) to 1 (open). */
export function Coil({ armSpread = 1 }: { armSpread?: number }) {
  const threadOffset = 6 * Math.sin(useScene().time * 1.4);
  return (
    <>
      <Stroke
        d={`M0 160q${threadOffset - 10} 50 -4 110t-14 120`}
        color={colors.ringEnd}
        width={3}
      />
      <Stroke d={`M0 160q${threadOffset + 14} 50 6 110t12 115`} color={colors.ringEnd} width={3} />
      <Mirrored>
        <Arm spread={armSpread} />
      </Mirrored>
      <Stroke d="M0 16V140" color={colors.primary} width={10} />
      <circle cy={151} r={9} fill="none" stroke={colors.primary} strokeWidth={6} />
      <rect x={-12} y={34} width={24} height={92} rx={10} fill={colors.primaryLight} />
      <Stroke d="M-4 45V98" color={colors.primaryContainer} width={4} />
    </>
  );
}

export function UnfoldingCoil() {
  const { time } = useScene();
  return (
    <Group rotation={interpolate(-14, 0, getProgress(time, 0, 2))}>
      <Group y={-74}>
        <Coil armSpread={getProgress(time, 0.5, 1.4)} />
      </Group>
    </Group>
  );
}

export function CoilSize() {
  const halfLength = 84 * getProgress(useScene().time, 2.4, 1);
  return (
    <>
      <Group x={-8}>
        <UnfoldingCoil />
      </Group>
      <FadeIn delay={2.3} x={96} y={4}>
        <Stroke
          d={`M-6 ${-halfLength}h12m-6 0V${halfLength}m-6 0h12`}
          color={colors.tertiary}
          width={2}
        />
      </FadeIn>
      <FadeIn delay={3} x={58} y={14}>
        <Label fontSize={24} fill={colors.tertiary}>
          3 cm
        </Label>
      </FadeIn>
    </>
  );
}
