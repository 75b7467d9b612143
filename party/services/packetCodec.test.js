import fc from 'fast-check';
import { MAX_DISPLAY_NAME_LENGTH } from '../../account/services/session';
import { MAX_PACKET_BYTES } from '../../common/radioLimits';
import { ENCRYPTION_OVERHEAD_BYTES } from './encryption';
import { decodeMessage, encodeMessage, splitReports } from './packetCodec';

const HEADER = { senderId: 7, timestampMs: 1000, remainingMinutes: 1440 };
const LONGEST_NAME = '山'.repeat(MAX_DISPLAY_NAME_LENGTH);

const uint32 = fc.integer({ min: 0, max: 2 ** 32 - 1 });
const createDegrees = (limit) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((units) => units / 1e6);
const reportList = fc.array(
  fc.record({
    memberId: uint32,
    version: uint32,
    ageMs: uint32,
    name: fc.oneof(
      fc.string({ maxLength: MAX_DISPLAY_NAME_LENGTH }),
      fc.constantFrom(LONGEST_NAME, 'Walker Ó 🥾'),
    ),
    position: fc.option(fc.record({ lat: createDegrees(90), lon: createDegrees(180) })),
    hopCount: fc.integer({ min: 0, max: 3 }),
    hasLeft: fc.boolean(),
  }),
  { maxLength: 12, size: 'max' },
);

test('reports survive splitting, encoding and decoding', () => {
  fc.assert(
    fc.property(reportList, (reports) => {
      const decoded = splitReports(reports).flatMap(
        (group) => decodeMessage(encodeMessage({ ...HEADER, reports: group })).reports,
      );
      expect(decoded).toEqual(reports);
    }),
  );
});

test('every packet for a party of 12 fits one notification', () => {
  fc.assert(
    fc.property(reportList, (reports) =>
      splitReports(reports).every(
        (group) =>
          encodeMessage({ ...HEADER, reports: group }).length + ENCRYPTION_OVERHEAD_BYTES <=
          MAX_PACKET_BYTES,
      ),
    ),
  );
});

test('decoding arbitrary bytes never throws', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200, size: 'max' }), (bytes) => {
      expect(() => decodeMessage(bytes)).not.toThrow();
    }),
  );
});

const REPORT = { memberId: 1, version: 1, ageMs: 0, name: 'Walker A', position: null, hopCount: 0 };

test('a message that ends inside a report is refused', () => {
  expect(decodeMessage(encodeMessage({ ...HEADER, reports: [REPORT] }).slice(0, -1))).toBeNull();
});

test('a latitude beyond the pole is refused', () => {
  const reports = [{ ...REPORT, position: { lat: 91, lon: 0 } }];
  expect(decodeMessage(encodeMessage({ ...HEADER, reports }))).toBeNull();
});
