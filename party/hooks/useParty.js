import useForegroundStore from '../../common/hooks/useForegroundStore';
import useRuntime from '../../common/hooks/useRuntime';

/** `{ party, hasExpired }`. `party` is null outside a party, and its ages update every round. */
export default function useParty() {
  return useForegroundStore(useRuntime().services.party);
}
