import { createSegmentBuilder } from './segmentBuilder';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

const LABEL_PARENTS = ['trk', 'rte', 'metadata', 'gpx'];

/** GPX 1.0 and 1.1. Routes are read only from a file with no track points. */
export function createGpxReader() {
  const track = createSegmentBuilder();
  const route = createSegmentBuilder();
  const labelsByPath = new Map();
  let point = {};
  let hasWaypoints = false;

  function openPoint(getAttributes) {
    const { lat, lon } = getAttributes();
    point = { lat: parseXmlNumber(lat), lon: parseXmlNumber(lon), eleM: NaN, t: NaN };
  }

  const createLabelHandler = (elementName) => (text, parentName) => {
    const path = `${parentName}/${elementName}`;
    if (!labelsByPath.get(path)) {
      labelsByPath.set(path, text.trim());
    }
  };
  const getLabel = (elementName) =>
    LABEL_PARENTS.map((parent) => labelsByPath.get(`${parent}/${elementName}`)).find(Boolean);

  return {
    openHandlers: {
      trkpt: openPoint,
      rtept: openPoint,
      wpt() {
        hasWaypoints = true;
      },
    },
    closeHandlers: {
      ele(text, parentName) {
        if (parentName === 'trkpt' || parentName === 'rtept') {
          point.eleM = parseXmlNumber(text);
        }
      },
      time(text, parentName) {
        if (parentName === 'trkpt') {
          point.t = parseXmlTimestamp(text);
        }
      },
      trkpt: () => track.addPoint(point),
      rtept: () => route.addPoint(point),
      trkseg: track.endSegment,
      trk: track.endSegment,
      rte: route.endSegment,
      name: createLabelHandler('name'),
      desc: createLabelHandler('desc'),
      type: createLabelHandler('type'),
      keywords: createLabelHandler('keywords'),
    },
    getContent() {
      const isRoute = track.getPointCount() === 0;
      return {
        builder: isRoute ? route : track,
        isRoute,
        hasWaypoints,
        name: getLabel('name'),
        notes: getLabel('desc'),
        sport: getLabel('type'),
        keywords: getLabel('keywords'),
      };
    },
  };
}
