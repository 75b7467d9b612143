import fc from 'fast-check';
import * as v from 'valibot';
import { codeSchema, emailSchema, newPasswordSchema, phoneNumberSchema } from './signInInputs';

const isAccepted = (schema, text) => v.safeParse(schema, text).success;

describe('phone numbers', () => {
  test.each([
    ['07700 900123', '+447700900123'],
    ['+44 (0)7700 900-123', '+447700900123'],
    ['0044 7700 900123', '+447700900123'],
    ['447700900123', '+447700900123'],
    ['\u202a+44\u00a07700\u00a0900123\u202c', '+447700900123'],
    ['089 011 2345', '+353890112345'],
    ['+353 89 011 2345', '+353890112345'],
  ])('%s is %s', (text, expected) => {
    expect(v.parse(phoneNumberSchema, text)).toBe(expected);
  });

  test.each([
    '',
    '07700 90012',
    '020 7946 0000',
    '0800 123 4567',
    '070 1234 5678',
    '+1 202 555 0100',
  ])('"%s" is refused', (text) => {
    expect(isAccepted(phoneNumberSchema, text)).toBe(false);
  });

  test('separators never change the result', () => {
    const separators = fc.array(fc.constantFrom('', ' ', '-', '.'), {
      minLength: 11,
      maxLength: 11,
    });
    fc.assert(
      fc.property(separators, (gaps) => {
        const text = [...'07700900123'].map((digit, index) => digit + gaps[index]).join('');
        expect(v.parse(phoneNumberSchema, text)).toBe('+447700900123');
      }),
    );
  });
});

describe('e-mail addresses', () => {
  test.each([
    [' Walker.A@Example.com ', 'walker.a@example.com'],
    ["o'walker+hills@mail.example.co.uk", "o'walker+hills@mail.example.co.uk"],
  ])('%s is %s', (text, expected) => {
    expect(v.parse(emailSchema, text)).toBe(expected);
  });

  test.each([
    '',
    'walker',
    'walker@example',
    'a@example.com, b@example.com',
    'a@example.com\nBcc: b@example.com',
  ])('%j is refused', (text) => {
    expect(isAccepted(emailSchema, text)).toBe(false);
  });
});

test('a pasted code may contain spaces', () => {
  expect(v.parse(codeSchema, ' 012 345 ')).toBe('012345');
});

test('a new password needs 8 characters', () => {
  expect(['1234567', '12345678'].map((text) => isAccepted(newPasswordSchema, text))).toEqual([
    false,
    true,
  ]);
});
