import fc from 'fast-check';
import * as v from 'valibot';
import { generatePartyCode, getPartyLink, partyCodeSchema } from './partyCode';

const generatedCode = fc
  .infiniteStream(fc.noBias(fc.integer({ min: 0, max: 255 })))
  .map((bytes) => generatePartyCode(() => [bytes.next().value]));

test('a generated code has six characters and no confusable ones', () => {
  fc.assert(fc.property(generatedCode, (code) => /^[^01ILOZSGBU]{6}$/.test(code)));
});

test('a generated code is read back from its link', () => {
  fc.assert(
    fc.property(generatedCode, (code) => v.parse(partyCodeSchema, getPartyLink(code)) === code),
  );
});

test.each([
  ['k7m 4pq', 'K7M4PQ'],
  [' K7M-4PQ.\n', 'K7M4PQ'],
  ['ZSGBUA', '2568VA'],
  ['Join my party in Fellmark with the code K7M4PQ. fellmark://party/K7M4PQ', 'K7M4PQ'],
])('%j is read as %s', (text, expected) => {
  expect(v.parse(partyCodeSchema, text)).toBe(expected);
});

test.each([
  ['', /has 6/],
  ['K7M4P', /has 6/],
  ['K7M4PQA', /has 6/],
  ['K7M4P0', /never has O/],
  ['K7M/PQ', /never has O/],
])('%j is refused with its reason', (text, expectedMessage) => {
  expect(() => v.parse(partyCodeSchema, text)).toThrow(expectedMessage);
});
