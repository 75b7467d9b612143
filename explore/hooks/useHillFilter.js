import { useMemo, useState } from 'react';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import useProgress from '../../hills/hooks/useProgress';
import { listHillsOnLists } from '../../hills/layers/hillFeatures';
import { getAllHills, HILL_LISTS } from '../../hills/services/hillTable';

export const SCOPE_OPTIONS = [
  { value: 'active', label: 'Your lists' },
  { value: 'all', label: 'Every hill' },
  ...HILL_LISTS.map(({ id, name, group }) => ({ value: id, label: name, group })),
];

/** The hills on the map. `scope` is one of SCOPE_OPTIONS, and `status` is all, remaining or bagged. */
export default function useHillFilter({ initialScope = 'active' }) {
  const progress = useProgress();
  const activeListIds = useActiveListIds();
  const [scope, setScope] = useState(initialScope);
  const [status, setStatus] = useState('all');

  const hills = useMemo(() => {
    const listIds = scope === 'active' ? activeListIds : [scope];
    return (scope === 'all' ? getAllHills() : listHillsOnLists(listIds)).filter(
      ({ id }) => status === 'all' || progress.isBagged(id) === (status === 'bagged'),
    );
  }, [scope, status, activeListIds, progress]);

  return { hills, scope, setScope, status, setStatus };
}
