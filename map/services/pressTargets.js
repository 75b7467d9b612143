import { getDistanceM } from '../../common/geo/distance';
import { TOUCH_TARGET_SIZE } from '../../common/theme';
import { OVERLAY_LEVELS } from './style/createStyle';

// Symbols are about 20 px wide, and the rest of a touch target lies around them.
const PRESS_RADIUS_PX = (TOUCH_TARGET_SIZE - 20) / 2;

function findNearestFeature(features, point) {
  const getFeatureDistanceM = ({ geometry: { type, coordinates } }) =>
    type === 'Point' ? getDistanceM(point, { lon: coordinates[0], lat: coordinates[1] }) : 0;
  return features.reduce((nearest, feature) =>
    getFeatureDistanceM(feature) < getFeatureDistanceM(nearest) ? feature : nearest,
  );
}

/** The overlays that respond to a press. A target is `{ level, layerIds, onPress }`. */
export function createPressTargets() {
  const targets = new Set();
  return {
    add(target) {
      targets.add(target);
      return () => {
        targets.delete(target);
      };
    },

    /** Presses the nearest feature of the topmost overlay there. Resolves to false if none is. */
    async dispatchPress({ point, pixel: [x, y] }, queryFeatures) {
      const pixelBox = [
        [x - PRESS_RADIUS_PX, y - PRESS_RADIUS_PX],
        [x + PRESS_RADIUS_PX, y + PRESS_RADIUS_PX],
      ];
      const getDepth = ({ level }) => OVERLAY_LEVELS.indexOf(level);
      for (const target of [...targets].sort((a, b) => getDepth(b) - getDepth(a))) {
        const features = await queryFeatures(pixelBox, target.layerIds);
        if (features.length > 0) {
          target.onPress(findNearestFeature(features, point).properties, point);
          return true;
        }
      }
      return false;
    },
  };
}
