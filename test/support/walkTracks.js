import { FitBaseType, FitEncoder } from 'fit-file-parser';
import { offsetPoint } from '../../common/geo/distance';
import { buildWalk, getSampleWalk } from '../../dev/sampleWalk';
import { getHill } from '../../hills/services/hillTable';

export const START_TIME = Date.UTC(2020, 5, 1, 9);
export const FAIRFIELD_ID = '2521';
/** In the Fens, kilometres from any hill. */
export const FLAT_GROUND = { lat: 52.75, lon: 0, eleM: 2 };

const FIT_MESSAGES = { fileId: 0, session: 18, record: 20, event: 21 };
const SEMICIRCLES_PER_DEGREE = 2 ** 31 / 180;

export const addTimes = (points, startTime = START_TIME) =>
  points.map(({ offsetS, ...point }) => ({ ...point, t: startTime + Math.round(offsetS * 1000) }));

export const getSampleTrack = (startTime) => addTimes(getSampleWalk(), startTime);

/** Points at `[eastM, seconds, fields]` from the origin. */
export const placePoints = (origin, steps, startTime = START_TIME) =>
  steps.map(([eastM, seconds, { northM = 0, ...fields } = {}]) => ({
    ...offsetPoint(origin, { eastM, northM }),
    t: startTime + seconds * 1000,
    ...fields,
  }));

export function getSummitPoint(hillId) {
  const { lat, lon, heightM } = getHill(hillId);
  return { lat, lon, eleM: heightM };
}

/** A level line from west to east that passes `northM` from the top and `aboveM` above it. */
export function crossHill(hillId, options = {}) {
  const { northM = 0, aboveM = 0, reachM = 200, startTime, ...walkOptions } = options;
  const top = getSummitPoint(hillId);
  const ends = [-reachM, reachM].map((eastM) =>
    offsetPoint({ ...top, eleM: top.eleM + aboveM }, { eastM, northM }),
  );
  return addTimes(buildWalk(ends, walkOptions), startTime);
}

const createField = (number, baseType, size, value) => ({
  number,
  baseType: FitBaseType[baseType],
  size,
  value: Math.round(value),
});

/** A FIT file with a timer stop after each segment. Options are FIT's enum values. */
export function encodeFit(segments, { fileType = 4, sport = 17, timerTrigger = 0 } = {}) {
  const encoder = new FitEncoder();
  const createTimeField = ({ t }) =>
    createField(253, 'Uint32', 4, FitEncoder.toFitTimestamp(new Date(t)));
  encoder.writeMessage(FIT_MESSAGES.fileId, [createField(0, 'Enum', 1, fileType)]);
  for (const points of segments) {
    for (const point of points) {
      encoder.writeMessage(FIT_MESSAGES.record, [
        createTimeField(point),
        createField(0, 'Sint32', 4, point.lat * SEMICIRCLES_PER_DEGREE),
        createField(1, 'Sint32', 4, point.lon * SEMICIRCLES_PER_DEGREE),
        createField(2, 'Uint16', 2, (point.eleM + 500) * 5),
      ]);
    }
    encoder.writeMessage(FIT_MESSAGES.event, [
      createTimeField(points.at(-1)),
      createField(0, 'Enum', 1, 0),
      createField(1, 'Enum', 1, 4),
      createField(3, 'Uint32', 4, timerTrigger),
    ]);
  }
  encoder.writeMessage(FIT_MESSAGES.session, [createField(5, 'Enum', 1, sport)]);
  return encoder.close();
}
