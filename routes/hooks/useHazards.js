import { useMemo } from 'react';
import useFormatters from '../../common/hooks/useFormatters';
import { findHazards } from '../services/hazards';

export default function useHazards({ points }) {
  const { formatDistance } = useFormatters();
  return useMemo(() => findHazards(points, formatDistance), [points, formatDistance]);
}
