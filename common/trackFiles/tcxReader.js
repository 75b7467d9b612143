import { createSegmentBuilder } from './segmentBuilder';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

const MAX_PAUSE_DISTANCE_M = 50;

/** Garmin Training Center activities and courses. A course's times are a virtual partner's. */
export function createTcxReader() {
  const content = { builder: createSegmentBuilder(), isRoute: true };
  let point = {};
  let lapTrackCount = 0;
  let isAfterBreak = false;
  let odometerM = NaN;

  // A second track within one lap follows a pause, or a lost signal if the odometer kept running.
  function closePoint() {
    if (!('lat' in point)) {
      return;
    }
    if (isAfterBreak && !(point.odometerM - odometerM > MAX_PAUSE_DISTANCE_M)) {
      content.builder.endSegment();
    }
    isAfterBreak = false;
    odometerM = point.odometerM;
    content.builder.addPoint(point);
  }

  const createFieldHandler = (key, parseValue) => (text) => {
    point[key] = parseValue(text);
  };

  return {
    openHandlers: {
      activity(getAttributes) {
        content.sport = getAttributes().Sport;
        content.isRoute = false;
      },
      lap() {
        lapTrackCount = 0;
      },
      track() {
        lapTrackCount += 1;
        isAfterBreak = lapTrackCount > 1;
      },
      trackpoint() {
        point = {};
      },
    },
    closeHandlers: {
      time: createFieldHandler('t', parseXmlTimestamp),
      latitudedegrees: createFieldHandler('lat', parseXmlNumber),
      longitudedegrees: createFieldHandler('lon', parseXmlNumber),
      altitudemeters: createFieldHandler('eleM', parseXmlNumber),
      distancemeters: createFieldHandler('odometerM', parseXmlNumber),
      trackpoint: closePoint,
      activity: content.builder.endSegment,
      course: content.builder.endSegment,
      name(text, parentName) {
        if (parentName === 'course') {
          content.name = text.trim();
        }
      },
    },
    getContent: () => content,
  };
}
