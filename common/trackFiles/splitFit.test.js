import fc from 'fast-check';
import { parseFit } from './parseFit';

const FIT_EPOCH = Date.UTC(1989, 11, 31);
const START_TIMESTAMP = 1e9;
const TIMESTAMP_FIELD = [253, 4, 0x86];
const POSITION_FIELDS = [0, 4, 0x85, 1, 4, 0x85];

/** Records at each of `timestamps`, with a compressed time wherever the interval allows one. */
function encodeCompressedFit(timestamps, { isBigEndian = false, declaresTimestamp = false } = {}) {
  function encodeUint32(value, isLittleEndian = !isBigEndian) {
    const bytes = new Uint8Array(4);
    new DataView(bytes.buffer).setUint32(0, value, isLittleEndian);
    return [...bytes];
  }
  const messageType = isBigEndian ? [1, 0, 20] : [0, 20, 0];
  const defineRecord = (localType, fields) =>
    [0x40 + localType, 0, messageType, fields.length / 3, fields].flat();
  const position = [...encodeUint32(6.5e8), ...encodeUint32(1e7)];
  const records = timestamps.flatMap((timestamp, index) =>
    timestamp - timestamps[index - 1] < 32
      ? [0xa0 + (timestamp % 32), ...position]
      : [0, ...encodeUint32(timestamp), ...position],
  );
  const timedFields = [...TIMESTAMP_FIELD, ...POSITION_FIELDS];
  const data = [
    ...defineRecord(0, timedFields),
    ...defineRecord(1, declaresTimestamp ? timedFields : POSITION_FIELDS),
    ...records,
  ];
  const header = [12, 0x20, 0, 0, ...encodeUint32(data.length, true), ...Buffer.from('.FIT')];
  return Uint8Array.from([...header, ...data, 0, 0]);
}

const createEagerTimeSlicer = () => ({ isYieldDue: () => true, yieldToEventLoop: jest.fn() });

test('a file with compressed times is decoded in many steps', async () => {
  const timestamps = Array.from({ length: 3000 }, (_, index) => START_TIMESTAMP + index);
  const timeSlicer = createEagerTimeSlicer();
  await parseFit(encodeCompressedFit(timestamps), { timeSlicer });
  expect(timeSlicer.yieldToEventLoop.mock.calls.length).toBeGreaterThan(10);
});

test('compressed times stay correct across those steps', async () => {
  const intervals = fc.array(fc.nat(35), { minLength: 500, maxLength: 600 });
  const layouts = fc.record({ isBigEndian: fc.boolean(), declaresTimestamp: fc.boolean() });
  await fc.assert(
    fc.asyncProperty(intervals, layouts, async (intervalsS, layout) => {
      let timestamp = START_TIMESTAMP;
      const timestamps = intervalsS.map((intervalS) => (timestamp += intervalS));
      const bytes = encodeCompressedFit(timestamps, layout);
      const { builder } = await parseFit(bytes, { timeSlicer: createEagerTimeSlicer() });
      expect(builder.segments[0].map(({ t }) => (t - FIT_EPOCH) / 1000)).toEqual(timestamps);
    }),
    { numRuns: 20 },
  );
});
