import { getMaxDayCount, layOutWindow } from './graphLayout';

const SLOT = { width: 60, height: 100, maxDayCount: 10 };
const COUNTS = { bleeding: 2, spotting: 3, none: 25, notRecorded: 0 };
const ESTIMATE = { expectedDayCount: 4, lowerBound: 1, upperBound: 11 };

test('stacks spotting above bleeding', () => {
  const { recorded } = layOutWindow({ counts: COUNTS, estimate: null }, SLOT);

  expect(recorded).toMatchObject({
    bleeding: { y: 80, height: 20 },
    spotting: { y: 50, height: 28 },
    label: { text: '5' },
  });
});

test('does not label a window without entries as zero days', () => {
  const counts = { bleeding: 0, spotting: 0, none: 0, notRecorded: 30 };

  expect(layOutWindow({ counts, estimate: null }, SLOT).recorded.label.text).toBe('–');
});

test('draws recorded days beside the forecast', () => {
  const { recorded, forecast } = layOutWindow({ counts: COUNTS, estimate: ESTIMATE }, SLOT);

  expect(recorded.bleeding.x + recorded.bleeding.width).toBeLessThan(forecast.bar.x);
});

test('extends the scale to the upper bound of a forecast', () => {
  expect(getMaxDayCount([{ counts: COUNTS, estimate: ESTIMATE }])).toBe(20);
});
