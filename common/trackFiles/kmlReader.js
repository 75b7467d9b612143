import { createSegmentBuilder } from './segmentBuilder';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

function parseCoordinate(text, separator) {
  const [lon, lat, eleM] = text.trim().split(separator).map(parseXmlNumber);
  return { lat, lon, eleM };
}

/** KML tracks. Drawn lines are read, as a route, only from a file with no track. */
export function createKmlReader() {
  const track = createSegmentBuilder();
  const route = createSegmentBuilder();
  let timestamps = [];
  let positions = [];

  return {
    openHandlers: {
      track() {
        timestamps = [];
        positions = [];
      },
    },
    closeHandlers: {
      when: (text) => timestamps.push(parseXmlTimestamp(text)),
      coord: (text) => positions.push(parseCoordinate(text, /[\s,]+/)),
      track() {
        positions.forEach((position, index) =>
          track.addPoint({ ...position, t: timestamps[index] }),
        );
        track.endSegment();
      },
      coordinates(text, parentName) {
        if (parentName === 'linestring') {
          const tuples = text.replace(/,\s+/g, ',').trim().split(/\s+/);
          tuples.forEach((tuple) => route.addPoint(parseCoordinate(tuple, ',')));
          route.endSegment();
        }
      },
    },
    getContent() {
      const isRoute = track.getPointCount() === 0;
      return { builder: isRoute ? route : track, isRoute };
    },
  };
}
