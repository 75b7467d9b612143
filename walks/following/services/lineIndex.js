import Flatbush from 'flatbush';
import { getDistanceM, getRuler, toLonLat } from '../../../common/geo/distance';
import { projectOntoSegment } from '../../../common/geo/projection';
import { interpolateValue } from '../../../common/numbers';
import { interpolatePoint } from '../../../routes/services/geometry';
import { locateInSeries } from './series';

/**
 * The nearest position to a point on one step of a line.
 * @typedef {object} Projection
 * @property {number} index of the step's first point
 * @property {number} fraction from 0 to 1 along the step
 * @property {number} alongM from the start of the line
 * @property {number} offsetM from the point
 */

/** A line of two or more points, indexed so that a query does not depend on its length. */
class LineIndex {
  constructor(points) {
    this.points = points;
    this.distancesM = new Float64Array(points.length);
    this.steps = new Flatbush(points.length - 1);
    for (let index = 1; index < points.length; index += 1) {
      const from = points[index - 1];
      const to = points[index];
      this.distancesM[index] = this.distancesM[index - 1] + getDistanceM(from, to);
      this.steps.add(
        Math.min(from.lon, to.lon),
        Math.min(from.lat, to.lat),
        Math.max(from.lon, to.lon),
        Math.max(from.lat, to.lat),
      );
    }
    this.steps.finish();
  }

  /** @returns {Projection} */
  projectPoint(point, index) {
    const { points, distancesM } = this;
    const { fraction, offsetM } = projectOntoSegment(point, points[index], points[index + 1]);
    const alongM = interpolateValue(distancesM[index], distancesM[index + 1], fraction);
    return { index, fraction, alongM, offsetM };
  }

  /** One Projection for each closest approach of the line within `radiusM` of the point. */
  findProjections(point, radiusM) {
    const lastIndex = this.points.length - 2;
    const isLocalMinimum = ({ index, fraction }) =>
      fraction === 1
        ? index === lastIndex || this.projectPoint(point, index + 1).fraction === 0
        : index === 0 || fraction > 0;
    return this.projectNearbySteps(point, radiusM).filter(
      (projection) => projection.offsetM <= radiusM && isLocalMinimum(projection),
    );
  }

  /** @returns {Projection} */
  findNearest(point) {
    // The nearest bounding box need not hold the nearest step, but it limits the search.
    const estimate = this.projectPoint(point, this.steps.neighbors(point.lon, point.lat, 1)[0]);
    return this.projectNearbySteps(point, estimate.offsetM).reduce(
      (nearest, projection) => (projection.offsetM < nearest.offsetM ? projection : nearest),
      estimate,
    );
  }

  projectNearbySteps(point, radiusM) {
    const box = getRuler(point.lat).bufferPoint(toLonLat(point), radiusM);
    return this.steps.search(...box).map((index) => this.projectPoint(point, index));
  }

  getPointAt(alongM) {
    const { index, fraction } = locateInSeries(this.distancesM, alongM);
    return interpolatePoint(this.points[index], this.points[index + 1], fraction);
  }
}

export const createLineIndex = (points) => new LineIndex(points);
