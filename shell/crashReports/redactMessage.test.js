import fc from 'fast-check';
import { redactMessage } from './redactMessage';

test.each([
  "Cannot read property 'trackBlobId' of undefined",
  "Cannot read properties of null (reading 'length')",
  'points.flatMap is not a function',
  'Maximum update depth exceeded.',
  'The server refused a record of collection=walks.',
])('"%s" is kept whole', (message) => {
  expect(redactMessage(message)).toBe(message);
});

test.each([
  ['a position', 'No data at 54.527, -3.016', 'No data at …, …'],
  ['a grid reference', 'Invalid input NY 342 151', 'Invalid input …'],
  ['a hill', 'Unknown name=Helvellyn hillId=2515', 'Unknown name=… hillId=…'],
  ['an address', 'walker.a@example.com was not found', '… was not found'],
  ['a file path', 'Cannot open /files/Great_Gable.gpx', 'Cannot open …'],
  [
    'a quoted question',
    'Expected number but received "is it open"',
    'Expected number but received …',
  ],
])('%s is removed', (title, message, expected) => {
  expect(redactMessage(message)).toBe(expected);
});

test('no digit is ever kept', () => {
  fc.assert(
    fc.property(fc.string({ size: 'medium' }), (message) => {
      expect(redactMessage(message)).not.toMatch(/\d/);
    }),
  );
});
