import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';

// Navigation params must be small and serialisable, so a screen receives only its request's id.
const requestsById = new Map();
let lastRequestId = 0;

function settleRequest(requestId, result) {
  requestsById.get(requestId)?.resolve(result);
  requestsById.delete(requestId);
}

/** Returns `request(params)`: opens the screen and resolves to its answer, or to null on Back. */
export function useScreenRequest({ screenName }) {
  const navigation = useNavigation();
  return (params) =>
    new Promise((resolve) => {
      lastRequestId += 1;
      requestsById.set(lastRequestId, { params, resolve });
      navigation.push(screenName, { requestId: lastRequestId });
    });
}

/** For the requested screen: the request's `params`, and `respond(result)`, which also goes back. */
export function useScreenResponse() {
  const navigation = useNavigation();
  const requestId = useRoute().params?.requestId;
  const [params] = useState(requestsById.get(requestId)?.params ?? {});
  useEffect(() => () => settleRequest(requestId, null), [requestId]);
  return {
    params,
    respond(result) {
      settleRequest(requestId, result);
      navigation.goBack();
    },
  };
}
