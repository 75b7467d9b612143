import { useSyncExternalStore } from 'react';
import useRuntime from '../../common/hooks/useRuntime';

/** `{ party, hasExpired }`. `party` is null outside a party, and its ages update every round. */
export default function useParty() {
  const { party } = useRuntime().services;
  return useSyncExternalStore(party.subscribe, party.getState);
}
