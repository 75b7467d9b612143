import { startOfDay } from 'date-fns/startOfDay';
import { useDispatch, useSelector } from 'react-redux';
import { MINUTE_MS } from '../../common/format/dates';
import useNow from '../../common/hooks/useNow';
import { startChanged } from '../routesSlice';
import { getDefaultStartAt } from '../services/schedule';

/** When the walker plans to set off. Every route shares it until its day has passed. */
export default function useStartTime() {
  const dispatch = useDispatch();
  const now = useNow({ intervalMs: MINUTE_MS });
  const chosenStartAt = useSelector((state) => state.routes.startAt);
  const earliestStartAt = startOfDay(now).getTime();
  return {
    earliestStartAt,
    startAt: chosenStartAt >= earliestStartAt ? chosenStartAt : getDefaultStartAt(now),
    setStartAt: (startAt) => dispatch(startChanged(startAt)),
  };
}
