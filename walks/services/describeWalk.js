import { formatPartialDate } from '../../common/format/dates';
import { preventWrapping } from '../../common/format/preventWrapping';
import { formatCount, joinDetails } from '../../common/format/text';

/** "3 May 2019 · 4 summits · 16.2 km · 1,020 m up", leaving out what is not known. */
export function describeWalk({ date, distanceM, ascentM }, summitCount, formatters) {
  const details = [
    summitCount > 0 && formatCount(summitCount, 'summit'),
    distanceM > 0 && formatters.formatDistance(distanceM),
    ascentM > 0 && `${formatters.formatHeight(ascentM)} up`,
  ];
  return joinDetails(formatPartialDate(date), ...details.map(preventWrapping));
}
