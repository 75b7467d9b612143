import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import Slot from '../../../common/components/Slot';
import useRuntime from '../../../common/hooks/useRuntime';
import LargeButton from './LargeButton';
import LiveFigures from './LiveFigures';

export default function LivePanel({
  state,
  isDenied,
  showsFigures,
  actions: { pause, resume, finish },
}) {
  const { location } = useRuntime().drivers;
  const canResume = state.status === 'paused' || state.problem === 'location';
  return (
    <>
      {showsFigures && (
        <>
          <LiveFigures state={state} />
          <Slot name="record.stats" />
        </>
      )}
      <Notice
        tone="warning"
        message={isDenied && 'Location is off for Fellmark.'}
        action={{ label: 'Open settings', onPress: location.openSettings }}
      />
      <Row>
        {canResume ? (
          <LargeButton icon="play" label="Resume" onPress={resume.run} />
        ) : (
          <LargeButton icon="pause" label="Pause" onPress={pause.run} />
        )}
        <LargeButton
          variant="secondary"
          icon="stop"
          label="Finish"
          isBusy={finish.isBusy}
          onPress={finish.run}
        />
      </Row>
    </>
  );
}
