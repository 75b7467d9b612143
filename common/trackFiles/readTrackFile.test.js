import { gpx as gpxToGeoJson } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { gzipSync } from 'node:zlib';
import { createScaledArbitrary } from '../../test/support/arbitraries';
import { createPickedFile } from '../../test/support/hillLog';
import { encodeFit } from '../../test/support/walkTracks';
import { writeGpx } from '../../test/support/writeGpx';
import { UserFacingError } from '../errors';
import { readTrackFile } from './readTrackFile';
import { parseXmlTimestamp } from './xmlValues';

const TIME = Date.UTC(2020, 5, 1, 9);
const POINTS = [
  { lat: 54.5, lon: -3.25, eleM: 100.5, t: TIME },
  { lat: 54.75, lon: -3.5, eleM: 200, t: TIME + 60_000 },
];
const GPX = writeGpx({ name: 'Sgùrr & ridge', segments: [POINTS] });

const readContent = (content) => readTrackFile(createPickedFile(content));
const addExtensions = (xml) =>
  GPX.replaceAll('</trkpt>', `<extensions>${xml}</extensions></trkpt>`);

const writeTcxPoint = ({ lat, lon, eleM, t }, odometerM = 0) =>
  `<Trackpoint><Time>${new Date(t).toISOString()}</Time><Position><LatitudeDegrees>${lat}</LatitudeDegrees>
  <LongitudeDegrees>${lon}</LongitudeDegrees></Position><AltitudeMeters>${eleM}</AltitudeMeters>
  <DistanceMeters>${odometerM}</DistanceMeters></Trackpoint>`;
const writeTcx = (body) =>
  `<TrainingCenterDatabase><Activities><Activity Sport="Biking"><Lap><Track>${body}</Track></Lap></Activity></Activities></TrainingCenterDatabase>`;

describe('GPX', () => {
  test.each([
    ['a byte-order mark', `\ufeff${GPX}`],
    ['UTF-16', Buffer.from(`\ufeff${GPX}`, 'utf16le')],
    ['leading white space', `   \r\n${GPX}`],
    ['single quotes', GPX.replaceAll('"', "'")],
    ['a namespace prefix', GPX.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['decimal commas', GPX.replace(/(\d)\.(\d)/g, '$1,$2')],
    ['a commented-out point', GPX.replace('<trkseg>', '<trkseg><!-- <trkpt lat="1" lon="1"/> -->')],
    ['a name in CDATA', GPX.replace('Sgùrr &amp; ridge', '<![CDATA[Sgùrr & ridge]]>')],
    ['a route beside the track', GPX.replace('<trk>', '<rte><rtept lat="1" lon="1"/></rte><trk>')],
    ['sensor extensions', addExtensions('<hr>128</hr>')],
    ['nested extensions', addExtensions('<extensions xmlns="urn:maker"><ele>7</ele></extensions>')],
    ['an end tag quoted in extensions', addExtensions('<![CDATA[</extensions>]]>')],
    ['gzip', gzipSync(GPX)],
  ])('gives the same result with %s', async (variant, content) => {
    expect(await readContent(content)).toMatchObject({ name: 'Sgùrr & ridge', segments: [POINTS] });
  });

  test('keeps a note that quotes extensions', async () => {
    const notes = 'The watch wrote <extensions>nothing</extensions> today';
    const content = GPX.replace('<trkseg>', `<desc><![CDATA[${notes}]]></desc><trkseg>`);
    expect((await readContent(content)).notes).toBe(notes);
  });

  test('reads a route without its times', async () => {
    const route = GPX.replace(/<\/?trkseg>/g, '').replaceAll('trk', 'rte');
    expect(await readContent(route)).toMatchObject({
      isRoute: true,
      segments: [[{ t: null }, { t: null }]],
    });
  });

  test('does not expand a declared entity', async () => {
    const content = GPX.replace('<gpx', '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx');
    expect((await readContent(content.replace('&amp;', '&a;'))).name).toBe('Sgùrr &a; ridge');
  });

  test.each([
    '2020-06-01T09:00:00Z',
    '2020-06-01T09:00:00',
    '2020-06-01T09:00:00.0000000Z',
    '2020-06-01T10:00:00+01:00',
    '2020-06-01T05:30:00-0330',
    ' 2020/06/01 09:00 ',
  ])('reads the time "%s"', (text) => {
    expect(parseXmlTimestamp(text)).toBe(TIME);
  });
});

describe('writeGpx', () => {
  const points = fc.record({
    lat: createScaledArbitrary(1, 89, 1e6),
    lon: createScaledArbitrary(-179, 179, 1e6),
    eleM: fc.option(createScaledArbitrary(-400, 8000, 10)),
    t: fc.option(fc.integer({ min: 1, max: 2e12 })),
  });

  test('writes a track that reads back the same', async () => {
    const tracks = fc.record({
      name: fc.string({ unit: 'grapheme' }).map((text) => `<${text}&>`),
      segments: fc.array(fc.array(points, { minLength: 1 }), { minLength: 1 }),
    });
    await fc.assert(
      fc.asyncProperty(tracks, async (track) => {
        expect(await readContent(writeGpx(track))).toMatchObject(track);
      }),
    );
  });

  test('keeps markup and control characters in a name from breaking another reader', () => {
    const gpx = writeGpx({ name: '</name>\u0000\ud83d]]>', segments: [POINTS] });
    const { features } = gpxToGeoJson(new DOMParser().parseFromString(gpx, 'text/xml'));
    expect(features[0].properties.name).toBe('</name>]]>');
  });
});

describe('TCX', () => {
  const countSegments = async (separator, odometerM) => {
    const body = writeTcxPoint(POINTS[0]) + separator + writeTcxPoint(POINTS[1], odometerM);
    return (await readContent(writeTcx(body))).segments.length;
  };

  test('reads the points and the sport', async () => {
    const content = writeTcx(`<Trackpoint/>${POINTS.map(writeTcxPoint).join('')}`);
    expect(await readContent(content)).toMatchObject({ sport: 'Biking', segments: [POINTS] });
  });

  test('continues the line into a new lap', async () => {
    expect(await countSegments('</Track></Lap><Lap><Track>', 0)).toBe(1);
  });

  test('breaks the line at a pause', async () => {
    expect(await countSegments('</Track><Track>', 0)).toBe(2);
  });

  test('continues the line where the odometer kept running', async () => {
    expect(await countSegments('</Track><Track>', 900)).toBe(1);
  });
});

describe('FIT', () => {
  const SEGMENTS = POINTS.map((point) => [point]);
  const LONG_TRACK = Array.from({ length: 1000 }, (_, index) => ({
    ...POINTS[0],
    t: TIME + index * 1000,
  }));

  test('reads the points and the sport', async () => {
    const { segments, sport } = await readContent(gzipSync(encodeFit([POINTS])));
    expect(sport).toBe('hiking');
    expect(segments[0][1]).toEqual({
      ...POINTS[1],
      lat: expect.closeTo(54.75, 6),
      lon: expect.closeTo(-3.5, 6),
    });
  });

  test('breaks the line at a manual pause', async () => {
    expect((await readContent(encodeFit(SEGMENTS))).segments).toHaveLength(2);
  });

  test('continues the line through an automatic pause', async () => {
    expect((await readContent(encodeFit(SEGMENTS, { timerTrigger: 1 }))).segments).toHaveLength(1);
  });

  test('reads every record of a file that is decoded in many steps', async () => {
    const { segments } = await readContent(encodeFit([LONG_TRACK]));
    expect(segments.map((points) => points.map(({ t }) => t))).toEqual([
      LONG_TRACK.map(({ t }) => t),
    ]);
  });

  test('yields between those steps', async () => {
    const timeSlicer = { isYieldDue: () => true, yieldToEventLoop: jest.fn() };
    await readTrackFile(createPickedFile(encodeFit([LONG_TRACK])), { timeSlicer });
    expect(timeSlicer.yieldToEventLoop.mock.calls.length).toBeGreaterThan(2);
  });

  test('reads chained files', async () => {
    const bytes = Buffer.concat([encodeFit([POINTS]), encodeFit([POINTS])]);
    expect((await readContent(bytes)).segments).toHaveLength(2);
  });

  test('reads a course as a route', async () => {
    expect((await readContent(encodeFit([POINTS], { fileType: 6 }))).isRoute).toBe(true);
  });
});

test('reads a KML line as a route', async () => {
  const kml = '<kml><LineString><coordinates> -3,54,10\n-4, 55 </coordinates></LineString></kml>';
  expect(await readContent(kml)).toMatchObject({
    isRoute: true,
    segments: [
      [
        { lat: 54, lon: -3, eleM: 10 },
        { lat: 55, lon: -4, eleM: null },
      ],
    ],
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'is empty'],
    ['plain text', 'Hill,Date\nFairfield,2020', 'not a GPX'],
    ['a web page', '<html><body>Sign in</body></html>', 'not a GPX'],
    ['waypoints only', '<gpx><wpt lat="54" lon="-3"/></gpx>', 'only waypoints'],
    ['an indoor activity', encodeFit([]), 'no GPS points'],
    ['unreadable positions', GPX.replaceAll('lat="', 'lat="N'), 'readable latitude'],
    ['truncated XML', GPX.slice(0, -30), 'damaged or cut short'],
    ['truncated gzip', gzipSync(GPX).subarray(0, 100), 'damaged or cut short'],
    ['truncated FIT', encodeFit([POINTS]).subarray(0, 40), 'damaged or cut short'],
    ['deep nesting', `<gpx>${'<a>'.repeat(1000)}`, 'nested over 100'],
    ['a gzip bomb', gzipSync(Buffer.alloc(5e6)), 'over 200 times'],
  ])('refuses %s', async (kind, content, reason) => {
    await expect(readContent(content)).rejects.toThrow(reason);
  });

  test('refuses an oversized file without reading it', async () => {
    const file = { size: 65 * 1024 * 1024, readBytes: jest.fn() };
    await expect(readTrackFile(file)).rejects.toThrow('too large');
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  test('refuses gzip that understates its size', async () => {
    const bytes = gzipSync(Buffer.alloc(5e6));
    bytes.writeUInt32LE(1000, bytes.length - 4);
    await expect(readContent(bytes)).rejects.toThrow('damaged');
  });

  test('reads a corrupted file or explains why not', async () => {
    const originals = fc.constantFrom(Buffer.from(GPX), gzipSync(GPX), encodeFit([POINTS]));
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
    await fc.assert(
      fc.asyncProperty(originals, edits, async (original, changes) => {
        const bytes = Uint8Array.from(original);
        changes.forEach(([index, value]) => bytes.set([value], index % bytes.length));
        const result = await readContent(bytes).catch((error) => error);
        expect(result instanceof UserFacingError || result.segments.length > 0).toBe(true);
      }),
      { numRuns: 300 },
    );
  });
});
