import { mdiCheckCircle, mdiDotsHorizontal, mdiMinus, mdiWater } from '@mdi/js';
import React from 'react';

import { getProgress, interpolate, useScene } from '../animation';
import { Box, FadeIn, Group, Icon, Label, Ripple, ScaleIn } from '../components/primitives';
import { colors } from '../palette';

const LEVEL_STYLES = {
  none: {
    icon: mdiMinus,
    fill: colors.primaryContainer,
    border: colors.primaryContainer,
    content: colors.onPrimaryContainer,
  },
  spotting: {
    icon: mdiDotsHorizontal,
    fill: colors.spottingContainer,
    border: colors.spotting,
    content: colors.onSpottingContainer,
  },
  bleeding: {
    icon: mdiWater,
    fill: colors.bleeding,
    border: colors.bleeding,
    content: colors.onBleeding,
  },
};

type Level = keyof typeof LEVEL_STYLES;

/** A pattern has one character per day; any other character is a day that is not recorded. */
const LEVEL_BY_CHARACTER: Record<string, Level> = { n: 'none', s: 'spotting', b: 'bleeding' };
const DAY_SPACING = 31;
const DAY_RADIUS = 13;
const DAYS_PER_WEEK = 7;

function DayMark({ level }: { level: Level | undefined }) {
  if (level === undefined) {
    return (
      <circle
        r={DAY_RADIUS - 1}
        fill="none"
        stroke={colors.outline}
        strokeWidth={1.5}
        strokeDasharray="2.5 3.8"
      />
    );
  }
  const { icon, fill, border, content } = LEVEL_STYLES[level];
  return (
    <>
      <circle r={DAY_RADIUS} fill={fill} stroke={border} strokeWidth={1.5} />
      <Icon path={icon} size={19} color={content} />
    </>
  );
}

type DayGridProps = { pattern: string; delay: number; startIndex?: number };

/** Draws one row per week, with the first row centred on the origin. */
function DayGrid({ pattern, delay, startIndex = 0 }: DayGridProps) {
  return Array.from(pattern, (character, index) => {
    const column = (startIndex + index) % DAYS_PER_WEEK;
    const row = Math.floor((startIndex + index) / DAYS_PER_WEEK);
    return (
      <ScaleIn
        key={index}
        delay={delay + index * 0.08}
        x={(column - 3) * DAY_SPACING}
        y={row * DAY_SPACING}
      >
        <DayMark level={LEVEL_BY_CHARACTER[character]} />
      </ScaleIn>
    );
  });
}

function Calendar({ pattern }: { pattern: string }) {
  return (
    <Group scale={0.94}>
      <Box width={236} height={172} rx={22} />
      <Label y={-57}>{useScene().labels.example}</Label>
      <Group y={-30}>
        <DayGrid pattern={pattern} delay={0.6} />
      </Group>
    </Group>
  );
}

/** Shows 7 bleeding days and 9 spotting days, the rounded trial means of the first cycle. */
export function FirstMonthCalendar() {
  return <Calendar pattern="bbbssnsnnsbbssnnnsnnbbssnnnn" />;
}

export function BackfilledCalendar() {
  return (
    <>
      <Calendar pattern="bbssnnnnsnnnnnn---nnnbssnnnn" />
      <Group y={-30}>
        <DayGrid pattern="ssn" startIndex={15} delay={5.2} />
        <Group x={-DAY_SPACING} y={2 * DAY_SPACING}>
          <Ripple delay={4.9} radius={56} color={colors.ringEnd} />
        </Group>
      </Group>
    </>
  );
}

export function DifferentDiaries() {
  return ['nnnnnnn', 'nbsnnnn', 'sbbssns'].map((pattern, index) => (
    <FadeIn key={pattern} delay={0.4 + index} y={(index - 1) * 58}>
      <Box width={234} height={46} rx={23} />
      <DayGrid pattern={pattern} delay={0.6 + index} />
    </FadeIn>
  ));
}

export function LevelDefinitions() {
  const { labels } = useScene();
  return (['bleeding', 'spotting'] as const).map((level, index) => (
    <Group key={level} y={index * 116 - 78}>
      <Ripple delay={0.7 + index * 1.6} radius={60} color={colors.spotting} />
      <ScaleIn delay={0.6 + index * 1.6} scale={2.5}>
        <DayMark level={level} />
      </ScaleIn>
      <FadeIn delay={0.9 + index * 1.6} y={61}>
        <Label fontSize={23} fill={colors.onSurface}>
          {labels[level]}
        </Label>
      </FadeIn>
    </Group>
  ));
}

const TAP_DELAY_SECONDS = 3.2;

export function QuickLog() {
  const { time, labels } = useScene();
  const pointerProgress = getProgress(time, TAP_DELAY_SECONDS - 1.3, 1.2);
  const selectionProgress = getProgress(time, TAP_DELAY_SECONDS, 0.4);
  return (
    <>
      {(['none', 'spotting', 'bleeding'] as const).map((level, index) => {
        const emphasis = level === 'spotting' ? selectionProgress : 0;
        return (
          <FadeIn
            key={level}
            delay={0.5 + index * 0.2}
            y={(index - 1) * 61}
            scale={1 + 0.1 * emphasis}
          >
            <Box width={220} height={50} />
            <Box
              width={220}
              height={50}
              fill={colors.spottingContainer}
              stroke={colors.spotting}
              strokeWidth={2}
              opacity={emphasis}
            />
            <Group x={-84} scale={1.15}>
              <DayMark level={level} />
            </Group>
            <Label x={-58} y={7} textAnchor="start" fill={colors.onSurface}>
              {labels[level]}
            </Label>
          </FadeIn>
        );
      })}
      <Group x={interpolate(130, 50, pointerProgress)} y={interpolate(130, 0, pointerProgress)}>
        <circle r={20 * (1 - selectionProgress)} fill={colors.primary} fillOpacity={0.45} />
        <Ripple delay={TAP_DELAY_SECONDS} radius={64} color={colors.spotting} />
      </Group>
      <ScaleIn delay={TAP_DELAY_SECONDS + 0.3} x={115} y={-24}>
        <circle r={12} fill={colors.surface} />
        <Icon path={mdiCheckCircle} size={32} color={colors.onSpottingContainer} />
      </ScaleIn>
    </>
  );
}
