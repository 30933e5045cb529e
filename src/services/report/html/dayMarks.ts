import type { TFunction } from 'i18next';

import { DAY_STATES, type DayState } from '@/domain/diary';
import { lightColors } from '@/theme/colors';
import { DAY_STATE_APPEARANCES, LEVEL_ICONS, MARK_BORDER_WIDTH } from '@/theme/dayStates';

import { html, type Markup } from './markup';

export const MARK_SIZE = 16;
/** A mark is drawn on a grid of this size, around an icon of 24. */
const MARK_GRID_SIZE = 28;

function renderMarkDefinition(state: DayState): Markup {
  const { fill, border, borderStyle, content } = DAY_STATE_APPEARANCES[state];
  const icon =
    state !== 'notRecorded' &&
    html`<path
      transform="translate(2 2)"
      d="${LEVEL_ICONS[state]}"
      fill="${lightColors[content]}"
    />`;
  return html`<g id="${state}" transform="scale(${MARK_SIZE / MARK_GRID_SIZE})">
    <rect
      x="1"
      y="1"
      width="26"
      height="26"
      rx="6"
      fill="${lightColors[fill]}"
      stroke="${lightColors[border]}"
      stroke-width="${MARK_BORDER_WIDTH}"
      stroke-dasharray="${borderStyle === 'dashed' ? '4 3' : 'none'}"
    />
    ${icon}
  </g>`;
}

/** Defines the shapes that `renderMark` refers to. A document needs this once. */
export function renderMarkDefinitions(): Markup {
  return html`<svg width="0" height="0" style="display: block">
    <defs>${DAY_STATES.map(renderMarkDefinition)}</defs>
  </svg>`;
}

export function renderMark(state: DayState, x: number): Markup {
  return html`<use href="#${state}" x="${x}" />`;
}

export function renderLabelledMark(state: DayState, t: TFunction): Markup {
  const mark = html`<svg width="${MARK_SIZE}" height="${MARK_SIZE}">${renderMark(state, 0)}</svg>`;
  return html`<span>${mark} ${t(`common.dayStates.${state}`)}</span>`;
}
