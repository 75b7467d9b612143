import { STALE_AGE_MS } from './limits';

// Each carries white text, and none is the red or green of a hill or the blue of the walker.
const MEMBER_COLORS = [
  '#7C3AED',
  '#C2410C',
  '#0E7490',
  '#BE185D',
  '#854D0E',
  '#4338CA',
  '#A21CAF',
  '#475569',
];
const STALE_OPACITY = 0.45;

export const isStale = (member) => member.ageMs > STALE_AGE_MS;

function getInitials(name) {
  const words = name.split(' ').filter(Boolean);
  const firstAndLastWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return firstAndLastWords.map(([character]) => character.toUpperCase()).join('');
}

/** The same on every phone, on the map and in the list. */
export const getMemberAppearance = (member) => ({
  color: MEMBER_COLORS[member.memberId % MEMBER_COLORS.length],
  initials: getInitials(member.name),
  opacity: isStale(member) ? STALE_OPACITY : 1,
});
