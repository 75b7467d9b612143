import { readFileSync } from 'node:fs';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import fc from 'fast-check';
import { unzipSync } from 'fflate';
import { PbfReader } from 'pbf';
import { decodeText } from '../../../common/format/bytes';
import { createStyle } from './createStyle';
import { FONTS, toMapLabel } from './fonts';
import { SYMBOLS } from './symbols';

const createPack = (id) => ({ id, url: `file:///${id}`, coverage: [[-4, 54, -3, 55]] });
const style = createStyle({
  overviewUrl: 'file:///overview',
  packs: ['north', 'south'].map(createPack),
});
const resources = unzipSync(readFileSync('assets/map/resources.zip'));

function readFields(bytes, fieldNumber, readValue) {
  return new PbfReader(bytes).readFields(
    (tag, values, reader) => tag === fieldNumber && values.push(readValue(reader)),
    [],
  );
}

function listBundledCodePoints(fontName) {
  return Object.entries(resources)
    .filter(([fileName]) => fileName.startsWith(`${fontName}-`))
    .flatMap(([, bytes]) => readFields(bytes, 1, (reader) => reader.readBytes()))
    .flatMap((fontStack) => readFields(fontStack, 3, (reader) => reader.readBytes()))
    .flatMap((glyph) => readFields(glyph, 1, (reader) => reader.readVarint()));
}

test('the style is valid with packs', () => {
  expect(validateStyleMin(style)).toEqual([]);
});

test('the style is valid with no pack', () => {
  expect(validateStyleMin(createStyle({ overviewUrl: 'file:///overview', packs: [] }))).toEqual([]);
});

test('the style refers to nothing on a network', () => {
  expect(JSON.stringify(style)).not.toMatch(/https?:/);
});

test('every label layer names a bundled font', () => {
  const fonts = style.layers
    .filter(({ type }) => type === 'symbol')
    .map(({ layout }) => layout['text-font']);
  expect(new Set(fonts)).toEqual(new Set([FONTS.regular, FONTS.italic]));
});

test.each(Object.values(FONTS))(
  'the %s font has a glyph for every character of any label',
  (fontName) => {
    const codePoints = new Set(listBundledCodePoints(fontName));
    const everyCharacter = String.fromCodePoint(...Array(0x2100).keys());
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (text) => {
        expect(
          [...toMapLabel(text)].filter((character) => !codePoints.has(character.codePointAt(0))),
        ).toEqual([]);
      }),
      { examples: [[everyCharacter]] },
    );
  },
);

test.each(['Sgùrr a’ Ghreadaidh', 'Llŷn', 'Tŵr Ẁ', 'Corrán Tuathail'])(
  'a label keeps %s whole',
  (name) => {
    expect(toMapLabel(name.normalize('NFD'))).toBe(name);
  },
);

test.each(['sprite.json', 'sprite@2x.json'])('the bundled %s holds every symbol', (fileName) => {
  expect(Object.keys(JSON.parse(decodeText(resources[fileName])))).toEqual(Object.keys(SYMBOLS));
});
