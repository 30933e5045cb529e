import { createProfile } from '@test/factories';
import { createCurrentTime, createReminder } from '@test/reminders';

import { listUnusedSuggestions } from './reminderSuggestions';

/** The default profile has the placement date 2027-01-01. */
function getSchedulesByKind({ now = '2027-01-10 12:00', profile = {}, reminders = [] } = {}) {
  const suggestions = listUnusedSuggestions(
    createProfile(profile),
    reminders,
    createCurrentTime(now),
  );
  return Object.fromEntries(suggestions.map(({ kind, schedule }) => [kind, schedule]));
}

test('suggests only the fitting appointment before placement', () => {
  expect(Object.keys(getSchedulesByKind({ profile: { placementDate: null } }))).toEqual([
    'fitting',
  ]);
});

test('suggests the first check-up 6 weeks after placement', () => {
  expect(getSchedulesByKind().firstCheckUp).toMatchObject({
    firstDueDate: '2027-02-12',
    repeat: 'none',
  });
});

test('omits the first check-up once its date has passed', () => {
  expect(getSchedulesByKind({ now: '2027-02-13 12:00' })).not.toHaveProperty('firstCheckUp');
});

test('suggests the yearly check-up from the next anniversary of the placement', () => {
  expect(getSchedulesByKind({ now: '2029-05-01 12:00' }).yearlyCheckUp).toMatchObject({
    firstDueDate: '2030-01-01',
    repeat: 'm12',
  });
});

test.each([
  ['supported_a', '2035-01-01'],
  ['supported_b', '2032-01-01'],
  ['supported_c', '2030-01-01'],
])('suggests replacing %s on %s', (deviceType, expectedDate) => {
  expect(getSchedulesByKind({ profile: { deviceType } }).replacement.firstDueDate).toBe(
    expectedDate,
  );
});

test('suggests no replacement date for an unknown product', () => {
  expect(getSchedulesByKind({ profile: { deviceType: 'other' } })).not.toHaveProperty(
    'replacement',
  );
});

test('suggests an overdue replacement for tomorrow', () => {
  const { replacement } = getSchedulesByKind({
    now: '2031-03-10 12:00',
    profile: { deviceType: 'supported_c' },
  });

  expect(replacement.firstDueDate).toBe('2031-03-11');
});

test('omits a suggestion that was saved with another date and title', () => {
  const reminders = [createReminder({ suggestion: 'firstCheckUp', firstDueDate: '2027-02-01' })];

  expect(getSchedulesByKind({ reminders })).not.toHaveProperty('firstCheckUp');
});

test('suggests the first check-up again after a new placement', () => {
  const reminders = [createReminder({ suggestion: 'firstCheckUp', firstDueDate: '2024-02-01' })];

  expect(getSchedulesByKind({ reminders })).toHaveProperty('firstCheckUp');
});
