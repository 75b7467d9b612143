import { useMemo, useState } from 'react';
import useActiveListIds from '../../hills/hooks/useActiveListIds';
import { HILL_LISTS } from '../../hills/services/hillTable';

export const SCOPE_OPTIONS = [
  { value: 'active', label: 'Your lists' },
  { value: 'all', label: 'Every hill' },
  ...HILL_LISTS.map(({ id, name, group }) => ({ value: id, label: name, group })),
];

/** The hills on the map. `scope` is one of SCOPE_OPTIONS, and `status` is all, remaining or bagged. */
export default function useHillFilter({ initialScope = 'active' }) {
  const activeListIds = useActiveListIds();
  const [scope, setScope] = useState(initialScope);
  const [status, setStatus] = useState('all');

  const chosenListIds = useMemo(() => (scope === 'all' ? null : [scope]), [scope]);
  const listIds = scope === 'active' ? activeListIds : chosenListIds;
  return { listIds, scope, setScope, status, setStatus };
}
