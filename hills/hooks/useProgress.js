import { useMemo } from 'react';
import { useSelector } from 'react-redux';
import useRuntime from '../../common/hooks/useRuntime';

/** The progress service, with a new identity after each change so that it can key a memo. */
export default function useProgress() {
  const { progress } = useRuntime().services;
  const version = useSelector((state) => state.hills.progressVersion);
  return useMemo(() => ({ ...progress, version }), [progress, version]);
}
