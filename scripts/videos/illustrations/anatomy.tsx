import React, { type PropsWithChildren } from 'react';

import { createRange, easeOut, getProgress, interpolate, useScene } from '../animation';
import { Group, Mirrored, ScaleIn, Stroke } from '../components/primitives';
import { colors } from '../palette';
import { Coil } from './coil';

const WALL_PATH =
  'M0 -76C30 -76 54 -70 64 -52C74 -28 60 8 44 32C35 46 31 58 31 76C31 92 18 98 0 98C-18 98 -31 92 -31 76C-31 58 -35 46 -44 32C-60 8 -74 -28 -64 -52C-54 -70 -30 -76 0 -76z';
const CAVITY_PATH =
  'M-38 -47Q0 -54 38 -47Q44 -44 40 -36C28 -16 12 4 6 36H-6C-12 4 -28 -16 -40 -36Q-44 -44 -38 -47z';
const COIL_POSITION = { y: -40, scale: 0.4 };
const INITIAL_LINING_WIDTH = 26;
const GOLDEN_ANGLE_DEGREES = 137.5;

function TubeAndOvary() {
  return (
    <>
      <Stroke d="M58 -26Q72 -24 84 -14" color={colors.tissue} width={4} />
      <Stroke
        d="M52 -52C72 -72 100 -78 114 -58C121 -47 120 -37 114 -30"
        color={colors.tissue}
        width={12}
      />
      {[-20, 15, 50, 85].map((rotation) => (
        <Group key={rotation} x={114} y={-31} rotation={rotation}>
          <Stroke d="M0 0V14" color={colors.tissue} width={6} />
        </Group>
      ))}
      <Group x={92} y={-7} rotation={20}>
        <ellipse rx={17} ry={12} fill={colors.accent} />
        <circle cx={-5} cy={-2} r={3} fill={colors.tertiaryContainer} />
        <circle cx={6} cy={2} r={4} fill={colors.tertiaryContainer} />
      </Group>
    </>
  );
}

function Uterus({
  liningWidth = INITIAL_LINING_WIDTH,
  children,
}: PropsWithChildren<{ liningWidth?: number }>) {
  return (
    <>
      <path d="M-30 70C-46 90 -26 118 -25 150H25C26 118 46 90 30 70z" fill={colors.tissueLight} />
      <Mirrored>
        <TubeAndOvary />
      </Mirrored>
      <path d={WALL_PATH} fill={colors.tissue} />
      <Stroke d={CAVITY_PATH} color={colors.spotting} width={liningWidth} />
      <path d={CAVITY_PATH} fill={colors.spottingContainer} />
      <Mirrored>
        <Stroke
          d="M38 -43L52 -52C72 -72 100 -78 114 -58C121 -47 120 -37 114 -30"
          color={colors.spottingContainer}
          width={2.5}
        />
      </Mirrored>
      <path
        d="M-6 34Q-9 66 -5 98Q-24 98 -14 150H14Q24 98 5 98Q9 66 6 34z"
        fill={colors.spottingContainer}
      />
      {children}
    </>
  );
}

export function Placement() {
  const { time } = useScene();
  return (
    <Uterus>
      <Group {...COIL_POSITION} y={interpolate(175, COIL_POSITION.y, getProgress(time, 0.6, 3))}>
        <Coil armSpread={getProgress(time, 2.3, 1.1)} />
      </Group>
    </Uterus>
  );
}

export function HormoneRelease() {
  const { time } = useScene();
  return (
    <Group scale={interpolate(1, 1.55, getProgress(time, 0.4, 1.6))}>
      <Uterus>
        {createRange(16).map((index) => {
          const cycleProgress = (Math.max(0, time - 1.4 - index * 0.2) / 3.2) % 1;
          return (
            <Group key={index} y={-14} rotation={index * GOLDEN_ANGLE_DEGREES}>
              <circle
                cx={46 * cycleProgress}
                r={3.2 * Math.sin(Math.PI * cycleProgress)}
                fill={colors.ringEnd}
                stroke={colors.surface}
                strokeWidth={0.8}
              />
            </Group>
          );
        })}
        <Group {...COIL_POSITION}>
          <Coil />
        </Group>
      </Uterus>
    </Group>
  );
}

export function ThinningLining() {
  const progress = getProgress(useScene().time, 1.2, 4);
  return (
    <Group scale={1.55}>
      <Uterus liningWidth={interpolate(INITIAL_LINING_WIDTH, 6, progress)}>
        <Group {...COIL_POSITION}>
          <Coil />
        </Group>
      </Uterus>
    </Group>
  );
}

const SPERM_END_POSITIONS = [
  { x: -40, y: 56 },
  { x: -20, y: 34 },
  { x: 0, y: 66 },
  { x: 20, y: 36 },
  { x: 40, y: 58 },
];

function Sperm({ phase }: { phase: number }) {
  const tailPoints = createRange(20).map(
    (index) => `${index * 0.28 * Math.sin(phase - index / 2)} ${index * 2.4}`,
  );
  return (
    <>
      <Stroke d={`M${tailPoints.join('L')}`} color={colors.primary} width={2.4} />
      <ellipse rx={6.5} ry={9.5} fill={colors.surface} stroke={colors.primary} strokeWidth={2.4} />
    </>
  );
}

export function CervicalMucus() {
  const { time } = useScene();
  const tailPhase = 50 * getProgress(time, 0, 12, easeOut);
  return (
    <>
      <circle r={150} fill={colors.spottingContainer} />
      {createRange(30).map((index) => {
        const row = Math.floor(index / 5);
        return (
          <ScaleIn
            key={index}
            delay={0.6 + ((index * 7) % 30) * 0.06}
            x={(index % 5) * 24 - 54 + (row % 2) * 12}
            y={row * 20 - 96}
          >
            <circle
              r={15}
              fill={colors.primaryLight}
              stroke={colors.primaryContainer}
              strokeWidth={2}
            />
          </ScaleIn>
        );
      })}
      <Mirrored>
        <path
          d="M84 -160C56 -120 44 -90 44 -40C44 20 52 74 104 74Q140 74 170 30V-160z"
          fill={colors.tissue}
          stroke={colors.spotting}
          strokeWidth={5}
        />
      </Mirrored>
      {SPERM_END_POSITIONS.map(({ x, y }, index) => (
        <Group
          key={x}
          x={x * 0.9}
          y={interpolate(165, y, getProgress(time, 1.8 + ((index * 2) % 5) * 0.3, 3.5, easeOut))}
          rotation={-x / 3}
        >
          <Sperm phase={tailPhase + index * 2} />
        </Group>
      ))}
    </>
  );
}
