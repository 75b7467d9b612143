import { removeDuplicates } from '../../../common/arrays';
import { hasToken, selectTokens } from './conditions';

const ARTICLE = '(?:(?:seeing|an?|the|any|some|that|those) )*';
// Each captures what the note is about.
const NOTE_PATTERN = new RegExp(
  `\\b(?:about|mentions?|mentioning|mentioned|notes? (?:for|says?|saying)|the word|note|noted|wrote|write) ${ARTICLE}(.+)`,
);
const SIGHTING_PATTERN = new RegExp(
  `\\b(?:did (?:i|we) (?:last |ever |first )?(?:see|spot)|(?:i|we) (?:saw|spotted)|have (?:i|we) (?:ever )?(?:seen|spotted)) ${ARTICLE}(.+)`,
);
const KEYWORD_TYPES = ['unknown', 'topic', 'weather', 'snow', 'ground'];

const listClauseTexts = (tokens) => removeDuplicates(tokens.map(({ clause }) => clause.text));

/** For "which walk had the note about an eagle?" and "when did I see an eagle?", a search of the notes. */
export function readNoteSearch(tokens) {
  const isAboutNotes = selectTokens(tokens, ['notes']).some(
    ({ text, start }) => text !== 'write' || (start > 0 && hasToken(tokens, ['past'])),
  );
  const pattern =
    isAboutNotes && (hasToken(tokens, ['me']) || !hasToken(tokens, ['past']))
      ? NOTE_PATTERN
      : SIGHTING_PATTERN;
  const subject = listClauseTexts(tokens)
    .map((text) => pattern.exec(text)?.[1])
    .find(Boolean);
  const keywords = selectTokens(tokens, KEYWORD_TYPES)
    .filter(({ text }) => subject?.includes(text))
    .map((token) => ({ ...token, type: 'keyword', value: token.text }));
  return keywords.length > 0
    ? [...keywords, ...selectTokens(tokens, ['period', 'list', 'area'])]
    : null;
}
