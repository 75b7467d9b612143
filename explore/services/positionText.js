import { formatCoordinates } from '../../common/format/text';
import { formatGridReference } from '../../common/geo/gridReference';

/** An eight-figure grid reference, or latitude and longitude outside the grids. */
export const formatPosition = (point) => formatGridReference(point, 8) ?? formatCoordinates(point);
