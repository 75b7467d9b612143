import { sumBy } from '../../../common/arrays';
import { formatPartialDate } from '../../../common/format/dates';
import { parsePastDate } from '../../../common/format/parseDate';
import { formatCount } from '../../../common/format/text';

/**
 * @typedef {object} Answer the walker's choices for one candidate
 * @property {boolean} isIncluded
 * @property {string[]} tickedHillIds offered tops that they reached
 * @property {string} dateText for a track with no times
 */

/** `answers` holds, by candidate id, only what the walker has changed. */
export const getAnswer = (answers, candidate) => ({
  isIncluded: candidate.warning === null,
  tickedHillIds: [],
  dateText: candidate.startedAt === null && candidate.date ? formatPartialDate(candidate.date) : '',
  ...answers[candidate.id],
});

function applyAnswer(candidate, { tickedHillIds, dateText }) {
  const isUntimed = candidate.startedAt === null;
  const { date, error } = isUntimed ? parsePastDate(dateText) : candidate;
  const isTicked = (hillId) => tickedHillIds.includes(hillId);
  const summits = candidate.summits.map((summit) => (isUntimed ? { ...summit, date } : summit));
  const tickedSummits = candidate.offeredHillIds
    .filter(isTicked)
    .map((hillId) => ({ hillId, date, reachedAt: null }));
  return {
    ...candidate,
    // The same route can be walked on many days.
    id: isUntimed ? `${candidate.id}.${date ?? 'undated'}` : candidate.id,
    date,
    dateError: error,
    summits: [...summits, ...tickedSummits],
    offeredHillIds: candidate.offeredHillIds.filter((hillId) => !isTicked(hillId)),
  };
}

/** The included candidates, with their dates and ticked tops applied. */
export const applyAnswers = (candidates, answers) =>
  candidates.flatMap((candidate) => {
    const answer = getAnswer(answers, candidate);
    return answer.isIncluded ? [applyAnswer(candidate, answer)] : [];
  });

/** "61 walks, 143 summits, 9 near misses". */
export function describeCandidates(candidates) {
  const summitCount = sumBy(candidates, (candidate) => candidate.summits.length);
  const nearMissCount = sumBy(candidates, (candidate) => candidate.offeredHillIds.length);
  return [
    formatCount(candidates.length, 'walk'),
    formatCount(summitCount, 'summit'),
    formatCount(nearMissCount, 'near miss', 'near misses'),
  ].join(', ');
}
