import { formatGridReference } from '../../common/geo/gridReference';

export const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;

/** An eight-figure grid reference, or latitude and longitude outside the grids. */
export const formatPosition = (point) => formatGridReference(point, 8) ?? formatCoordinates(point);
