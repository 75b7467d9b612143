import { colors } from '../../../common/theme';

// Shapes are paths on a 100 by 100 grid.

function createRosette(lobeCount) {
  const corners = Array.from({ length: lobeCount + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / lobeCount;
    return `${(50 + 43 * Math.sin(angle)).toFixed(1)} ${(50 - 43 * Math.cos(angle)).toFixed(1)}`;
  });
  return `M${corners.join('A13 13 0 0 1 ')}z`;
}

const DISC = 'M50 5a45 45 0 1 0 0 90 45 45 0 0 0 0-90z';
const ARCH = 'M50 5C27 5 10 21 10 44v42q0 8 8 8h64q8 0 8-8V44C90 21 73 5 50 5z';
const SHIELD = 'M50 4C38 11 24 13 10 13v38c0 22 17 37 40 45 23-8 40-23 40-45V13C76 13 62 11 50 4z';
const HEXAGON = 'M50 3l41 23v48L50 97 9 74V26z';
const TILE = 'M30 7h40l23 23v40L70 93H30L7 70V30z';

/** `sky` runs from top to horizon, and `hills` from far to near. */
export const FRAMES_BY_KIND = {
  distance: {
    shape: ARCH,
    rim: '#A7F3D0',
    sky: ['#065F46', '#34D399'],
    hills: ['#047857', '#03402F'],
  },
  elevation: {
    shape: SHIELD,
    rim: '#BFDBFE',
    sky: ['#1E3A8A', '#60A5FA'],
    hills: ['#2563EB', '#172554'],
  },
  streak: {
    shape: HEXAGON,
    rim: '#FED7AA',
    sky: ['#9F1239', '#FB923C'],
    hills: ['#BE3A14', '#5B1A0B'],
  },
  hidden: {
    shape: TILE,
    rim: '#E9D5FF',
    sky: ['#3B0F80', '#E879F9'],
    hills: ['#7E22CE', '#2E1065'],
  },
  milestone: {
    shape: DISC,
    rim: '#A5F3FC',
    sky: ['#164E63', '#22B8D4'],
    hills: ['#0E7490', '#083344'],
  },
  completion: {
    shape: createRosette(14),
    rim: '#FEF3C7',
    sky: ['#92400E', '#FBBF24'],
    hills: ['#C2690A', '#5C2A08'],
  },
};

export const LOCKED_PALETTE = {
  rim: colors.outline,
  sky: [colors.card, colors.outline],
  hills: [colors.raised, colors.card],
};
