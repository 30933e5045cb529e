import { type DayCounts, getBleedingSpottingCount } from './diary';
import type { Rectangle } from './barPaths';
import type { DayCountEstimate } from './prediction';
import { getRecordedTotal, type TimelineWindow } from './timeline';

const GRID_STEP_DAYS = 10;
const MAX_BAR_WIDTH = 22;
const BAR_GAP = 2;
const SLOT_PADDING = 6;
const SEGMENT_GAP = 2;
const LABEL_GAP = 5;

/** The area of one window. `y` grows downwards, from the top grid line to the baseline. */
export interface GraphSlot {
  width: number;
  height: number;
  /** The day count of the top grid line. */
  maxDayCount: number;
}

/** Text centred on `x`, with its baseline at `y`. */
export interface BarLabel {
  x: number;
  y: number;
  text: string;
}

interface RecordedBar {
  bleeding: Rectangle | null;
  spotting: Rectangle | null;
  label: BarLabel;
}

interface ForecastBar {
  bar: Rectangle | null;
  /** SVG path of the likely range, with a cap at each end. */
  rangePath: string;
  label: BarLabel;
}

type BarColumn = Pick<Rectangle, 'x' | 'width'>;

/** Returns the day count of the top grid line, which no bar or range of `timeline` exceeds. */
export function getMaxDayCount(timeline: readonly TimelineWindow[]): number {
  const dayCounts = timeline.flatMap(({ counts, estimate }) => [
    counts ? getBleedingSpottingCount(counts) : 0,
    estimate?.upperBound ?? 0,
  ]);
  return Math.ceil(Math.max(1, ...dayCounts) / GRID_STEP_DAYS) * GRID_STEP_DAYS;
}

export function listGridDayCounts(maxDayCount: number): number[] {
  return Array.from(
    { length: maxDayCount / GRID_STEP_DAYS + 1 },
    (_, index) => index * GRID_STEP_DAYS,
  );
}

export function getDayCountY(
  dayCount: number,
  { height, maxDayCount }: Omit<GraphSlot, 'width'>,
): number {
  return height - (dayCount / maxDayCount) * height;
}

/** Returns whether `window` shows recorded days beside a forecast. */
export function hasTwoBars({ counts, estimate }: TimelineWindow): boolean {
  return estimate !== null && counts !== null && getRecordedTotal(counts) !== null;
}

function createSegment(column: BarColumn, top: number, bottom: number): Rectangle | null {
  return bottom > top ? { ...column, y: top, height: bottom - top } : null;
}

function layOutRecordedBar(counts: DayCounts, column: BarColumn, slot: GraphSlot): RecordedBar {
  const bleedingTop = getDayCountY(counts.bleeding, slot);
  const top = getDayCountY(getBleedingSpottingCount(counts), slot);
  const gap = counts.bleeding > 0 ? Math.min(SEGMENT_GAP, (bleedingTop - top) / 2) : 0;
  return {
    bleeding: createSegment(column, bleedingTop, slot.height),
    spotting: createSegment(column, top, bleedingTop - gap),
    // A window without entries is unknown, so it must not read as zero days.
    label: {
      x: column.x + column.width / 2,
      y: top - LABEL_GAP,
      text: String(getRecordedTotal(counts) ?? '–'),
    },
  };
}

function layOutForecastBar(
  estimate: DayCountEstimate,
  column: BarColumn,
  slot: GraphSlot,
): ForecastBar {
  const x = column.x + column.width / 2;
  const rangeTop = getDayCountY(estimate.upperBound, slot);
  const rangeBottom = getDayCountY(estimate.lowerBound, slot);
  return {
    bar: createSegment(column, getDayCountY(estimate.expectedDayCount, slot), slot.height),
    rangePath: `M${x} ${rangeTop}V${rangeBottom}M${x - 3} ${rangeTop}h6M${x - 3} ${rangeBottom}h6`,
    label: { x, y: rangeTop - LABEL_GAP, text: `~${estimate.expectedDayCount}` },
  };
}

/** Returns the shapes of `window`, relative to the top left corner of `slot`. */
export function layOutWindow(
  window: TimelineWindow,
  slot: GraphSlot,
): { recorded: RecordedBar | null; forecast: ForecastBar | null } {
  const { counts, estimate } = window;
  const center = slot.width / 2;
  if (counts && estimate && hasTwoBars(window)) {
    const width = Math.min(MAX_BAR_WIDTH, (slot.width - SLOT_PADDING - BAR_GAP) / 2);
    return {
      recorded: layOutRecordedBar(counts, { x: center - BAR_GAP / 2 - width, width }, slot),
      forecast: layOutForecastBar(estimate, { x: center + BAR_GAP / 2, width }, slot),
    };
  }
  const width = Math.min(MAX_BAR_WIDTH, slot.width - SLOT_PADDING);
  const column = { x: center - width / 2, width };
  return estimate
    ? { recorded: null, forecast: layOutForecastBar(estimate, column, slot) }
    : { recorded: counts && layOutRecordedBar(counts, column, slot), forecast: null };
}
