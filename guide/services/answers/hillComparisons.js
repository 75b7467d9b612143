import { formatCompassPoint, METRES_PER_FOOT } from '../../../common/format/units';
import { getBearingDeg, getDistanceM } from '../../../common/geo/distance';
import { selectTokens } from '../query/conditions';
import { createHalfPlane } from '../vocabulary/areas';
import { findPlace, findWalker } from './origin';
import { selectGreatest } from './ranking';
import { citeHill, createAnswer, createNoPositionReply } from './replies';
import { formatHillWithArea, formatSentence } from './wording';

const MUNRO_HEIGHT_M = 3000 * METRES_PER_FOOT;
const RELATIONS_BY_FIELD = {
  dropM: { greater: 'has more drop than', less: 'has less drop than' },
  heightM: { greater: 'is higher than', less: 'is lower than' },
};

function compareHills(query, { formatHeight, units }) {
  const field = query.has('drop') ? 'dropM' : 'heightM';
  const isReversed = query.has('lower', 'lowest');
  const hills = selectGreatest(
    query.hills,
    (hill) => (isReversed ? -hill[field] : hill[field]),
    query.hills.length,
  );
  const [first, second = first] = hills;
  const difference = Math.abs(first[field] - second[field]);
  const relation = RELATIONS_BY_FIELD[field][isReversed ? 'less' : 'greater'];
  // The margin must equal the difference between the two rounded figures that are shown.
  const unitM = units.height === 'ft' ? METRES_PER_FOOT : 1;
  const marginM =
    Math.abs(Math.round(first[field] / unitM) - Math.round(second[field] / unitM)) * unitM;
  const margin = difference < 1 ? 'less than a metre' : formatHeight(marginM);
  return createAnswer(
    [
      difference === 0
        ? `${first.name} and ${second.name} are level.`
        : `${first.name} ${relation} ${second.name}, by ${margin}.`,
      ...hills.map((hill) => `${hill.name}: ${formatHeight(hill[field])}`),
    ],
    { citations: hills.map(citeHill) },
  );
}

export function answerHillCompare(query, { formatters }) {
  const [hill] = query.hills;
  return query.hills.length > 1
    ? compareHills(query, formatters)
    : createAnswer(`Those are names for one hill: ${formatHillWithArea(hill, formatters)}.`, {
        citations: [citeHill(hill)],
      });
}

/** "Which is further north, A or B?" */
function describeCompassOrder({ tokens, hills }) {
  const [side] = selectTokens(tokens, ['compass']).map(
    ({ text }) => /north|south|east|west/.exec(text)?.[0],
  );
  if (!side || hills.length !== 2) {
    return null;
  }
  const [first, second] = createHalfPlane(side, hills[1]).contains(hills[0])
    ? hills
    : [hills[1], hills[0]];
  return `${first.name} is further ${side} than ${second.name}.`;
}

/** In "how far is A from B?" the origin is B. Otherwise it is the first hill. */
function selectOriginHill({ tokens, hills }) {
  const { previousWord } = selectTokens(tokens, ['hill']).at(-1);
  const endsWithOrigin = previousWord === 'from';
  const hill = endsWithOrigin ? hills.at(-1) : hills[0];
  return { point: hill, name: hill.name };
}

export async function answerHillDistance(query, sources) {
  const isBetweenHills =
    query.hills.length > (query.has('nearer', 'nearest', 'furthest') ? 2 : 1) &&
    !query.has('here') &&
    !(query.has('nearer', 'nearest') && query.has('me'));
  const origin = isBetweenHills
    ? selectOriginHill(query)
    : (findPlace(query) ?? (await findWalker(sources)));
  if (!origin) {
    return createNoPositionReply();
  }
  const lines = query.hills
    .filter((hill) => hill !== origin.point)
    .map((hill) => ({ hill, distanceM: getDistanceM(origin.point, hill) }))
    .sort((a, b) => a.distanceM - b.distanceM)
    .map(({ hill, distanceM }) => {
      const bearingDeg = getBearingDeg(origin.point, hill);
      return formatSentence(
        `${hill.name} is ${sources.formatters.formatDistance(distanceM)} ${formatCompassPoint(bearingDeg)} of ${origin.name}`,
        query.has('direction') && `, on a true bearing of ${Math.round(bearingDeg + 360) % 360}°`,
      );
    });
  return createAnswer([describeCompassOrder(query), lines], {
    citations: query.hills.map(citeHill),
    notes: ['That is a straight line, not a way to walk.'],
  });
}

/** "How far short is it?" With no height given, of a Munro's 3,000 ft. */
export function answerShortfall({ hills: [hill], bounds }, { formatters: { formatHeight } }) {
  const targetM = bounds.height?.limit ?? MUNRO_HEIGHT_M;
  const relation = hill.heightM < targetM ? 'short of' : 'above';
  return createAnswer(
    `At ${formatHeight(hill.heightM)}, ${hill.name} is ${formatHeight(Math.abs(targetM - hill.heightM))} ${relation} ${formatHeight(targetM)}${bounds.height ? '' : ', the height of a Munro'}.`,
    { citations: [citeHill(hill)] },
  );
}
