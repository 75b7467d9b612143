import { removeDuplicates } from '../../common/arrays';
import { normalizeText } from '../../common/format/text';

const QUALIFIER_PATTERN = /\([^)]*\)?/g;
const ALTERNATIVE_NAME_PATTERN = /\s*\[([^\]]*)\]?/g;

export const removeQualifiers = (name) => name.replace(QUALIFIER_PATTERN, ' ');

/** Splits DoBIH's "Main [Alternative] (qualifier)" form. */
export function splitAlternativeNames(fullName) {
  return {
    name: fullName.replace(ALTERNATIVE_NAME_PATTERN, '').trim(),
    alternativeNames: [...fullName.matchAll(ALTERNATIVE_NAME_PATTERN)].map((match) =>
      match[1].trim(),
    ),
  };
}

/** The form in which names are indexed and compared. */
export const toNameKey = (name) => normalizeText(name).replace(/^the /, '');

/** Keys for each name whole, without its qualifier, and for each side of "Mountain - Summit". */
export function listNameKeys({ name, alternativeNames }) {
  const variants = [name, ...alternativeNames].flatMap((wholeName) => {
    const bareName = removeQualifiers(wholeName);
    return [wholeName, bareName, ...bareName.split(' - ')];
  });
  return removeDuplicates(variants.map(toNameKey)).filter(Boolean);
}
