import fc from 'fast-check';
import { parse } from 'papaparse';

import { upsertEntries } from '@/domain/diary';
import { createLocalization } from '@/i18n/localization';
import { createUserData } from '@test/backups';
import { createDiary, createEntry, createProfile } from '@test/factories';

import { serializeDiaryCsv } from './diaryCsv';

function serializeData(data, languageTag = 'en-GB') {
  const { t } = createLocalization({ languageTags: [languageTag], uses24HourClock: true });
  return serializeDiaryCsv(createUserData(data), t);
}

function listRows(data) {
  return parse(serializeData(data), { delimiter: ',', newline: '\r\n' }).data.slice(1);
}

function listRowsWithNote(note: string) {
  return listRows({ diary: upsertEntries({}, [createEntry('2027-01-01', 'none', note)]) });
}

test('writes RFC 4180 text with a byte order mark and no row for a missing day', () => {
  const diary = upsertEntries({}, [
    createEntry('2027-02-01', 'none', 'Übelkeit🌸'),
    createEntry('2027-01-01', 'bleeding', 'tired, said "ow"'),
    createEntry('2027-01-03', 'spotting', 'línea 1\nlínea 2'),
  ]);

  expect(serializeData({ diary }).split('\r\n')).toEqual([
    '\uFEFFDate,Day,Level,Note',
    '2027-01-01,1,Bleeding,"tired, said ""ow"""',
    '2027-01-03,3,Spotting,"línea 1\nlínea 2"',
    '2027-02-01,32,None,Übelkeit🌸',
  ]);
});

test('a parser reads any note that starts with a letter unchanged', () => {
  const unit = fc.constantFrom('"', ',', ';', '\n', '\r', ' ', '=', 'ü', '🌸');
  fc.assert(
    fc.property(fc.string({ unit }), (text) => {
      expect(listRowsWithNote(`a${text}`)).toEqual([['2027-01-01', '1', 'None', `a${text}`]]);
    }),
  );
});

test.each(['=1+1', '+2 pads', '@home', '- cramps\n- tired'])(
  'keeps the note %j from being evaluated as a formula',
  (note) => {
    expect(listRowsWithNote(note)).toEqual([['2027-01-01', '1', 'None', `'${note}`]]);
  },
);

test.each(['2027-01-02', null])(
  'includes an entry without a day number if the placement date is %s',
  (placementDate) => {
    const diary = createDiary({ '2027-01-01': 'spotting' });

    expect(listRows({ diary, profile: createProfile({ placementDate }) })).toEqual([
      ['2027-01-01', '', 'Spotting', ''],
    ]);
  },
);

test('writes the header and the levels in the language of the app', () => {
  expect(serializeData({ diary: createDiary({ '2027-01-01': 'spotting' }) }, 'de-DE')).toBe(
    '\uFEFFDatum,Tag,Stärke,Notiz\r\n2027-01-01,1,Schmierblutung,',
  );
});
