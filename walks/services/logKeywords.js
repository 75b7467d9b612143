// A track cannot show which tops the walker ticked, or a date that they typed. An exported GPX file
// carries both in its keywords: "fellmark-walk, date=2019-05, summit=278".
import { removeDuplicates } from '../../common/arrays';
import { parsePastDate } from '../../common/format/parseDate';
import { getHill } from '../../hills/services/hillTable';

const MARKER_KEYWORD = 'fellmark-walk';

export const formatLogKeywords = ({ date, hillIds }) =>
  [MARKER_KEYWORD, `date=${date ?? ''}`, ...hillIds.map((id) => `summit=${id}`)].join(', ');

/** @returns {?{ date: ?string, hillIds: string[] }} null unless Fellmark exported the walk */
export function parseLogKeywords(text) {
  const keywords = text.split(',').map((keyword) => keyword.trim());
  if (!keywords.includes(MARKER_KEYWORD)) {
    return null;
  }
  const listValues = (prefix) =>
    keywords
      .filter((keyword) => keyword.startsWith(prefix))
      .map((keyword) => keyword.slice(prefix.length));
  return {
    date: parsePastDate(listValues('date=')[0] ?? '').date ?? null,
    hillIds: removeDuplicates(listValues('summit=').flatMap((id) => getHill(id)?.id ?? [])),
  };
}

/** A TrackSummary with the logged date and summits in place of the detected ones. */
export function applyLogEntry(summary, { date, hillIds }) {
  const isRedated = date !== summary.date;
  const findDetectedSummit = (hillId) =>
    isRedated ? null : summary.summits.find((summit) => summit.hillId === hillId);
  const isUnticked = (hillId) => !hillIds.includes(hillId);
  const detectedHillIds = summary.summits.map((summit) => summit.hillId);
  return {
    ...summary,
    ...(isRedated && { date, startedAt: null, endedAt: null }),
    summits: hillIds.map(
      (hillId) => findDetectedSummit(hillId) ?? { hillId, date, reachedAt: null },
    ),
    offeredHillIds: [...summary.offeredHillIds, ...detectedHillIds].filter(isUnticked),
    crossedHillIds: summary.crossedHillIds.filter(isUnticked),
  };
}
