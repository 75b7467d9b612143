import FitParser from 'fit-file-parser';
import { splitIntoChunks } from '../arrays';
import { MEGABYTE } from '../format/bytes';
import { createDamageError } from './errors';
import { assertFileSize } from './limits';
import { createSegmentBuilder } from './segmentBuilder';
import { listFitFiles, splitFitFile } from './splitFit';

// A day at one record a second is about 4 MB.
const MAX_FIT_BYTES = 16 * MEGABYTE;
const POINTS_PER_CHUNK = 1000;

// An automatic pause ends as soon as the walker moves, so only a manual one breaks the line.
const isManualPause = ({ event, event_type: eventType, data, timer_trigger: trigger }) =>
  event === 'timer' && String(eventType).startsWith('stop') && trigger !== 'auto' && data !== 1;

const toPoint = (record) => ({
  lat: record.position_lat,
  lon: record.position_long,
  eleM: record.enhanced_altitude ?? record.altitude,
  t: Number(record.timestamp),
});

function collectTrack({ points, pauseTimes }, { records = [], events = [] }) {
  records
    .filter((record) => 'position_lat' in record)
    .forEach((record) => points.push(toPoint(record)));
  events.filter(isManualPause).forEach((event) => pauseTimes.push(Number(event.timestamp)));
}

function collectLabels(labels, { file_ids: fileIds, sessions, course }) {
  labels.fileType ??= fileIds?.[0]?.type;
  labels.name ??= course?.name;
  labels.sport ??= sessions?.[0]?.sport;
}

async function addTrack(builder, { points, pauseTimes }, timeSlicer) {
  let pauseIndex = 0;
  for (const chunk of splitIntoChunks(points, POINTS_PER_CHUNK)) {
    for (const point of chunk) {
      while (point.t > pauseTimes[pauseIndex]) {
        pauseIndex += 1;
        builder.endSegment();
      }
      builder.addPoint(point);
    }
    if (timeSlicer.isYieldDue()) {
      await timeSlicer.yieldToEventLoop();
    }
  }
  builder.endSegment();
}

/** Garmin FIT activities and courses, including several chained in one file. */
export async function parseFit(bytes, { timeSlicer }) {
  assertFileSize(bytes.length, MAX_FIT_BYTES);
  const parser = new FitParser({ force: true });
  const builder = createSegmentBuilder();
  const labels = {};
  for (const fitFile of listFitFiles(bytes)) {
    const track = { points: [], pauseTimes: [] };
    for (const chunk of splitFitFile(fitFile)) {
      const messages = await parser.parseAsync(chunk.buffer).catch((error) => {
        throw createDamageError(error);
      });
      collectTrack(track, messages);
      collectLabels(labels, messages);
      if (timeSlicer.isYieldDue()) {
        await timeSlicer.yieldToEventLoop();
      }
    }
    await addTrack(builder, track, timeSlicer);
  }
  return { builder, isRoute: labels.fileType === 'course', name: labels.name, sport: labels.sport };
}
