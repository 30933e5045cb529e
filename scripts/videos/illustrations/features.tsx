import {
  mdiBell,
  mdiCheckBold,
  mdiLock,
  mdiLockOpenVariant,
  mdiPhone,
  mdiShareVariant,
  mdiStethoscope,
} from '@mdi/js';
import React from 'react';

import { createRange, getProgress, useScene } from '../animation';
import { Logo } from '../components/cards';
import {
  Box,
  Group,
  Icon,
  Label,
  Mirrored,
  Ring,
  Ripple,
  ScaleIn,
  Stroke,
  ValueLabel,
} from '../components/primitives';
import { colors } from '../palette';
import { DecreasingBars } from './bars';

type BadgeProps = {
  icon: string;
  delay: number;
  x?: number;
  y?: number;
  scale?: number;
  color?: string;
};

/** A round icon that appears with a ripple and a short, damped rotation. */
function Badge({ icon, delay, color = colors.primary, ...position }: BadgeProps) {
  const progress = getProgress(useScene().time, delay, 2);
  return (
    <ScaleIn delay={delay} {...position}>
      {[0.2, 2.4].map((offset) => (
        <Ripple key={offset} delay={delay + offset} radius={62} color={color} />
      ))}
      <circle r={32} fill={color} stroke={colors.surface} strokeWidth={4} />
      <Group rotation={18 * Math.sin(4 * Math.PI * progress) * (1 - progress)}>
        <Icon path={icon} size={34} color={colors.onPrimary} />
      </Group>
    </ScaleIn>
  );
}

export function MedicalAdvice() {
  return <Badge icon={mdiStethoscope} delay={0.4} scale={2.3} />;
}

export function EmergencyCall() {
  return <Badge icon={mdiPhone} delay={0.4} scale={2.3} color={colors.tertiary} />;
}

export function UnlockRing() {
  const { time, labels } = useScene();
  const progress = getProgress(time, 0.3, 3.2);
  return (
    <>
      <circle r={112} fill={colors.surface} />
      <Ring
        radius={88}
        width={18}
        fraction={progress}
        color={colors.primary}
        trackColor={colors.primaryContainer}
      />
      <ValueLabel y={12} fontSize={64} fill={colors.primary}>
        {Math.round(90 * progress)}
      </ValueLabel>
      <Label y={42}>{labels.days}</Label>
      <Badge icon={mdiLockOpenVariant} delay={3.5} x={72} y={72} color={colors.ringEnd} />
    </>
  );
}

export function CheckUpReminder() {
  return (
    <>
      <Box width={184} height={168} rx={18} />
      <path d="M-92 -46v-20a18 18 0 0 1 18 -18h148a18 18 0 0 1 18 18v20z" fill={colors.primary} />
      <Mirrored>
        <Stroke d="M48 -94v22" color={colors.primaryLight} width={9} />
      </Mirrored>
      {createRange(15).map((index) => (
        <ScaleIn
          key={index}
          delay={0.6 + index * 0.06}
          x={(index % 5) * 33 - 66}
          y={Math.floor(index / 5) * 36 - 18}
        >
          <Box width={22} height={22} rx={7} fill={colors.primaryContainer} />
        </ScaleIn>
      ))}
      <ScaleIn delay={2.2} y={18}>
        <circle r={20} fill={colors.accent} />
        <Icon path={mdiStethoscope} size={24} color={colors.onTertiaryContainer} />
      </ScaleIn>
      <Badge icon={mdiBell} delay={3.2} x={78} y={66} />
    </>
  );
}

export function Report() {
  const { time, labels } = useScene();
  return (
    <>
      <Group rotation={-9 * getProgress(time, 0.4, 1)}>
        <Box width={156} height={208} rx={10} fill={colors.primaryLight} />
      </Group>
      <Box width={156} height={208} rx={10} />
      <Group x={-46} y={-76} scale={0.55}>
        <Logo waterColor={colors.primary} />
      </Group>
      <Label x={-20} y={-68} textAnchor="start" fill={colors.primary}>
        {labels.report}
      </Label>
      <Stroke d="M-62 -52H62" color={colors.primary} width={2} />
      <Group y={-2} scale={0.52}>
        <DecreasingBars />
      </Group>
      {[120, 96, 64].map((length, index) => (
        <rect
          key={length}
          x={-62}
          y={52 + index * 14}
          width={length * getProgress(time, 1.8 + index * 0.3, 0.7)}
          height={6}
          rx={3}
          fill={colors.outlineVariant}
        />
      ))}
      <Badge icon={mdiShareVariant} delay={3.4} x={76} y={68} />
    </>
  );
}

function PhoneWithDiary() {
  const dayColors = [colors.bleeding, colors.bleeding, colors.tissue, colors.tissue, colors.tissue];
  return (
    <>
      <Box width={128} height={224} rx={22} stroke={colors.onPrimaryContainer} strokeWidth={7} />
      <Stroke d="M-14 -98h28" color={colors.onPrimaryContainer} width={7} />
      <Group y={-56} scale={0.85}>
        <Logo waterColor={colors.primary} />
      </Group>
      {createRange(16).map((index) => (
        <ScaleIn
          key={index}
          delay={0.5 + index * 0.06}
          x={(index % 4) * 25 - 37.5}
          y={Math.floor(index / 4) * 26 - 4}
        >
          <circle r={10} fill={dayColors[index] ?? colors.primaryContainer} />
        </ScaleIn>
      ))}
    </>
  );
}

export function CompletedDiary() {
  return (
    <Group rotation={6}>
      <PhoneWithDiary />
      <Badge icon={mdiCheckBold} delay={1.6} x={70} y={44} />
    </Group>
  );
}

export function PrivateDiary() {
  return (
    <>
      <PhoneWithDiary />
      <Badge icon={mdiLock} delay={2.2} x={68} y={56} scale={1.15} />
    </>
  );
}
