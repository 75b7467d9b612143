import * as v from 'valibot';

const CODE_LENGTH = 6;
const ALPHABET = '23456789ACDEFHJKMNPQRTVWXY';
// The alphabet has one character of each confusable pair, so the other maps to it.
const CONFUSABLE_CHARACTERS = { Z: '2', S: '5', G: '6', B: '8', U: 'V' };
const UNBIASED_BYTE_LIMIT = 256 - (256 % ALPHABET.length);
const LINK_PREFIX = 'fellmark://party/';

export function generatePartyCode(getRandomBytes) {
  let code = '';
  while (code.length < CODE_LENGTH) {
    const [byte] = getRandomBytes(1);
    if (byte < UNBIASED_BYTE_LIMIT) {
      code += ALPHABET[byte % ALPHABET.length];
    }
  }
  return code;
}

/** An app link, because a web address would not open with no signal. */
export const getPartyLink = (code) => LINK_PREFIX + code;

function normalizeCode(text) {
  const characters = text
    .split(LINK_PREFIX)
    .at(-1)
    .toUpperCase()
    .replace(/[\s.-]/g, '');
  return [...characters].map((character) => CONFUSABLE_CHARACTERS[character] ?? character).join('');
}

/** Parses a typed code, or a pasted invitation that ends with the link. */
export const partyCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeCode),
  v.length(CODE_LENGTH, `A party code has ${CODE_LENGTH} letters and numbers.`),
  v.regex(
    new RegExp(`^[${ALPHABET}]+$`),
    'Check the code. It never has O, I, L, 0, 1 or a symbol in it.',
  ),
);
