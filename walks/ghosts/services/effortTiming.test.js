import {
  createShapeRoute,
  SHAPES,
  trackFixes,
  walkCorners,
} from '../../../test/support/courseWalks';
import { FAIRFIELD_ID, getSummitPoint, START_TIME } from '../../../test/support/walkTracks';
import { getEffortSplits } from './effortTiming';

function timeFixes(shape, fixes, routeOptions) {
  const tracker = trackFixes(createShapeRoute(shape, routeOptions), fixes);
  return getEffortSplits(tracker.course, tracker.getTiming());
}

const timeCorners = (shape, corners, options) => timeFixes(shape, walkCorners(corners, options));

/** Stands at the fix `index` for `durationS`, with a fix every five seconds. */
function insertRest(fixes, index, durationS) {
  const delayFix = (fix, delayS) => ({ ...fix, t: fix.t + delayS * 1000 });
  return [
    ...fixes.slice(0, index),
    ...Array.from({ length: durationS / 5 }, (_, count) => delayFix(fixes[index], count * 5)),
    ...fixes.slice(index).map((fix) => delayFix(fix, durationS)),
  ];
}

test('there is a split at each 100 m and at the finish', () => {
  const shape = [
    [0, 0],
    [450, 0],
  ];
  expect(timeCorners(shape, shape, { speedMps: 1 })).toEqual([100, 200, 300, 400, 450]);
});

test('splits are interpolated between sparse fixes', () => {
  const shape = [
    [0, 0],
    [500, 0],
  ];
  expect(timeCorners(shape, shape, { speedMps: 2, spacingM: 170 })).toEqual([
    50, 100, 150, 200, 250,
  ]);
});

describe('the clock', () => {
  const fixes = walkCorners(SHAPES.straight);
  const getTotalS = (track) => timeFixes(SHAPES.straight, track).at(-1);

  test('runs through a rest', () => {
    expect(getTotalS(insertRest(fixes, 150, 600))).toBe(2200);
  });

  test('starts when the walker leaves the start', () => {
    expect(getTotalS(insertRest(fixes, 0, 600))).toBe(1600);
  });

  test('stops when the walker reaches the finish', () => {
    expect(getTotalS(insertRest(fixes, fixes.length - 1, 600))).toBeCloseTo(1600, -1.4);
  });

  test('adds what was missed at both ends', () => {
    expect(
      getTotalS(
        walkCorners([
          [80, 0],
          [1920, 0],
        ]),
      ),
    ).toBe(1600);
  });
});

test.each([
  [
    'a detour',
    'straight',
    [
      [0, 0],
      [800, 0],
      [800, 200],
      [1100, 200],
      [1100, 0],
      [2000, 0],
    ],
    1920,
  ],
  [
    'going back for something',
    'outAndBack',
    [
      [0, 0],
      [800, 0],
      [200, 0],
      [1000, 0],
      [0, 0],
    ],
    2560,
  ],
  [
    'turning 40 m early',
    'outAndBack',
    [
      [0, 0],
      [960, 0],
      [0, 0],
    ],
    1536,
  ],
  [
    'a short cut that is undone',
    'loop',
    [[0, 0], [200, 0], [500, 400], [200, 0], ...SHAPES.loop.slice(1)],
    2400,
  ],
])('%s still makes an effort', (title, shapeName, corners, expectedS) => {
  expect(timeCorners(SHAPES[shapeName], corners).at(-1)).toBe(expectedS);
});

test.each([
  ['cutting a corner', 'loop', [[0, 0], [300, 0], [500, 200], ...SHAPES.loop.slice(2)]],
  [
    'turning 80 m early',
    'outAndBack',
    [
      [0, 0],
      [920, 0],
      [0, 0],
    ],
  ],
  [
    'leaving out half of a figure of eight',
    'figureOfEight',
    [
      [0, 0],
      [300, 0],
      [300, 300],
      [0, 300],
      [0, 0],
    ],
  ],
  ['one lap of two', 'twoLaps', SHAPES.twoLaps.slice(0, 4)],
  [
    'going straight up a zigzag',
    'zigzag',
    [
      [0, 0],
      [40, 9],
      [40, 171],
      [0, 180],
    ],
  ],
  ['a loop taken backwards', 'loop', [...SHAPES.loop].reverse()],
  [
    'staying at the start of a loop',
    'loop',
    [
      [0, 0],
      [30, 0],
      [0, 30],
      [0, 0],
    ],
  ],
  [
    'a longer way that avoids most of the line',
    'straight',
    [
      [0, 0],
      [200, 0],
      [1000, 900],
      [1800, 0],
      [2000, 0],
    ],
  ],
  [
    'starting 150 m along',
    'straight',
    [
      [150, 0],
      [2000, 0],
    ],
  ],
  [
    'stopping 150 m short',
    'straight',
    [
      [0, 0],
      [1850, 0],
    ],
  ],
])('%s makes no effort', (title, shapeName, corners) => {
  expect(timeCorners(SHAPES[shapeName], corners)).toBeNull();
});

test('a detour round a summit of the route makes no effort', () => {
  const origin = getSummitPoint(FAIRFIELD_ID);
  const fixes = walkCorners(
    [
      [-1000, 0],
      [-200, 0],
      [-200, 150],
      [200, 150],
      [200, 0],
      [1000, 0],
    ],
    { origin },
  );
  expect(
    timeFixes(
      [
        [-1000, 0],
        [0, 0],
        [1000, 0],
      ],
      fixes,
      { origin },
    ),
  ).toBeNull();
});

test('a drive makes no effort', () => {
  expect(timeCorners(SHAPES.straight, SHAPES.straight, { speedMps: 13 })).toBeNull();
});

test('a clock that is set back makes no effort', () => {
  const fixes = [
    ...walkCorners([
      [0, 0],
      [500, 0],
    ]),
    ...walkCorners(
      [
        [505, 0],
        [2000, 0],
      ],
      { startTime: START_TIME },
    ),
  ];
  expect(timeFixes(SHAPES.straight, fixes)).toBeNull();
});
