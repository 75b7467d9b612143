import { splitIntoChunks } from '../arrays';

export const GPX_MIME_TYPE = 'application/gpx+xml';

const POINTS_PER_STEP = 200;
const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
// Everything outside XML 1.0's character range, such as control codes and lone surrogates.
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function writeTextElement(elementName, text = '') {
  const escapedText = text
    .replace(ILLEGAL_CHARACTER_PATTERN, '')
    .replace(/[&<>]/g, (character) => ENTITIES[character]);
  return escapedText && `<${elementName}>${escapedText}</${elementName}>`;
}

function writePoint(elementName, { lat, lon, eleM, t }, content = '') {
  const height = Number.isFinite(eleM) ? `<ele>${eleM.toFixed(1)}</ele>` : '';
  const time = Number.isFinite(t)
    ? `<time>${new Date(t).toISOString().replace('.000', '')}</time>`
    : '';
  const position = `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6)}"`;
  return `<${elementName} ${position}>${height}${time}${content}</${elementName}>`;
}

const writeWaypoint = (waypoint) =>
  writePoint('wpt', waypoint, writeTextElement('name', waypoint.name));

const writeHeader = ({ name, notes, keywords, waypoints = [] }) =>
  [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Fellmark" xmlns="http://www.topografix.com/GPX/1/1">',
    ...(keywords ? [`<metadata>${writeTextElement('keywords', keywords)}</metadata>`] : []),
    ...waypoints.map(writeWaypoint),
    `<trk>${writeTextElement('name', name)}${writeTextElement('desc', notes)}\n`,
  ].join('\n');

/**
 * Steps that pass a GPX 1.1 document with one track to `append(text)`, piece by piece.
 * @param {{ segments, name?, notes?, keywords?, waypoints? }} track a waypoint has a `name`
 */
export function* writeGpxInSteps(track, append) {
  append(writeHeader(track));
  for (const points of track.segments) {
    append('<trkseg>\n');
    for (const chunk of splitIntoChunks(points, POINTS_PER_STEP)) {
      append(chunk.map((point) => `${writePoint('trkpt', point)}\n`).join(''));
      yield;
    }
    append('</trkseg>\n');
  }
  append('</trk>\n</gpx>\n');
}
