import { useMemo, useState } from 'react';
import useRuntime from '../../../common/hooks/useRuntime';
import { colors } from '../../../common/theme';
import { getHill } from '../../../hills/services/hillTable';
import LineLayer from '../../../map/layers/LineLayer';
import PinLayer from '../../../map/layers/PinLayer';
import { TRACK_COLOR } from '../../trackColor';
import useRecording from '../hooks/useRecording';
import { createLiveLine } from '../services/liveLine';

function toSummitPin({ hillId }) {
  const { lat, lon } = getHill(hillId);
  return { id: hillId, lat, lon, color: colors.bagged, icon: 'flag' };
}

/** The walk so far and its summits. Mount one for each walk. */
export default function LiveTrackLayer() {
  const { recorder } = useRuntime().services;
  const { summits } = useRecording();
  const [updateLiveLine] = useState(createLiveLine);
  const { settled, recent } = updateLiveLine(recorder.getSegments());
  const summitPins = useMemo(() => summits.map(toSummitPin), [summits]);
  return (
    <>
      <LineLayer id="recording-settled" segments={settled} color={TRACK_COLOR} />
      <LineLayer id="recording-recent" segments={recent} color={TRACK_COLOR} />
      <PinLayer id="recording-summits" pins={summitPins} />
    </>
  );
}
