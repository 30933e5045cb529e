import { type Level, setLevels, upsertEntries } from '@/domain/diary';
import { listDates } from '@/domain/localDate';
import type { Report } from '@/domain/report';
import { createLocalization } from '@/i18n/localization';
import { createEntry, createPrediction, createProfile } from '@test/factories';
import { createEightYearReport, createTestReport, extractText } from '@test/reports';

import { buildReportHtml } from './document';

jest.mock('react-native', () => {
  throw new Error('buildReportHtml must not depend on react-native');
});

const DIARY = upsertEntries({}, [
  createEntry('2027-01-01', 'bleeding'),
  createEntry('2027-04-05', 'spotting', 'pain <b 3/10 & pad #2, 50%'),
]);

function buildHtml(report: Report, languageTag = 'en-GB') {
  const localization = createLocalization({ languageTags: [languageTag], uses24HourClock: true });
  return buildReportHtml(report, localization);
}

function buildText(report: Report, languageTag?: string) {
  return extractText(buildHtml(report, languageTag));
}

function createUniformDiary(level: Level, endDate: string) {
  const dates = listDates({ startDate: '2027-01-01', endDate });
  return setLevels({}, dates, level, '2027-04-05T06:00:00.000Z');
}

test('names the nickname, placement date, device and days', () => {
  expect(buildText(createTestReport())).toContain(
    'Nickname Rosa Placement date 1 January 2027 Hormonal coil (IUS) 52 mg, up to 8 years ' +
      'Days (1 = placement) 1–95 (95 days)',
  );
});

test('counts both ends of the range, and missing days as not recorded', () => {
  expect(buildText(createTestReport(DIARY))).toContain(
    'Bleeding 1 day Spotting 1 day None 0 days Not recorded 93 days',
  );
});

test('labels a window that the range cuts with the days that it counts', () => {
  expect(buildText(createTestReport(DIARY))).toContain('4 91–95 1 Apr – 5 Apr 2027 0 1 0 4');
});

test('prints a note as text, with its date and level', () => {
  expect(buildText(createTestReport(DIARY, { includesNotes: true }))).toContain(
    '5 Apr 2027 Spotting pain &lt;b 3/10 &amp; pad #2, 50% This report describes',
  );
});

test('holds no note when notes are off', () => {
  expect(buildHtml(createTestReport(DIARY))).not.toContain('3/10');
});

test('holds no note from outside the range', () => {
  const range = { startDate: '2027-01-01', endDate: '2027-04-04' };

  expect(buildHtml(createTestReport(DIARY, { range, includesNotes: true }))).not.toContain('3/10');
});

test('prints a nickname as text', () => {
  const profile = createProfile({ nickname: '<script>$&{{date}}' });

  expect(buildText(createTestReport({}, { profile }))).toContain('&lt;script&gt;$&amp;{{date}}');
});

test.each([
  ['none', '2027-03-31', '0 0 0 0 0 days Amenorrhoea'],
  ['none', '2027-03-30', '0 0 1 0–1 0–1 days Undetermined (days missing)'],
  ['spotting', '2027-03-31', '0 90 0 1 90 days Infrequent; prolonged'],
  ['bleeding', '2027-01-15', '15 0 75 1–26 15–90 days Prolonged; otherwise undetermined'],
])('describes the reference period with %s until %s', (level, endDate, expectedCells) => {
  expect(buildText(createTestReport(createUniformDiary(level, endDate)))).toContain(
    `Days 1–90 1 Jan – 31 Mar 2027 ${expectedCells}`,
  );
});

test('says so when the range holds no complete reference period', () => {
  const range = { startDate: '2027-01-02', endDate: '2027-04-05' };

  expect(buildText(createTestReport(DIARY, { range }))).toContain('no complete reference period');
});

test('prints the prediction with its ranges and limits', () => {
  expect(buildText(createTestReport(DIARY, { prediction: createPrediction() }))).toMatch(
    /Settling down.*91–120 1 Apr – 30 Apr 2027 about 9 days, likely 6–14.*not been clinically validated/,
  );
});

test('opens the prediction with the advice to have frequent bleeding checked', () => {
  const report = createTestReport(createUniformDiary('spotting', '2027-03-31'), {
    range: { startDate: '2027-04-01', endDate: '2027-04-05' },
    prediction: createPrediction(),
  });

  expect(buildText(report)).toMatch(/Please have your bleeding checked.*30 days.*Settling down/);
});

test.each([
  ['adjoins', '2027-04-05', true],
  ['starts long after', '2027-01-30', false],
])('draws the forecast only beside the range (it %s the range)', (_case, endDate, expected) => {
  const range = { startDate: '2027-01-01', endDate };
  const report = createTestReport(DIARY, { range, prediction: createPrediction() });

  expect(buildText(report).includes('~9')).toBe(expected);
});

test('uses the language of the app', () => {
  expect(buildText(createTestReport(), 'de-DE')).toContain('Datum der Einlage 1. Januar 2027');
});

test('draws one mark for each day of 8 years', () => {
  const legendMarkCount = buildHtml(createTestReport()).split('"#spotting"').length - 1;

  expect(buildHtml(createEightYearReport('')).match(/"#spotting"/g)).toHaveLength(
    2922 + legendMarkCount,
  );
});

test('holds no script and no external resource', () => {
  const report = createTestReport(DIARY, { prediction: createPrediction(), includesNotes: true });

  expect(buildHtml(report)).not.toMatch(/<script|src=|url\(|href="[^#]/);
});
