import { createSegmentBuilder } from './segmentBuilder';
import { parseXmlNumber, parseXmlTimestamp } from './xmlValues';

/** Garmin Training Center activities and courses. A course's times are a virtual partner's. */
export function createTcxReader() {
  const content = { builder: createSegmentBuilder(), isRoute: true };
  let point = {};
  let lapTrackCount = 0;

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
      // A new lap continues the line. A second track within one lap follows a pause.
      track() {
        lapTrackCount += 1;
        if (lapTrackCount > 1) {
          content.builder.endSegment();
        }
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
      trackpoint: () => 'lat' in point && content.builder.addPoint(point),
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
