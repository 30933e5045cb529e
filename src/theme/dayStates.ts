import { mdiDotsHorizontal, mdiMinus, mdiWater } from '@mdi/js';

import type { DayState } from '@/domain/diary';

import type { ColorName, Palette } from './colors';

export const LEVEL_ICONS = { none: mdiMinus, spotting: mdiDotsHorizontal, bleeding: mdiWater };

interface DayStateAppearance {
  fill: ColorName;
  border: ColorName;
  borderStyle: 'solid' | 'dashed';
  content: ColorName;
}

/** Each state also differs by icon or border, so colour is never the only signal. */
export const DAY_STATE_APPEARANCES: Record<DayState, DayStateAppearance> = {
  bleeding: { fill: 'bleeding', border: 'bleeding', borderStyle: 'solid', content: 'onBleeding' },
  spotting: {
    fill: 'spottingContainer',
    border: 'spotting',
    borderStyle: 'solid',
    content: 'onSpottingContainer',
  },
  none: {
    fill: 'primaryContainer',
    border: 'primaryContainer',
    borderStyle: 'solid',
    content: 'onPrimaryContainer',
  },
  notRecorded: {
    fill: 'surface',
    border: 'outline',
    borderStyle: 'dashed',
    content: 'onSurfaceVariant',
  },
};

export const MARK_BORDER_WIDTH = 1.5;

export function getDayStateStyle(state: DayState, colors: Palette) {
  const { fill, border, borderStyle } = DAY_STATE_APPEARANCES[state];
  return {
    backgroundColor: colors[fill],
    borderColor: colors[border],
    borderStyle,
    borderWidth: MARK_BORDER_WIDTH,
  };
}
