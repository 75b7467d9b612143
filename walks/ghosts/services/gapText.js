import { formatStopwatch } from '../../recording/services/liveStatus';

/** "42 s", "3 min 12 s" or "1 h 5 s". */
export function formatSeconds(durationS) {
  const parts = [
    [Math.floor(durationS / 3600), 'h'],
    [Math.floor(durationS / 60) % 60, 'min'],
    [durationS % 60, 's'],
  ];
  return (
    parts
      .filter(([amount]) => amount > 0)
      .flat()
      .join(' ') || '0 s'
  );
}

const LEVEL = { sign: '', word: 'level', color: 'muted' };
const AHEAD = { sign: '−', word: 'ahead', color: 'success' };
const BEHIND = { sign: '+', word: 'behind', color: 'dangerText' };

/** `color` is a theme colour's name. */
export function classifyGap(gapS) {
  if (gapS === 0) {
    return LEVEL;
  }
  return gapS < 0 ? AHEAD : BEHIND;
}

/** "+42 s" or "+3:12" when behind, and "−42 s" when ahead, as on a race clock. */
export function formatGap(gapS) {
  const durationS = Math.abs(gapS);
  return (
    classifyGap(gapS).sign +
    (durationS < 60 ? formatSeconds(durationS) : formatStopwatch(durationS))
  );
}

/** "42 s ahead", "42 s behind" or "level". */
export const describeGap = (gapS) =>
  gapS === 0 ? LEVEL.word : `${formatSeconds(Math.abs(gapS))} ${classifyGap(gapS).word}`;
