import { getDistanceM } from '../../../common/geo/distance';

const MATCH_RADIUS_M = 60;
const MAX_HYPOTHESIS_COUNT = 12;
// Between closer fixes, the direction of travel is mostly GPS noise.
const MIN_SAMPLE_STEP_M = 10;
const MAX_SAMPLE_INTERVAL_MS = 10_000;

// A cost is in metres walked against the line's direction.
const MAX_JUMP_COST = 100;
const MAX_DETOUR_COST = 10;
const TIE_BREAK_COST_PER_M = 0.002;
// Walking this far to one side of the line costs as much as walking it backwards.
const OFFSET_SCALE_M = 50;

/**
 * @typedef {object} Match
 * @property {number} alongM
 * @property {number} offsetM
 * @property {number} t
 * @property {number} walkedM on or off the line, since it was first reached
 * @property {boolean} followsDetour the sample before this one was off the line
 * @property {number} cost
 * @property {*} state what `reduceState` made of the matches that lead to this one
 */

function getTransitionCost(previous, alongM, walkedM) {
  const gainM = alongM - previous.alongM;
  const excessM = Math.abs(gainM) - (walkedM - previous.walkedM);
  const mismatchCost = excessM > 0 ? excessM : Math.min(-excessM, MAX_DETOUR_COST);
  const reversalCost = Math.max(-gainM, 0);
  return (
    Math.min(mismatchCost + reversalCost, MAX_JUMP_COST) + Math.abs(gainM) * TIE_BREAK_COST_PER_M
  );
}

const getOffsetCost = (offsetM, stepM) =>
  Math.min(stepM, MATCH_RADIUS_M) * (offsetM / OFFSET_SCALE_M) ** 2;

const compareCosts = (first, second) => first.cost - second.cost;

/**
 * Places fixes along a line that may cross or repeat itself, by the Viterbi algorithm. Each nearby
 * pass of the line is a hypothesis with a state of its own, `reduceState(previousMatch, match)`, so
 * a wrong guess leaves no trace once later fixes settle it.
 */
export function createLineMatcher(line, { initialState, reduceState }) {
  const origin = { alongM: 0, walkedM: 0, cost: 0, state: initialState };
  let hypotheses = [origin];
  let lastSample = null;

  const isSampleDue = (fix) =>
    !lastSample ||
    Math.abs(fix.t - lastSample.fix.t) >= MAX_SAMPLE_INTERVAL_MS ||
    getDistanceM(lastSample.fix, fix) >= MIN_SAMPLE_STEP_M;

  function extendBestHypothesis({ alongM, offsetM }, { t, stepM, walkedM }) {
    const costs = hypotheses.map(
      (previous) => previous.cost + getTransitionCost(previous, alongM, walkedM),
    );
    const minCost = Math.min(...costs);
    const cost = minCost + getOffsetCost(offsetM, stepM);
    const followsDetour = lastSample?.isMatched === false;
    const match = { alongM, offsetM, t, walkedM, followsDetour, cost };
    return { ...match, state: reduceState(hypotheses[costs.indexOf(minCost)], match) };
  }

  /** The likeliest Match, or null off the line. The matcher changes only if `isSampleDue(fix)`. */
  function matchFix(fix) {
    const stepM = hypotheses[0] === origin ? 0 : getDistanceM(lastSample.fix, fix);
    const walkedM = (lastSample?.walkedM ?? 0) + stepM;
    const matches = line
      .findProjections(fix, MATCH_RADIUS_M)
      .map((projection) => extendBestHypothesis(projection, { t: fix.t, stepM, walkedM }))
      .sort(compareCosts);
    if (isSampleDue(fix)) {
      lastSample = { fix, walkedM, isMatched: matches.length > 0 };
      hypotheses = lastSample.isMatched ? matches.slice(0, MAX_HYPOTHESIS_COUNT) : hypotheses;
    }
    return matches[0] ?? null;
  }

  return { isSampleDue, matchFix };
}
