import FitParser from 'fit-file-parser';
import { MEGABYTE } from '../format/bytes';
import { createDamageError } from './errors';
import { assertFileSize } from './limits';
import { createSegmentBuilder } from './segmentBuilder';

// The library decodes a whole file in one step. A day at one record a second is about 4 MB.
const MAX_FIT_BYTES = 16 * MEGABYTE;

export const isFit = (bytes) => String.fromCharCode(...bytes.subarray(8, 12)) === '.FIT';

// An automatic pause ends as soon as the walker moves, so only a manual one breaks the line.
const isManualPause = ({ event, event_type: eventType, data, timer_trigger: trigger }) =>
  event === 'timer' && String(eventType).startsWith('stop') && trigger !== 'auto' && data !== 1;

function addRecords(builder, { records = [], events = [] }) {
  const pauseTimes = events.filter(isManualPause).map((event) => Number(event.timestamp));
  let pauseIndex = 0;
  for (const record of records.filter((candidate) => 'position_lat' in candidate)) {
    const t = Number(record.timestamp);
    while (t > pauseTimes[pauseIndex]) {
      pauseIndex += 1;
      builder.endSegment();
    }
    builder.addPoint({
      lat: record.position_lat,
      lon: record.position_long,
      eleM: record.enhanced_altitude ?? record.altitude,
      t,
    });
  }
  builder.endSegment();
}

/** Garmin FIT activities and courses, including several chained in one file. */
export async function parseFit(bytes) {
  assertFileSize(bytes.length, MAX_FIT_BYTES);
  const parts = await new FitParser().parseFilesAsync(bytes).catch((error) => {
    throw createDamageError(error);
  });
  const builder = createSegmentBuilder();
  parts.forEach((part) => addRecords(builder, part));
  const [{ file_ids: fileIds, sessions, course }] = parts;
  return {
    builder,
    isRoute: fileIds?.[0]?.type === 'course',
    name: course?.name,
    sport: sessions?.[0]?.sport,
  };
}
