import { useMemo } from 'react';
import { useRecords } from '../../../common/hooks/useRecords';
import { efforts } from '../services/collections';
import { findOpponent } from '../services/ghosts';

/** A walk's effort and the ghost to compare it with. Either may be null. */
export default function useWalkEffort({ walkId }) {
  const allEfforts = useRecords({ collection: efforts });
  return useMemo(() => {
    const effort = allEfforts.find((candidate) => candidate.walkId === walkId) ?? null;
    return { effort, opponent: effort && findOpponent(effort, allEfforts) };
  }, [allEfforts, walkId]);
}
