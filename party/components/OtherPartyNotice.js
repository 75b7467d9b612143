import * as v from 'valibot';
import Notice from '../../common/components/Notice';
import useAsyncAction from '../../common/hooks/useAsyncAction';
import useRuntime from '../../common/hooks/useRuntime';
import { partyCodeSchema } from '../services/partyCode';

/** Offers to switch when a link names a party other than the current one. */
export default function OtherPartyNotice({ currentCode, linkedCode, onJoined }) {
  const { services } = useRuntime();
  const { success: isValid, output: code } = v.safeParse(partyCodeSchema, linkedCode);
  const { run: switchParty, isBusy } = useAsyncAction({
    action: () => services.party.joinParty(code).then(onJoined),
  });
  if (!isValid || code === currentCode) {
    return null;
  }
  return (
    <Notice
      title={`You are invited to party ${code}`}
      message="You can be in one party at a time."
      action={{ label: 'Leave this one and join', isBusy, onPress: switchParty }}
    />
  );
}
