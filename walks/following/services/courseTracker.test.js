import fc from 'fast-check';
import {
  addGpsError,
  createShapeRoute,
  SHAPES,
  trackFixes,
  walkCorners,
} from '../../../test/support/courseWalks';
import { START_TIME } from '../../../test/support/walkTracks';
import { getEffortSplits } from '../../ghosts/services/effortTiming';

const SPEED_MPS = 1.25;

const trackCorners = (shape, corners) => trackFixes(createShapeRoute(shape), walkCorners(corners));

/** Feeds the fixes one at a time, and returns the tracker with its worst error along the route. */
function trackLive(shape, fixes) {
  const tracker = trackFixes(createShapeRoute(shape), []);
  const track = [];
  const errorsM = fixes.map((fix) => {
    track.push(fix);
    tracker.readTrack([track]);
    return Math.abs(tracker.match.alongM - ((fix.t - START_TIME) / 1000) * SPEED_MPS);
  });
  return { tracker, maxErrorM: Math.max(...errorsM) };
}

test('reading a track in slices gives the same timing as reading it at once', () => {
  const route = createShapeRoute(SHAPES.loop);
  const fixes = walkCorners(SHAPES.loop);
  const tracker = trackFixes(route, []);
  fixes.forEach(() => tracker.readTrack([fixes], () => true));
  expect(tracker.getTiming()).toEqual(trackFixes(route, fixes).getTiming());
});

describe.each(Object.entries(SHAPES))('on the shape %s', (name, shape) => {
  test('progress is right at every fix', () => {
    expect(trackLive(shape, walkCorners(shape)).maxErrorM).toBeLessThan(25);
  });

  test('GPS error neither loses the match nor invalidates the effort', () => {
    fc.assert(
      fc.property(fc.nat(8), fc.nat(1000), (errorM, phase) => {
        const { tracker, maxErrorM } = trackLive(
          shape,
          addGpsError(walkCorners(shape), { errorM, phase }),
        );
        expect(maxErrorM).toBeLessThan(80);
        expect(getEffortSplits(tracker.course, tracker.getTiming())).not.toBeNull();
      }),
      { numRuns: 15 },
    );
  });

  test('a replay in one batch gives the same timing', () => {
    const fixes = addGpsError(walkCorners(shape), { errorM: 5, phase: 1 });
    expect(trackFixes(createShapeRoute(shape), fixes).getTiming()).toEqual(
      trackLive(shape, fixes).tracker.getTiming(),
    );
  });
});

test('a loop is at its start, even if the first fix is nearer its end', () => {
  expect(trackCorners(SHAPES.loop, [[0, 25]]).match.alongM).toBeCloseTo(0, 0);
});

test('a detour on the way out rejoins the outward leg', () => {
  const corners = [
    [0, 0],
    [500, 0],
    [500, 400],
    [600, 400],
    [600, 0],
  ];
  expect(trackCorners(SHAPES.outAndBack, corners).match.alongM).toBeCloseTo(600, -1);
});

test('a detour on the way back rejoins the return leg', () => {
  const corners = [
    [0, 0],
    [1000, 0],
    [600, 0],
    [600, 200],
    [400, 200],
    [400, 0],
  ];
  expect(trackCorners(SHAPES.outAndBack, corners).match.alongM).toBeCloseTo(1600, -1);
});

test('turning back early on an out-and-back moves to the return leg', () => {
  const tracker = trackCorners(SHAPES.outAndBack, [
    [0, 0],
    [600, 0],
    [400, 0],
  ]);
  expect(tracker.match.alongM).toBeCloseTo(1600, -1);
  expect(tracker.getStatus()).toBe('onRoute');
});

test.each([
  [
    'approaching',
    'before the route is reached',
    [
      [-500, 0],
      [-100, 0],
    ],
  ],
  [
    'onRoute',
    '55 m to one side',
    [
      [0, 0],
      [100, -55],
      [300, -55],
    ],
  ],
  [
    'offRoute',
    '65 m to one side',
    [
      [0, 0],
      [100, -65],
      [300, -65],
    ],
  ],
  [
    'offRoute',
    'until well back on the line',
    [
      [0, 0],
      [100, -100],
      [300, -50],
    ],
  ],
  [
    'onRoute',
    'after a detour',
    [
      [0, 0],
      [100, -100],
      [300, -30],
    ],
  ],
  [
    'onRoute',
    'after 100 m backwards',
    [
      [0, 0],
      [400, 0],
      [300, 0],
    ],
  ],
  [
    'wrongWay',
    'on a loop taken backwards',
    [
      [0, 0],
      [0, 300],
    ],
  ],
  [
    'onRoute',
    'soon after turning round again',
    [
      [0, 0],
      [450, 0],
      [100, 0],
      [150, 0],
    ],
  ],
  [
    'onRoute',
    'on the way to the start along the last leg',
    [
      [0, 200],
      [0, 0],
    ],
  ],
  ['finished', 'at the end', SHAPES.loop],
  ['finished', 'after walking on from the end', [...SHAPES.loop, [-300, 0]]],
])('the status is %s %s', (expected, title, corners) => {
  expect(trackCorners(SHAPES.loop, corners).getStatus()).toBe(expected);
});
