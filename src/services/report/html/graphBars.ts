import { type BarLabel, type GraphSlot, layOutWindow } from '@/domain/graphLayout';
import {
  buildHatchPath,
  buildRoundedRectanglePath,
  insetRectangle,
  type Rectangle,
} from '@/domain/barPaths';
import type { TimelineWindow } from '@/domain/timeline';
import { WINDOW_LENGTH_DAYS } from '@/domain/windows';
import { lightColors as colors } from '@/theme/colors';
import { MARK_BORDER_WIDTH } from '@/theme/dayStates';

import { type Content, html, type Markup } from './markup';

function renderOutlinedBar(bounds: Rectangle, fill: string): Markup {
  const path = buildRoundedRectanglePath(insetRectangle(bounds, MARK_BORDER_WIDTH / 2));
  return html`<path
    d="${path}"
    fill="${fill}"
    stroke="${colors.spotting}"
    stroke-width="${MARK_BORDER_WIDTH}"
  />`;
}

export function renderBleedingBar(bounds: Rectangle): Content {
  return html`<path d="${buildRoundedRectanglePath(bounds)}" fill="${colors.bleeding}" />`;
}

export function renderSpottingBar(bounds: Rectangle): Content {
  return renderOutlinedBar(bounds, colors.spottingContainer);
}

export function renderForecastBar(bounds: Rectangle): Content {
  const hatchPath = buildHatchPath(insetRectangle(bounds, MARK_BORDER_WIDTH));
  return [
    renderOutlinedBar(bounds, colors.surface),
    html`<path d="${hatchPath}" stroke="${colors.spotting}" stroke-width="${MARK_BORDER_WIDTH}" />`,
  ];
}

export function renderLabel({ x, y, text }: BarLabel): Markup {
  return html`<text x="${x}" y="${y}" text-anchor="middle">${text}</text>`;
}

/** Returns whether the bar of a window counts some of its days but not all, and so may be too low. */
export function isPartlyRecorded({ counts }: TimelineWindow): boolean {
  const recordedDayCount = counts ? counts.bleeding + counts.spotting + counts.none : 0;
  return recordedDayCount > 0 && recordedDayCount < WINDOW_LENGTH_DAYS;
}

export function renderWindowBars(window: TimelineWindow, slot: GraphSlot): Content {
  const { recorded, forecast } = layOutWindow(window, slot);
  const footnoteMark = isPartlyRecorded(window) ? '*' : '';
  return [
    recorded && [
      recorded.bleeding && renderBleedingBar(recorded.bleeding),
      recorded.spotting && renderSpottingBar(recorded.spotting),
      renderLabel({ ...recorded.label, text: recorded.label.text + footnoteMark }),
    ],
    forecast && [
      forecast.bar && renderForecastBar(forecast.bar),
      html`<path d="${forecast.rangePath}" stroke="${colors.onSurfaceVariant}" />`,
      renderLabel(forecast.label),
    ],
  ];
}
