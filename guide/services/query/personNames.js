const FIRST_NAME_TYPES = ['unknown', 'area', 'period', 'hillNoun'];
// Each is also a list or a word for a hill.
const AMBIGUOUS_FIRST_NAMES = [
  'ben',
  'graham',
  'fiona',
  'donald',
  'marilyn',
  'ethel',
  'murdo',
  'clem',
];

/** "How many Munros has Calum got?" is not about Beinn Challuim. */
const isMisreadAsHill = ({ type, value, previousWord, text, clause }) =>
  type === 'hill' &&
  value.isApproximate &&
  previousWord === 'has' &&
  !text.includes(' ') &&
  clause.typedWords.includes('many');

function isPersonName(token, nextToken) {
  if (token.previousWord === 'with') {
    return AMBIGUOUS_FIRST_NAMES.includes(token.text);
  }
  const isOneWord = /^[a-z]+$/.test(token.text);
  const isBeforeVerb = ['done', 'go'].includes(nextToken.type) && nextToken.start === token.end;
  if (token.type === 'list' && token.previousWord === 'whats') {
    return isBeforeVerb;
  }
  const isSubject =
    token.type === 'list'
      ? nextToken.type !== 'plural'
      : FIRST_NAME_TYPES.includes(token.type) && isBeforeVerb;
  return isSubject && isOneWord && ['has', 'did'].includes(token.previousWord);
}

/** In "has Graham done it", "with Fiona" and "did June climb it", the lists and the month are people. */
export const markPersonNames = (tokens) =>
  tokens.map((token, index) =>
    isPersonName(token, tokens[index + 1] ?? {}) || isMisreadAsHill(token)
      ? { ...token, type: 'topic', value: 'otherPerson' }
      : token,
  );
