import React from 'react';

const HALF_WAVELENGTH = 160;
const HALF_WAVE_COUNT = 6;

type WaveProps = {
  y: number;
  amplitude: number;
  /** The leftward shift in wavelengths; must not be negative. */
  phase: number;
  fill: string;
};

/** Fills the frame from a wave around `y` down to the bottom edge. */
export function Wave({ y, amplitude, phase, fill }: WaveProps) {
  const startX = -2 * HALF_WAVELENGTH * (phase % 1);
  const firstCurve = `q${HALF_WAVELENGTH / 2} ${-2 * amplitude} ${HALF_WAVELENGTH} 0`;
  const otherCurves = `t${HALF_WAVELENGTH} 0`.repeat(HALF_WAVE_COUNT - 1);
  return <path d={`M${startX} ${y}${firstCurve}${otherCurves}V480H${startX}z`} fill={fill} />;
}
