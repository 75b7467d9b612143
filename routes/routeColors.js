import { colors } from '../common/theme';

// Each colour has to read on both the light map and the dark cards.
export const GROUND_COLORS = {
  path: colors.route,
  other: '#C9A21B',
  forestry: '#2E9E4F',
  heather: '#B455C9',
  bog: '#12B5B0',
  scree: '#7C8596',
};

export const STEEP_COLOR = '#F97316';
export const FORD_COLOR = '#0369A1';
export const START_COLOR = '#15803D';
export const DAY_END_COLOR = '#7C3AED';

const WALK_COLORS = ['#1E88E5', '#E8590C', '#A855F7', '#0CA678', '#E64980', '#B8860B'];

export const getWalkColor = (index) => WALK_COLORS[index % WALK_COLORS.length];
