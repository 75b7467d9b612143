import { formatPartialDate } from '../../../common/format/dates';
import { formatStopwatch } from '../../recording/services/liveStatus';
import { selectLineEfforts } from './efforts';

/** @returns {import('./collections').Ghost} */
const createGhost = ({ id, splits }, { name, lineId }) => ({ id, name, lineId, splits });

/** The walker's efforts on the line as `{ ghost, date }`, fastest first. */
export const listOwnGhosts = (ownEfforts, lineId) =>
  selectLineEfforts(ownEfforts, lineId).map((effort, index) => {
    const name = index === 0 ? 'Your best' : `You, ${formatPartialDate(effort.date)}`;
    return { ghost: createGhost(effort, { name, lineId }), date: effort.date };
  });

/** Public efforts as ghosts, without the walker's own or those of anyone they have blocked. */
export function listPublicGhosts({ publicEfforts, lineId, uid, blockedIds }) {
  return publicEfforts
    .filter(({ userId }) => userId !== uid && !blockedIds.includes(userId))
    .map((effort) => createGhost(effort, { name: effort.displayName, lineId }));
}

/** What a summary compares an effort with: the ghost it raced, else the walker's fastest other. */
export function findOpponent(effort, ownEfforts) {
  if (effort.ghost) {
    return effort.ghost;
  }
  const [best, secondBest] = selectLineEfforts(ownEfforts, effort.lineId);
  const { lineId } = effort;
  if (best.id !== effort.id) {
    return createGhost(best, { name: 'Your best', lineId });
  }
  return secondBest ? createGhost(secondBest, { name: 'Your next best', lineId }) : null;
}

export const formatGhostTime = ({ splits }) => formatStopwatch(splits.at(-1));

/** "Your best, 5:04:12". */
export const describeGhost = (ghost) => `${ghost.name}, ${formatGhostTime(ghost)}`;
