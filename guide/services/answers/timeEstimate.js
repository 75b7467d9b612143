import { formatDuration } from '../../../common/format/units';
import { getStepMinutes } from '../../../routes/services/timing';
import { createAnswer } from './replies';

/** "How long would 14 km with 1100 m of ascent take?" */
export function answerTimeEstimate({ bounds }, { formatters: { formatDistance, formatHeight } }) {
  const distanceM = bounds.distance.limit;
  const ascentM = (bounds.ascent ?? bounds.height)?.limit ?? 0;
  const duration = formatDuration(getStepMinutes(distanceM, ascentM, 'path') * 60);
  return createAnswer(
    `${formatDistance(distanceM)} with ${formatHeight(ascentM)} of ascent takes about ${duration} on a good path.`,
    {
      notes: ['Rough ground, steep descents, stops, snow and wind all add to that.'],
    },
  );
}
