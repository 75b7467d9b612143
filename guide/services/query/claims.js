const REPORTING_VERB =
  'says|said|saying|reckons|insists|claims|thinks|swears|believes|(?:told|tells) (?:me|(?:the|my) \\w+)|telling (?:my |a )?\\w+|heard|read|told|sure';
const CLAIM_END = '[,.?;!]| and (?:i|we|the \\w+ want)\\b| but ';
const CHECK_PATTERN =
  /\b((is|whos) [\w ]{0,20}(right|true|correct)|(am|have|did) i)\W*$|, right\?/i;
const CLAIM_PATTERN = new RegExp(
  `\\b(?:${REPORTING_VERB})(?: somewhere)?(?: that)? (.+?)(?:${CLAIM_END})`,
  'i',
);

/** Turns "a member says Foinaven is a Munro, is she right?" into a question on the claim. Null if there is none. */
export function extractClaimQuestion(text) {
  const claim = CHECK_PATTERN.test(text) && CLAIM_PATTERN.exec(text)?.[1];
  // Where two years are claimed, every date answers both.
  const hasRivalYears = text.match(/\b(19|20)\d\d\b/g)?.length === 2 && !/\d{4}.+\d{4}/.test(claim);
  return claim ? `is it true ${hasRivalYears ? claim.replace(/ in \d{4}/, '') : claim}` : null;
}
