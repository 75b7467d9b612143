import { decode, Parser } from 'saxen';
import { UserFacingError } from '../errors';
import { MEGABYTE } from '../format/bytes';
import { createDamageError, createFormatError } from './errors';
import { createGpxReader } from './gpxReader';
import { createKmlReader } from './kmlReader';
import { createTcxReader } from './tcxReader';

/**
 * Handlers are keyed by the element's lower-case name, without its namespace prefix.
 * @typedef {object} XmlReader
 * @property {Object<string, (getAttributes: Function) => void>} openHandlers
 * @property {Object<string, (text: string, parentName: string) => void>} closeHandlers
 * @property {() => object} getContent
 */

const READER_FACTORIES_BY_ROOT = new Map([
  ['gpx', createGpxReader],
  ['trainingcenterdatabase', createTcxReader],
  ['kml', createKmlReader],
]);
const CHUNK_LENGTH = 128 * 1024;
const EXTENSIONS_START_TAG = '<extensions>';
const EXTENSIONS_END_TAG = '</extensions>';
// Beside CDATA, a comment or a start tag with attributes, only the parser can pair the tags.
const UNSAFE_TO_CUT_PATTERN = /<!|<extensions\s|]]>|-->/;
const MAX_DEPTH = 100;
const MAX_ELEMENT_LENGTH = 4 * MEGABYTE;

const getLocalName = (tagName) => tagName.slice(tagName.indexOf(':') + 1).toLowerCase();
const getHandler = (handlers, name) => (Object.hasOwn(handlers, name) ? handlers[name] : null);

function createReader(rootName) {
  if (!READER_FACTORIES_BY_ROOT.has(rootName)) {
    throw createFormatError();
  }
  return READER_FACTORIES_BY_ROOT.get(rootName)();
}

/** Sensor extensions are most of a recorded GPX file, and cutting them out is faster than parsing. */
function removeExtensions(chunk) {
  if (UNSAFE_TO_CUT_PATTERN.test(chunk)) {
    return chunk;
  }
  const [first, ...parts] = chunk.split(EXTENSIONS_START_TAG);
  const remainders = parts.map((part) => {
    const endIndex = part.indexOf(EXTENSIONS_END_TAG);
    return endIndex < 0
      ? EXTENSIONS_START_TAG + part
      : part.slice(endIndex + EXTENSIONS_END_TAG.length);
  });
  return first + remainders.join('');
}

/** Streams the document through the reader for its root element. No entity is ever expanded. */
export async function parseXml(xml, { timeSlicer }) {
  const parser = new Parser();
  const elementsByTagName = new Map();
  const openElements = [];
  let reader = null;
  let depth = 0;
  let text = '';
  let chunkOffset = 0;
  let lastTagOffset = 0;

  function describeElement(tagName) {
    const name = getLocalName(tagName);
    reader ??= createReader(name);
    const element = {
      name,
      onOpen: getHandler(reader.openHandlers, name),
      onClose: getHandler(reader.closeHandlers, name),
    };
    elementsByTagName.set(tagName, element);
    return element;
  }

  parser.on('openTag', (tagName, getAttributes) => {
    const element = elementsByTagName.get(tagName) ?? describeElement(tagName);
    depth += 1;
    if (depth > MAX_DEPTH) {
      throw new UserFacingError(`This file is nested over ${MAX_DEPTH} deep, which no track is.`);
    }
    openElements[depth] = element;
    text = '';
    lastTagOffset = chunkOffset;
    element.onOpen?.(getAttributes);
  });
  parser.on('closeTag', () => {
    depth -= 1;
    openElements[depth + 1].onClose?.(text, openElements[depth]?.name);
  });
  parser.on('text', (value) => {
    if (openElements[depth].onClose) {
      text += decode(value);
    }
  });
  parser.on('cdata', (value) => {
    text += value;
  });
  parser.on('error', (error) => {
    throw reader ? createDamageError(error) : createFormatError();
  });

  for (; chunkOffset < xml.length; chunkOffset += CHUNK_LENGTH) {
    // The parser rescans an unfinished element with each chunk.
    if (chunkOffset - lastTagOffset > MAX_ELEMENT_LENGTH) {
      throw reader ? createDamageError() : createFormatError();
    }
    parser.write(removeExtensions(xml.slice(chunkOffset, chunkOffset + CHUNK_LENGTH)));
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  parser.end();
  if (!reader) {
    throw createFormatError();
  }
  return reader.getContent();
}
