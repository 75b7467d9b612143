import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

/**
 * `[isFollowing, setIsFollowing]`. Unless the map was opened on a target, following turns on the
 * first time that the screen gains focus during each recording.
 */
export default function usePositionFollowing({ hasTarget }) {
  const { recorder } = useRuntime().services;
  const [isFollowing, setIsFollowing] = useState(false);
  const followedWalkIdRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const { status, walkId } = recorder.getState();
      if (!hasTarget && status !== 'idle' && walkId !== followedWalkIdRef.current) {
        followedWalkIdRef.current = walkId;
        setIsFollowing(true);
      }
    }, [recorder, hasTarget]),
  );

  return [isFollowing, setIsFollowing];
}
