// Libraries choose their code by the globals that they find, so Node and Chromium both skip the
// code that a phone runs.
import { gzipSync } from 'node:zlib';
import { getAccountToken } from '../../account/services/accountToken';
import { formatGridReference } from '../../common/geo/gridReference';
import { decryptPacket, derivePartySecrets } from '../../party/services/encryption';
import { crossHill, encodeFit, FAIRFIELD_ID, getSummitPoint } from '../support/walkTracks';
import { createPhoneContext } from './support/createPhoneContext';

const NAME = 'Sgùrr Mòr ⛰';
const GPX = `<gpx><trk><name>${NAME}</name><trkseg>
  <trkpt lat="57.7" lon="-5.01"/><trkpt lat="57.701" lon="-5.01"/>
</trkseg></trk></gpx>`;

let phone;

const readTrackBytes = (bytes) =>
  phone.readTrackFile({ size: bytes.length, readBytes: async () => phone.toContextBytes(bytes) });

beforeAll(async () => {
  phone = await createPhoneContext([
    'account/services/accountToken',
    'common/format/bytes',
    'common/format/csv',
    'common/geo/gridReference',
    'common/trackFiles/readTrackFile',
    'hills/services/hillTable',
    'party/services/encryption',
    'walks/services/trackCodec',
  ]);
});

test.each([
  ['UTF-8', Buffer.from(NAME)],
  ['UTF-8 with a byte-order mark', Buffer.from(`\ufeff${NAME}`)],
  ['UTF-16LE', Buffer.from(`\ufeff${NAME}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${NAME}`, 'utf16le').swap16()],
])('%s is decoded', (encoding, bytes) => {
  expect(phone.decodeText(phone.toContextBytes(bytes))).toBe(NAME);
});

test('an invalid byte is decoded as the replacement character', () => {
  expect(phone.decodeText(phone.toContextBytes([0x4d, 0xf2, 0x72]))).toBe('M\ufffdr');
});

test('CSV is parsed', () => {
  expect(phone.parseCsv(`Hill;Year\n${NAME};2020`).map((row) => row.cells)).toEqual([
    ['Hill', 'Year'],
    [NAME, '2020'],
  ]);
});

test('gzipped GPX is read', async () => {
  expect((await readTrackBytes(gzipSync(GPX))).name).toBe(NAME);
});

test('FIT is read', async () => {
  const points = crossHill(FAIRFIELD_ID);
  expect((await readTrackBytes(encodeFit([points]))).segments[0]).toHaveLength(points.length);
});

test('a stored track is encoded and decoded', async () => {
  const points = crossHill(FAIRFIELD_ID);
  expect((await phone.decodeTrack(phone.encodeTrack([points])))[0]).toHaveLength(points.length);
});

test('the spatial index finds a hill', () => {
  expect(phone.findHillsInBox([-2.995, 54.495, -2.99, 54.499])[0].id).toBe(FAIRFIELD_ID);
});

test('a grid reference matches that of Node', () => {
  const summit = getSummitPoint(FAIRFIELD_ID);
  expect(phone.formatGridReference(summit)).toBe(formatGridReference(summit));
});

test('an account token matches that of the server', () => {
  expect(phone.getAccountToken('walker-a')).toBe(getAccountToken('walker-a'));
});

test('a party packet is encrypted without the crypto global', async () => {
  const packet = phone.encryptPacket(phone.toContextBytes([1, 2, 3]), {
    ...(await phone.derivePartySecrets('ABCDEF')),
    getRandomBytes: (byteCount) => phone.toContextBytes(Array(byteCount).fill(7)),
  });
  const plaintext = decryptPacket(Uint8Array.from(packet), await derivePartySecrets('ABCDEF'));
  expect([...plaintext]).toEqual([1, 2, 3]);
});
