const CHOICE_PATTERN = /\(([^()]*)\)/;

function expandChoices(pattern) {
  const match = CHOICE_PATTERN.exec(pattern);
  return match
    ? match[1].split('|').flatMap((choice) => expandChoices(pattern.replace(match[0], choice)))
    : [pattern.trim().replace(/\s+/g, ' ')];
}

/** Expands comma-separated patterns: 'how (high|tall), height' gives three phrases. */
export const expandPhrases = (patterns) =>
  patterns.split(',').flatMap(expandChoices).filter(Boolean);

export const splitOnSpaces = (text) => text.split(/\s+/).filter(Boolean);
