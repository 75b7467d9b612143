import { formatNumber } from '../../common/format/text';
import { METRES_PER_FOOT, METRES_PER_MILE } from '../../common/format/units';
import { getMetresPerPixel } from './mercator';

const MAX_WIDTH_PX = 90;
const SCALE_UNITS = {
  km: [
    { name: 'km', sizeM: 1000 },
    { name: 'm', sizeM: 1 },
  ],
  mi: [
    { name: 'mi', sizeM: METRES_PER_MILE },
    { name: 'yd', sizeM: 3 * METRES_PER_FOOT },
  ],
};

/** The longest round distance that fits the bar. */
export function getScaleBar({ center, zoom }, distanceUnit) {
  const metresPerPixel = getMetresPerPixel(center.lat, zoom);
  const maxLengthM = MAX_WIDTH_PX * metresPerPixel;
  const unit = SCALE_UNITS[distanceUnit].find(({ sizeM }) => sizeM <= maxLengthM);
  const maxCount = maxLengthM / unit.sizeM;
  const magnitude = 10 ** Math.floor(Math.log10(maxCount));
  const count = magnitude * ([5, 2].find((step) => step * magnitude <= maxCount) ?? 1);
  return {
    label: `${formatNumber(count)} ${unit.name}`,
    widthPx: (count * unit.sizeM) / metresPerPixel,
  };
}
