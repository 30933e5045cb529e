/** Charts of figures from the US prescribing information that docs/prediction.md lists. */
import React from 'react';

import { createRange, easeOut, getProgress, interpolate, useScene } from '../animation';
import { FadeIn, Group, Label, Ring, Ripple, ScaleIn, ValueLabel } from '../components/primitives';
import { colors } from '../palette';
import { StackedBar } from './bars';

const PRODUCTS = [
  { doseMg: 13.5, maximumYears: 3, amenorrhoeaPercent: 6 },
  { doseMg: 19.5, maximumYears: 5, amenorrhoeaPercent: 12 },
  { doseMg: 52, maximumYears: 8, amenorrhoeaPercent: 19 },
];

/** Mean day counts in the 28-day cycles 1, 4, 7 and 13, averaged over the three doses. */
const CYCLE_MEANS = [
  { monthNumber: 1, bleeding: 6.8, spotting: 8.9 },
  { monthNumber: 4, bleeding: 3.0, spotting: 4.6 },
  { monthNumber: 7, bleeding: 2.2, spotting: 3.5 },
  { monthNumber: 12, bleeding: 1.6, spotting: 3.0 },
];

/** Users of the two lower doses with an episode of more than 14 days in a 90-day period. */
const PROLONGED_PERCENT = { firstMonths: 56, afterOneYear: 6 };

const HEIGHT_PER_DAY = 7.2;

export function DurationChart() {
  const { time, locale, labels } = useScene();
  return PRODUCTS.map(({ doseMg, maximumYears }, index) => {
    const delay = 0.7 + index * 0.6;
    const width = maximumYears * 55;
    return (
      <Group key={doseMg} x={-168} y={index * 54 - 54}>
        <Label
          x={-14}
          y={8}
          fontSize={23}
          textAnchor="end"
        >{`${doseMg.toLocaleString(locale)} mg`}</Label>
        <rect y={-20} width={440} height={40} rx={20} fill={colors.primaryContainer} />
        <rect
          y={-20}
          width={interpolate(40, width, getProgress(time, delay, 1.2, easeOut))}
          height={40}
          rx={20}
          fill={colors.primary}
        />
        <Group x={width - 16} y={7} opacity={getProgress(time, delay + 0.8, 0.4)}>
          <Label textAnchor="end" fill={colors.onPrimary}>
            {labels.formatMaximumYears(maximumYears)}
          </Label>
        </Group>
      </Group>
    );
  });
}

export function BleedingDaysChart() {
  const { labels } = useScene();
  return (
    <>
      {CYCLE_MEANS.map(({ monthNumber, bleeding, spotting }, index) => (
        <Group key={monthNumber} x={index * 136 - 204} y={56}>
          <StackedBar
            width={76}
            bleedingHeight={bleeding * HEIGHT_PER_DAY}
            spottingHeight={spotting * HEIGHT_PER_DAY}
            delay={0.7 + index * 0.7}
            label={Math.round(bleeding + spotting)}
          />
          <Label y={26}>{labels.formatMonth(monthNumber)}</Label>
        </Group>
      ))}
      <Group x={-40} y={-64}>
        <circle r={8} fill={colors.bleeding} />
        <Label x={15} y={7} textAnchor="start" fontWeight={400}>
          {labels.bleeding}
        </Label>
        <circle
          cx={126}
          r={7}
          fill={colors.spottingContainer}
          stroke={colors.spotting}
          strokeWidth={2}
        />
        <Label x={141} y={7} textAnchor="start" fontWeight={400}>
          {labels.spotting}
        </Label>
      </Group>
    </>
  );
}

export function AmenorrhoeaChart() {
  const { time, locale, labels } = useScene();
  return (
    <>
      <Label y={-74}>{labels.afterOneYear}</Label>
      {PRODUCTS.map(({ doseMg, amenorrhoeaPercent }, index) => {
        const delay = 0.6 + index * 0.5;
        const percent = amenorrhoeaPercent * getProgress(time, delay, 1.2, easeOut);
        return (
          <FadeIn key={doseMg} delay={delay} x={(index - 1) * 170} y={-2}>
            <Ring
              radius={50}
              width={13}
              fraction={percent / 100}
              color={colors.primary}
              trackColor={colors.primaryContainer}
            />
            <ValueLabel y={10} fontSize={29}>
              {labels.formatPercent(Math.round(percent))}
            </ValueLabel>
            <Label y={83}>{`${doseMg.toLocaleString(locale)} mg`}</Label>
          </FadeIn>
        );
      })}
    </>
  );
}

/** A 10 × 10 grid of dots, of which `percent` are highlighted, from the bottom row upwards. */
function PercentGrid({ percent, color }: { percent: number; color: string }) {
  return createRange(100).map((index) => {
    const column = index % 10;
    const row = Math.floor(index / 10);
    return (
      <ScaleIn
        key={index}
        delay={0.3 + (row + column) * 0.04}
        x={(column - 4.5) * 19}
        y={(4.5 - row) * 19}
      >
        <circle r={7.5} fill={index < percent ? color : colors.surface} />
      </ScaleIn>
    );
  });
}

export function ReliabilityChart() {
  return (
    <>
      <PercentGrid percent={99 * getProgress(useScene().time, 1, 2.4)} color={colors.primary} />
      <ScaleIn delay={3.5} x={85.5} y={-85.5}>
        <Ripple delay={3.7} radius={22} color={colors.accent} />
        <circle r={7.5} fill={colors.surface} stroke={colors.tertiary} strokeWidth={2} />
      </ScaleIn>
    </>
  );
}

export function ProlongedBleedingChart() {
  const { time, labels } = useScene();
  const progress = getProgress(time, 4.6, 1.4);
  const percent = Math.round(
    interpolate(PROLONGED_PERCENT.firstMonths, PROLONGED_PERCENT.afterOneYear, progress),
  );
  return (
    <>
      <ValueLabel y={-98} fontSize={30}>
        {labels.formatPercent(percent)}
      </ValueLabel>
      <Group y={-6} scale={0.86}>
        <PercentGrid percent={percent} color={colors.bleeding} />
      </Group>
      <Label y={101} opacity={Math.abs(1 - 2 * progress)}>
        {progress < 0.5 ? labels.firstMonths : labels.afterOneYear}
      </Label>
    </>
  );
}
