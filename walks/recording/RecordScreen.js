import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import Screen from '../../common/components/Screen';
import useRuntime from '../../common/hooks/useRuntime';
import useWatchedPosition from '../../common/hooks/useWatchedPosition';
import LivePanel from './components/LivePanel';
import RecordHeader from './components/RecordHeader';
import RecordMap from './components/RecordMap';
import StartPanel from './components/StartPanel';
import useRecorderActions from './hooks/useRecorderActions';
import useRecording from './hooks/useRecording';

export default function RecordScreen({ route, navigation }) {
  const { recorder } = useRuntime().services;
  const state = useRecording();
  const [showsFigures, setShowsFigures] = useState(true);
  const isIdle = state.status === 'idle';
  const { position, permission, requestPermission } = useWatchedPosition({
    isEnabled: useIsFocused() && isIdle,
  });
  const actions = useRecorderActions({ requestPermission });
  const isDenied = permission === 'denied';
  const routeId = route.params?.routeId;

  useEffect(() => {
    if (routeId) {
      recorder.setOptions({ routeId });
      navigation.setParams({ routeId: undefined });
    }
  }, [recorder, navigation, routeId]);

  const footer = isIdle ? (
    <StartPanel isDenied={isDenied} start={actions.start} />
  ) : (
    <LivePanel state={state} isDenied={isDenied} showsFigures={showsFigures} actions={actions} />
  );
  return (
    <Screen isScrollable={false} footer={footer}>
      <RecordHeader
        status={state.status}
        showsFigures={showsFigures}
        onChangeShowsFigures={setShowsFigures}
      />
      <RecordMap
        state={state}
        position={state.position ?? position}
        onRequestPosition={requestPermission}
      />
    </Screen>
  );
}
