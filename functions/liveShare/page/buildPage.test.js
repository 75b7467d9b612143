import fc from 'fast-check';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../common/format/dates';
import { offsetPoint } from '../../../common/geo/distance';
import { createShareUpdate, WALKER_POSITION } from '../../../test/support/liveShareFixtures';
import { crossHill, FAIRFIELD_ID } from '../../../test/support/walkTracks';
import { createLineEncoder } from '../../../walks/liveShare/services/sharedLine';
import { applyUpdate } from '../applyUpdate';
import { buildSharePage } from './buildPage';

const NOW = Date.UTC(2027, 0, 9, 9);
const GRID_REFERENCE = 'NY 358 114';
const LINE = createLineEncoder()([crossHill(FAIRFIELD_ID)]);
const DUE_AT_TEN = { dueBackAt: NOW + HOUR_MS };
const FINISHED = { status: 'finished', endedAt: NOW };
const FINISHED_AT_SEVEN = { status: 'finished', endedAt: NOW - 2 * HOUR_MS };
const ENDED_HEADING = 'This live share has ended';

/** The page `elapsedMs` after a single update, which arrived at 09:00. */
function renderPage(fields, elapsedMs = 0) {
  const { share } = applyUpdate({ update: createShareUpdate(NOW, fields), now: NOW });
  return String(buildSharePage(share, NOW + elapsedMs).body).replace(/\s+/g, ' ');
}

test.each([
  ['Walker A is out walking', 3 * MINUTE_MS, {}],
  ['No signal from Walker A since 09:00', 3 * MINUTE_MS + 1, {}],
  ['No signal from Walker A since 09:00 on Saturday', DAY_MS - 1, {}],
  ['Walker A has paused their walk', 0, { status: 'paused' }],
  ['Waiting for Walker A’s walk', HOUR_MS, { status: 'idle', position: null }],
  ['Waiting for Walker A’s first position', 0, { position: null }],
  [
    'No new position from Walker A since 08:00',
    0,
    { position: { ...WALKER_POSITION, t: NOW, ageMs: HOUR_MS } },
  ],
  ['No signal from Walker A since 09:00', HOUR_MS - 1, DUE_AT_TEN],
  ['Walker A is overdue', HOUR_MS, DUE_AT_TEN],
  ['Walker A is overdue', HOUR_MS, { ...DUE_AT_TEN, status: 'idle', position: null }],
  ['Walker A finished at 09:00', HOUR_MS - 1, { ...FINISHED, dueBackAt: NOW - HOUR_MS }],
  ['Walker A finished at 07:00', HOUR_MS - 1, FINISHED_AT_SEVEN],
  [ENDED_HEADING, HOUR_MS, FINISHED_AT_SEVEN],
])('case %#: the heading is "%s" after %d ms', (expectedHeading, elapsedMs, fields) => {
  expect(/<h1>(.*)<\/h1>/.exec(renderPage(fields, elapsedMs))[1]).toBe(expectedHeading);
});

test.each([
  ['an expired share', DAY_MS, DUE_AT_TEN],
  ['a share an hour after its walk', HOUR_MS, FINISHED],
  ['a share that is switched off', 0, { status: 'off' }],
])('%s gives the same page as a wrong token', (description, elapsedMs, fields) => {
  const wrongTokenPage = String(buildSharePage(undefined, NOW).body).replace(/\s+/g, ' ');
  expect(renderPage(fields, elapsedMs)).toBe(wrongTokenPage);
});

test('the ended page does not imply that the walker is back', () => {
  expect(renderPage({}, DAY_MS)).toContain('This does not tell you whether the walker is back.');
});

test('a finish that arrives over an hour late shows no position', () => {
  expect(renderPage(FINISHED_AT_SEVEN)).not.toMatch(/NY \d|Fairfield|<svg/);
});

test.each([
  ['at the start', 0, false],
  ['2 km from the start', 2000, true],
])('a finish %s', (description, northM, expectsWarning) => {
  const track = createLineEncoder()([[offsetPoint(WALKER_POSITION, { northM })]]);
  const page = renderPage({ ...FINISHED, lines: { track, route: [], routeName: null } });
  expect(page.includes('check with them that they are off the hill')).toBe(expectsWarning);
});

test('the overdue page has the last fix ready to copy', () => {
  expect(renderPage(DUE_AT_TEN, 2 * HOUR_MS)).toContain(
    `Last position, at 09:00 on Saturday: Grid ref ${GRID_REFERENCE} (54.49430, -2.99170), within 5 m.`,
  );
});

test('a low battery is offered as a reason for silence', () => {
  expect(renderPage({ batteryPercent: 4 }, HOUR_MS)).toContain('The battery was down to 4%');
});

test('the watcher is warned before the link expires', () => {
  expect(renderPage({}, 22 * HOUR_MS)).toContain('This link expires at 09:00 unless they renew it');
});

test('the map names nearby hills', () => {
  expect(renderPage({})).toMatch(/<text[^>]*>Fairfield<\/text>/);
});

test('names stay text', () => {
  const name = '<script>alert(1)</script>';
  const lines = { track: LINE, route: LINE, routeName: name };
  const page = renderPage({ ...DUE_AT_TEN, displayName: name, lines });
  expect(page).not.toContain('<script>');
  expect(page).toContain('Planned route: &lt;script&gt;');
});

test('a position anywhere on land renders with no missing value', () => {
  const createDegreesArbitrary = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
  const positionArbitrary = fc.oneof(
    fc.record({ lat: createDegreesArbitrary(85), lon: createDegreesArbitrary(180) }),
    fc.record({
      lat: fc.integer({ min: 4900, max: 6100 }).map((value) => value / 100),
      lon: fc.integer({ min: -1100, max: 200 }).map((value) => value / 100),
    }),
  );
  fc.assert(
    fc.property(positionArbitrary, (point) => {
      const position = { ...point, eleM: null, accuracyM: null, t: NOW, ageMs: 0 };
      const page = renderPage({ ...DUE_AT_TEN, position, batteryPercent: null }, HOUR_MS);
      expect(page).not.toMatch(/NaN|undefined|null|Infinity/);
    }),
  );
});
