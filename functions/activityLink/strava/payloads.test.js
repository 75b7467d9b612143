import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describeWithRealData, resolveDataPath } from '../../../test/support/realData';
import { analyseTrack } from '../../../walks/services/analyseTrack';
import { parseActivity, parseAthlete, parseEvent, parseStreams, parseTokens } from './payloads';

const STARTED_AT = Date.UTC(2020, 5, 1, 9);
const BEN_NEVIS_ID = '278';
const ACTIVITY = {
  id: 1,
  athlete: { id: 2 },
  sport_type: 'Hike',
  start_date: '2020-06-01T09:00:00Z',
};

test.each([
  [{ sport_type: 'Hike' }, true],
  [{ sport_type: 'TrailRun' }, true],
  [{ sport_type: 'MountainBikeRide' }, false],
  [{ sport_type: 'VirtualRun' }, false],
  [{ sport_type: 'Run', trainer: true }, false],
])('an activity with %j has isOnFoot=%s', (fields, expected) => {
  expect(parseActivity({ ...ACTIVITY, ...fields }).isOnFoot).toBe(expected);
});

test('a long name is cut without splitting a character', () => {
  const { name } = parseActivity({ ...ACTIVITY, name: `a${'🥾'.repeat(100)}` });
  expect(name).toBe(`a${'🥾'.repeat(59)}`);
});

test('an unreadable start date is rejected', () => {
  expect(() => parseActivity({ ...ACTIVITY, start_date: 'soon' })).toThrow('NaN');
});

test('streams without positions give no track', () => {
  expect(parseStreams({ time: { data: [0, 1] } }, STARTED_AT)).toEqual([]);
});

test('both stream forms keep each position’s own time and height, whatever is null', () => {
  const sampleArbitrary = fc.record({
    latlng: fc.option(fc.tuple(fc.integer({ min: 50, max: 60 }), fc.integer({ min: -9, max: 1 }))),
    time: fc.option(fc.nat(86_400)),
    altitude: fc.option(fc.nat(1400)),
  });
  fc.assert(
    fc.property(fc.array(sampleArbitrary), (samples) => {
      const streams = ['latlng', 'time', 'altitude'].map((type) => ({
        type,
        data: samples.map((sample) => sample[type]),
      }));
      const keyedStreams = Object.fromEntries(streams.map(({ type, data }) => [type, { data }]));
      const expected = samples
        .filter(({ latlng }) => latlng)
        .map(({ latlng: [lat, lon], time, altitude }) => ({
          lat,
          lon,
          eleM: altitude,
          t: time === null ? null : STARTED_AT + time * 1000,
        }));
      expect(parseStreams(streams, STARTED_AT).flat()).toEqual(expected);
      expect(parseStreams(keyedStreams, STARTED_AT).flat()).toEqual(expected);
    }),
  );
});

test('an event’s ids are digits or it is rejected', () => {
  fc.assert(
    fc.property(fc.oneof(fc.jsonValue(), fc.integer()), (id) => {
      const event = parseEvent({
        object_type: 'activity',
        aspect_type: 'create',
        object_id: id,
        owner_id: 1,
      });
      expect(event?.activityId).toBe(Number.isSafeInteger(id) && id > 0 ? `${id}` : undefined);
    }),
  );
});

describeWithRealData('sample payloads', () => {
  const readSample = (name) =>
    JSON.parse(readFileSync(resolveDataPath(`services/strava-${name}.json`), 'utf8'));

  test.each(['streams-keyed', 'streams-array-with-nulls'])('%s bags Ben Nevis', async (name) => {
    const { summary } = await analyseTrack(parseStreams(readSample(name), STARTED_AT));
    expect(summary.summits).toMatchObject([{ hillId: BEN_NEVIS_ID }]);
  });

  test('an activity starts at its UTC time', () => {
    expect(parseActivity(readSample('activity')).startedAt).toBe(Date.UTC(2026, 6, 4, 9));
  });

  test('a manual entry in a page has no track', () => {
    expect(readSample('activities-page').map(parseActivity)).toMatchObject([
      { hasTrack: true },
      { hasTrack: false },
    ]);
  });

  test('a code exchange gives the athlete and an expiry in milliseconds', () => {
    const { codeExchange } = readSample('tokens');
    expect(parseAthlete(codeExchange.athlete).athleteId).toBe('1001');
    expect(parseTokens(codeExchange).expiresAt).toBe(1_783_177_200_000);
  });

  test('a revocation event names no activity', () => {
    expect(parseEvent(readSample('webhook').deauthorise)).toMatchObject({
      athleteId: '1001',
      activityId: null,
    });
  });
});
