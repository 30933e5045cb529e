import React, { type PropsWithChildren, type SVGProps } from 'react';

import { easeOut, easeOutWithOvershoot, getProgress, useScene } from '../animation';
import { colors } from '../palette';
import type { Lines } from '../storyboard';

type GroupProps = PropsWithChildren<{
  x?: number;
  y?: number;
  scale?: number;
  rotation?: number;
  opacity?: number;
}>;

export function Group({
  x = 0,
  y = 0,
  scale = 1,
  rotation = 0,
  opacity = 1,
  children,
}: GroupProps) {
  if (opacity <= 0 || scale <= 0) {
    return null;
  }
  return (
    <g transform={`translate(${x} ${y}) rotate(${rotation}) scale(${scale})`} opacity={opacity}>
      {children}
    </g>
  );
}

/** Draws `children` and their reflection in the vertical axis. */
export function Mirrored({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <g transform="scale(-1 1)">{children}</g>
    </>
  );
}

type EntranceProps = PropsWithChildren<{ delay: number; x?: number; y?: number; scale?: number }>;

export function FadeIn({ delay, y = 0, ...groupProps }: EntranceProps) {
  const progress = getProgress(useScene().time, delay, 0.5, easeOut);
  return <Group y={y + 12 * (1 - progress)} opacity={progress} {...groupProps} />;
}

export function ScaleIn({ delay, scale = 1, ...groupProps }: EntranceProps) {
  const progress = getProgress(useScene().time, delay, 0.5, easeOutWithOvershoot);
  return <Group scale={scale * progress} {...groupProps} />;
}

export function Label(props: SVGProps<SVGTextElement>) {
  return (
    <text
      fontSize={21}
      fontWeight={500}
      textAnchor="middle"
      fill={colors.onSurfaceVariant}
      {...props}
    />
  );
}

export function ValueLabel(props: SVGProps<SVGTextElement>) {
  return <Label fontSize={26} fontWeight={700} fill={colors.onSurface} {...props} />;
}

type ParagraphProps = SVGProps<SVGGElement> & {
  lines: Lines;
  lineHeight: number;
  delay: number;
  y: number;
};

/** Reveals `lines` one after another. `y` is the first baseline. */
export function Paragraph({ lines, lineHeight, delay, y, ...textStyle }: ParagraphProps) {
  return (
    <g {...textStyle}>
      {lines.map((line, index) => (
        <FadeIn key={line} delay={delay + index * 0.1} y={y + index * lineHeight}>
          <text>{line}</text>
        </FadeIn>
      ))}
    </g>
  );
}

export function Stroke({ d, color, width }: { d: string; color: string; width: number }) {
  return <path d={d} fill="none" stroke={color} strokeWidth={width} />;
}

/** Draws a Material icon centred on the origin. */
export function Icon({ path, size, color }: { path: string; size: number; color: string }) {
  return <path d={path} fill={color} transform={`scale(${size / 24}) translate(-12 -12)`} />;
}

type BoxProps = SVGProps<SVGRectElement> & { width: number; height: number };

/** Draws a rounded rectangle centred on the origin. */
export function Box(props: BoxProps) {
  return (
    <rect x={-props.width / 2} y={-props.height / 2} rx={14} fill={colors.surface} {...props} />
  );
}

type RingProps = {
  radius: number;
  width: number;
  fraction: number;
  color: string;
  trackColor: string;
};

export function Ring({ radius, width, fraction, color, trackColor }: RingProps) {
  const circumference = 2 * Math.PI * radius;
  return (
    <g fill="none" strokeWidth={width} transform="rotate(-90)">
      <circle r={radius} stroke={trackColor} />
      <circle
        r={radius}
        stroke={color}
        strokeDasharray={`${fraction * circumference} ${circumference}`}
      />
    </g>
  );
}

/** A circle that expands to `radius` and fades out, once. */
export function Ripple({ delay, radius, color }: { delay: number; radius: number; color: string }) {
  const progress = getProgress(useScene().time, delay, 1.4, easeOut);
  return <circle r={radius * progress} fill={color} fillOpacity={0.6 * (1 - progress)} />;
}
