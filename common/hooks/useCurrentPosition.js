import { useState } from 'react';
import { UserFacingError } from '../errors';
import useAsyncAction from './useAsyncAction';
import useRuntime from './useRuntime';

/** One fix on request. `locate` asks for permission if it has to, and shows why it failed. */
export default function useCurrentPosition({ showsErrorInline } = {}) {
  const { location } = useRuntime().drivers;
  const [position, setPosition] = useState(null);
  const { run, isBusy, errorMessage } = useAsyncAction({
    showsErrorInline,
    async action() {
      if ((await location.requestPermission()) !== 'granted') {
        throw new UserFacingError(
          'Location is off for Fellmark. Allow it in your phone’s settings.',
        );
      }
      setPosition(await location.getCurrentPosition());
    },
  });
  return { position, locate: run, isLocating: isBusy, errorMessage };
}
