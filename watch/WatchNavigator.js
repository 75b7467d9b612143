import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import useRuntime from '../common/hooks/useRuntime';
import useRecording from '../walks/recording/hooks/useRecording';
import BackTrackScreen from './BackTrackScreen';
import Pager from './components/Pager';
import FiguresScreen from './FiguresScreen';
import FinishScreen from './FinishScreen';
import GridReferenceScreen from './GridReferenceScreen';
import useAutoSync from './hooks/useAutoSync';
import useWalkActions from './hooks/useWalkActions';
import MessageScreen from './MessageScreen';
import PhoneScreen from './PhoneScreen';
import { hasSummitAlert } from './services/summitAlerts';
import StartScreen from './StartScreen';
import SummaryScreen from './SummaryScreen';
import SummitScreen from './SummitScreen';
import TrackScreen from './TrackScreen';

const DIALOG_SCREENS = { message: MessageScreen, finish: FinishScreen, summary: SummaryScreen };
const GRID_REFERENCE_PAGE = { title: 'grid reference', screen: <GridReferenceScreen /> };
const BACK_TRACK_PAGE = { title: 'back-track', screen: <BackTrackScreen /> };

function IdlePager({ actions }) {
  const pages = [
    { title: 'start', screen: <StartScreen onStart={actions.startWalk} /> },
    GRID_REFERENCE_PAGE,
    { title: 'phone', screen: <PhoneScreen /> },
  ];
  return <Pager pages={pages} />;
}

function WalkPager({ actions, isBackTracking }) {
  const pages = [
    { title: 'figures', screen: <FiguresScreen actions={actions} /> },
    { title: 'track', screen: <TrackScreen /> },
    GRID_REFERENCE_PAGE,
    BACK_TRACK_PAGE,
  ];
  return <Pager pages={pages} initialIndex={isBackTracking ? pages.indexOf(BACK_TRACK_PAGE) : 0} />;
}

function renderOverlay({ dialog, closeDialog, finishWalk }, recording) {
  if (dialog) {
    const DialogScreen = DIALOG_SCREENS[dialog.type];
    return <DialogScreen {...dialog} onConfirm={finishWalk} onClose={closeDialog} />;
  }
  return hasSummitAlert(recording) ? <SummitScreen summits={recording.summits} /> : null;
}

export default function WatchNavigator() {
  use(useRuntime().ready);
  const recording = useRecording();
  const actions = useWalkActions();
  const isRecording = recording.status !== 'idle';
  const overlay = renderOverlay(actions, recording);
  useAutoSync({ isRecording });

  // The pager stays mounted under an overlay, so that it keeps its page.
  return (
    <>
      <View style={overlay ? styles.hidden : styles.visible}>
        {isRecording ? (
          <WalkPager actions={actions} isBackTracking={recording.metadata.isBackTracking} />
        ) : (
          <IdlePager actions={actions} />
        )}
      </View>
      {overlay}
    </>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
