import { isPrivateWay } from './accessRules';

// A weight multiplies a way's walking time in the search, to keep walkers off busy roads.
const ROAD_WEIGHTS = {
  trunk: 2.2,
  trunk_link: 2.2,
  primary: 1.8,
  primary_link: 1.8,
  secondary: 1.35,
  secondary_link: 1.35,
  tertiary: 1.15,
  tertiary_link: 1.15,
  unclassified: 1.05,
  road: 1.05,
  residential: 1,
  living_street: 1,
  service: 1,
  pedestrian: 1,
  cycleway: 1,
};
const PATH_HIGHWAYS = ['path', 'footway', 'bridleway', 'steps'];

const SURFACED = /^(paved|asphalt|concrete|paving_stones|sett|compacted|(fine_)?gravel|wood|metal)/;
const FAINT = /^(bad|horrible|no)$/;
const CLIMBING_GRADE = /(demanding|difficult)_alpine_hiking|T[56]/i;
const SCRAMBLE_GRADE = /alpine_hiking|T4/i;
const ROUGH_GRADE = /demanding_mountain_hiking|T3/i;
const CLIMBING_NAME =
  /via ferrata|abseil|rock climb|grade [2-5]|broad stand|jack.?s rake|tower ridge/i;
const SCRAMBLE_NAME =
  /scrambl|grade 1|(sharp|striding|swirral) edge|crib goch|lord.?s rake|aonach eagach|(bristly|pinnacle|curved|forcan) ridge/i;

export const hasTag = (tags, key) => Boolean(tags[key]) && tags[key] !== 'no';

function isClimb(tags) {
  return (
    CLIMBING_GRADE.test(tags.sac_scale) ||
    CLIMBING_NAME.test(tags.name) ||
    Object.keys(tags).some((key) => key === 'via_ferrata_scale' || key.startsWith('climbing'))
  );
}

const isScramble = (tags) => SCRAMBLE_GRADE.test(tags.sac_scale) || SCRAMBLE_NAME.test(tags.name);

export const isScrambleOrClimb = (tags) =>
  tags.highway === 'via_ferrata' || isScramble(tags) || isClimb(tags);

function classifyPath(tags) {
  const isSurfaced = SURFACED.test(tags.surface);
  return {
    kind: isSurfaced ? 'track' : 'path',
    weight: ROUGH_GRADE.test(tags.sac_scale) ? 1.5 : 1,
    isFaint: FAINT.test(tags.trail_visibility),
    isGraded: Boolean(tags.sac_scale),
    isRough: ROUGH_GRADE.test(tags.sac_scale),
    isScramble: isScramble(tags),
  };
}

/**
 * How the planner treats an OpenStreetMap way, or null if it must never use it. `kind` is 'road',
 * 'track' (also a surfaced path) or 'path'.
 */
export function classifyWay(tags) {
  if (isPrivateWay(tags) || hasTag(tags, 'motorroad') || hasTag(tags, 'tidal')) {
    return null;
  }
  if (PATH_HIGHWAYS.includes(tags.highway)) {
    return isClimb(tags) ? null : classifyPath(tags);
  }
  if (tags.highway === 'track') {
    return { kind: 'track', weight: 1 };
  }
  return Object.hasOwn(ROAD_WEIGHTS, tags.highway)
    ? { kind: 'road', weight: ROAD_WEIGHTS[tags.highway] }
    : null;
}

export const isRiver = (tags) =>
  ['river', 'canal', 'tidal_channel'].includes(tags.waterway) && !hasTag(tags, 'tunnel');

export const isCliff = (tags) => tags.natural === 'cliff';
