import { de } from './de';
import { en } from './en';
import { createLocalization } from './localization';

function createTestLocalization(...languageTags) {
  return createLocalization({ languageTags, uses24HourClock: false });
}

function listPlaceholders(resource) {
  return typeof resource === 'string'
    ? [...new Set(resource.match(/{{(?!count)\w+}}/g))].sort()
    : Object.fromEntries(
        Object.entries(resource).map(([key, value]) => [key, listPlaceholders(value)]),
      );
}

test('German has the placeholders of English for every key', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  [['de-AT'], 'de'],
  [['fr-CH', 'de-CH', 'en-GB'], 'de'],
  [['sv-SE'], 'en'],
])('selects for %j the language %s', (languageTags, expected) => {
  expect(createTestLocalization(...languageTags).language).toBe(expected);
});

test.each([
  ['en-GB', 'Tuesday 9 March 2027'],
  ['en-US', 'Tuesday, March 9, 2027'],
  ['de-DE', 'Dienstag, 9. März 2027'],
])('formats a date in %s', (languageTag, expected) => {
  expect(createTestLocalization(languageTag).dateFormatter.formatDate('2027-03-09', 'full')).toBe(
    expected,
  );
});

test.each([
  ['en-GB', 1],
  ['en-US', 0],
])('starts the week in %s on weekday %i', (languageTag, expected) => {
  expect(createTestLocalization(languageTag).dateFormatter.firstDayOfWeek).toBe(expected);
});

test('follows the 12-hour clock of the phone', () => {
  expect(createTestLocalization('en-GB').dateFormatter.formatTime('14:05')).toBe('2:05 PM');
});
