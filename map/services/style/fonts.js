export const FONTS = { regular: ['Regular'], bold: ['Bold'], italic: ['Italic'] };

/** The code points that have bundled glyphs: Latin, with Welsh and Gaelic accents, and punctuation. */
export const GLYPH_RANGES = [
  [0x20, 0x7e],
  [0xa0, 0x17f],
  [0x1e80, 0x1e85],
  [0x1ef2, 0x1ef3],
  [0x2010, 0x2026],
];

const toCharacterRange = (range) => range.map((code) => String.fromCodePoint(code)).join('-');
const MISSING_GLYPH_PATTERN = new RegExp(`[^${GLYPH_RANGES.map(toCharacterRange).join('')}]`, 'g');

/** Drops characters with no bundled glyph, because a phone cannot lay out a tile that has one. */
export const toMapLabel = (text) => text.normalize('NFC').replace(MISSING_GLYPH_PATTERN, '').trim();
