import { formatCount } from '../../common/format/text';
import { formatDuration } from '../../common/format/units';

const FORMATTERS_BY_UNIT = {
  distance: (value, formatters) => formatters.formatDistance(value),
  height: (value, formatters) => formatters.formatHeight(value),
  duration: (value) => formatDuration(value),
  hills: (value) => formatCount(value, 'hill'),
  ascents: (value) => formatCount(value, 'ascent'),
  weeks: (value) => formatCount(value, 'week'),
  months: (value) => formatCount(value, 'month'),
};

/** A record's or a badge rule's value, in the walker's units. */
export const formatAmount = (unit, value, formatters) =>
  FORMATTERS_BY_UNIT[unit](value, formatters);
