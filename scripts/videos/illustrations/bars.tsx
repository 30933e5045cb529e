import React from 'react';

import { easeOut, getProgress, useScene } from '../animation';
import { FadeIn, Group, Label, Stroke, ValueLabel } from '../components/primitives';
import { colors } from '../palette';

const GROWTH_SECONDS = 0.8;
const SEGMENT_GAP = 3;

type SegmentProps = { width: number; height: number; fill: string; stroke?: string };

function Segment({ width, height, ...paint }: SegmentProps) {
  return (
    <rect
      x={-width / 2}
      y={-height}
      width={width}
      height={height}
      rx={5}
      strokeWidth={2}
      {...paint}
    />
  );
}

type StackedBarProps = {
  width: number;
  bleedingHeight: number;
  spottingHeight: number;
  delay: number;
  label?: number;
};

/** Grows upwards from the origin. */
export function StackedBar({
  width,
  bleedingHeight,
  spottingHeight,
  delay,
  label,
}: StackedBarProps) {
  const progress = getProgress(useScene().time, delay, GROWTH_SECONDS, easeOut);
  return (
    <>
      <Segment width={width + 2} height={bleedingHeight * progress} fill={colors.bleeding} />
      <Group y={-bleedingHeight * progress - SEGMENT_GAP}>
        <Segment
          width={width}
          height={(spottingHeight - SEGMENT_GAP) * progress}
          fill={colors.spottingContainer}
          stroke={colors.spotting}
        />
      </Group>
      <FadeIn delay={delay + 0.4} y={-bleedingHeight - spottingHeight - 9}>
        <ValueLabel>{label}</ValueLabel>
      </FadeIn>
    </>
  );
}

export function DecreasingBars() {
  return [150, 96, 66, 46].map((height, index) => (
    <Group key={height} x={index * 48 - 72} y={76}>
      <StackedBar
        width={34}
        bleedingHeight={height * 0.4}
        spottingHeight={height * 0.6}
        delay={0.6 + index * 0.25}
      />
    </Group>
  ));
}

/** The forecast is the model's output for these windows and the 52 mg dose. */
const EXAMPLE_WINDOWS = [
  { bleeding: 7, spotting: 10 },
  { bleeding: 4, spotting: 7 },
  { bleeding: 3, spotting: 6 },
];
const EXAMPLE_FORECAST = [7, 7, 6, 5, 5, 4];
const HEIGHT_PER_DAY = 6.6;

export function ForecastChart() {
  const { time, labels } = useScene();
  return (
    <Group y={54}>
      <pattern id="hatch" width={8} height={8} patternUnits="userSpaceOnUse">
        <Stroke d="M-2 2l4 -4M0 8l8 -8M6 10l4 -4" color={colors.spotting} width={1.5} />
      </pattern>
      {EXAMPLE_WINDOWS.map(({ bleeding, spotting }, index) => (
        <Group key={index} x={index * 60 - 244}>
          <StackedBar
            width={40}
            bleedingHeight={bleeding * HEIGHT_PER_DAY}
            spottingHeight={spotting * HEIGHT_PER_DAY}
            delay={0.6 + index * 0.25}
            label={bleeding + spotting}
          />
        </Group>
      ))}
      {EXAMPLE_FORECAST.map((dayCount, index) => {
        const delay = 2.4 + index * 0.25;
        const height = dayCount * HEIGHT_PER_DAY;
        return (
          <Group key={index} x={index * 60 - 56}>
            <Segment
              width={40}
              height={height * getProgress(time, delay, GROWTH_SECONDS, easeOut)}
              fill="url(#hatch)"
              stroke={colors.spotting}
            />
            <FadeIn delay={delay + 0.4} y={-height - 9}>
              <ValueLabel>{`~${dayCount}`}</ValueLabel>
            </FadeIn>
          </Group>
        );
      })}
      <Label x={264} y={-108} textAnchor="end" fontWeight={400}>
        {labels.example}
      </Label>
      <Label x={-184} y={27}>
        {labels.diary}
      </Label>
      <FadeIn delay={2.4} x={94} y={27}>
        <Label>{labels.prediction}</Label>
      </FadeIn>
    </Group>
  );
}
