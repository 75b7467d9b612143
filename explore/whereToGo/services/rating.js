import { sumBy } from '../../../common/arrays';
import { HOUR_MS } from '../../../common/format/dates';
import { listHazards } from '../../../conditions/services/forecast/descriptions';

const WIND_PENALTY_THRESHOLD_KMH = 12;
const TYPICAL_GUST_FACTOR = 1.6;
const FULL_DAY_HOURS = 8;
const SEVERE_HAZARD_PENALTY = 100;
// Either of these alone takes a day below MIN_GOOD_SCORE.
const HAZARD_PENALTY = 26;
const UNKNOWN_FIGURE_PENALTY = 26;
const MIN_GOOD_SCORE = 75;
const MIN_FAIR_SCORE = 50;

export const getRemainingDaylightMs = (day, now) =>
  Math.max(0, day.sunsetAt - Math.max(day.sunriseAt, now));

function getWindPenalty({ windKmh, gustKmh }) {
  const speedKmh = Math.max(windKmh, (gustKmh ?? windKmh) / TYPICAL_GUST_FACTOR);
  return Math.max(0, speedKmh - WIND_PENALTY_THRESHOLD_KMH) ** 1.5 / 4;
}

const getCloudPenalty = ({ lowCloudPercent }) =>
  lowCloudPercent === null ? UNKNOWN_FIGURE_PENALTY : 0.3 * lowCloudPercent;

const getRainPenalty = ({ precipitationMm }) =>
  precipitationMm === null ? UNKNOWN_FIGURE_PENALTY : 12 * Math.sqrt(precipitationMm);

const getDaylightPenalty = (day, now) =>
  Math.max(0, FULL_DAY_HOURS - getRemainingDaylightMs(day, now) / HOUR_MS) ** 2;

function selectRating(score) {
  if (score >= MIN_GOOD_SCORE) {
    return 'good';
  }
  return score >= MIN_FAIR_SCORE ? 'fair' : 'poor';
}

/**
 * Scores a ForecastDay for walking, from 100 downwards. Null if the wind is unknown.
 * @returns {?{ score: number, rating: 'good'|'fair'|'poor'|'severe' }}
 */
export function rateDay(day, now) {
  if (day.windKmh === null) {
    return null;
  }
  const hazards = listHazards(day);
  const hazardPenalty = sumBy(hazards, ({ isSevere }) =>
    isSevere ? SEVERE_HAZARD_PENALTY : HAZARD_PENALTY,
  );
  const weatherPenalty = getWindPenalty(day) + getCloudPenalty(day) + getRainPenalty(day);
  const score = 100 - weatherPenalty - getDaylightPenalty(day, now) - hazardPenalty;
  return {
    score,
    rating: hazards.some(({ isSevere }) => isSevere) ? 'severe' : selectRating(score),
  };
}

export const isFairOrBetter = (result) => result !== null && result.score >= MIN_FAIR_SCORE;
