import fc from 'fast-check';

import { createFaqSearch } from './faqSearch';

function isMatch(text, query) {
  return createFaqSearch([{ question: text, answer: '' }])(query).length === 1;
}

test.each([
  ['Does it hurt?', 'HURT'],
  ['Does it hurt?', ' hurt,  does? '],
  ['stérilet', 'sterilet'],
  ['sterilet', 'stérilet'],
  ['Gebärmutter', 'gebarmutter'],
  ['Gebärmutter', 'gebaermutter'],
  ['Gebärmutter', 'GEBA\u0308RMUTTER'],
  ['Gebaermutter', 'gebärmutter'],
  ['Übelkeit', 'uebelkeit'],
  ['Östrogen', 'oestrogen'],
  ['oestrogen', 'estrogen'],
  ['unregelmäßig', 'unregelmaessig'],
  ['unregelmässig', 'UNREGELMÄẞIG'],
  ['Schmierblutung', 'blutung'],
  ['Schmier\u00adblutung', 'schmierblutung'],
  ['check-up', 'checkup'],
  ['check-up', 'check up'],
  ['I can’t feel them', "can't"],
  ['19.5 mg', '19,5'],
])('finds "%s" with the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(true);
});

test.each([
  ['Does it hurt?', 'hurt tampon'],
  ['Which dose?', 'does'],
  ['Does it hurt?', '[a-z]*'],
  ['Does it hurt?', 'боль'],
])('does not find "%s" with the query "%s"', (text, query) => {
  expect(isMatch(text, query)).toBe(false);
});

test('combines words of the question and of the answer', () => {
  const items = [{ question: 'Does the fitting hurt?', answer: 'Ask about pain relief.' }];

  expect(createFaqSearch(items)('relief fitting')).toEqual(items);
});

test('lists a match in the question before a match in the answer', () => {
  const answerMatch = { question: 'What is spotting?', answer: 'It needs no tampon.' };
  const questionMatch = { question: 'Can I use tampons?', answer: 'Yes.' };

  const results = createFaqSearch([answerMatch, questionMatch])('tampon');

  expect(results).toEqual([questionMatch, answerMatch]);
});

test('finds a text by every prefix of its words in reverse order and upper case', () => {
  const word = fc.string({ unit: fc.constantFrom(...'aeousäöüßé-'), minLength: 1 });
  fc.assert(
    fc.property(fc.array(word), fc.nat(60), (words, typedLength) => {
      const query = words.toReversed().join(' ').toUpperCase().slice(0, typedLength);

      expect(isMatch(words.join(' '), query)).toBe(true);
    }),
  );
});
