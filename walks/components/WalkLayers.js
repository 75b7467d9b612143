import { useMemo } from 'react';
import { colors } from '../../common/theme';
import HillsLayer from '../../hills/layers/HillsLayer';
import { getHill } from '../../hills/services/hillTable';
import LineLayer from '../../map/layers/LineLayer';
import PinLayer from '../../map/layers/PinLayer';
import { TRACK_COLOR } from '../trackColor';

const toPin = (id, { lat, lon }, appearance) => ({ id, lat, lon, ...appearance });

/** A saved walk on the map. `cursor` is the point that the elevation profile is dragged to. */
export default function WalkLayers({ track, summits, offeredHills, cursor }) {
  const hills = useMemo(
    () => [...summits.map((summit) => getHill(summit.hillId)), ...offeredHills],
    [summits, offeredHills],
  );
  const startPins = useMemo(
    () => [
      toPin('start', track.drawnSegments[0][0], { color: colors.overlayText, label: 'Start' }),
    ],
    [track],
  );
  const cursorPins = useMemo(
    () => (cursor ? [toPin('cursor', cursor, { color: colors.primary })] : []),
    [cursor],
  );
  return (
    <>
      <LineLayer id="walk-track" segments={track.drawnSegments} color={TRACK_COLOR} />
      <HillsLayer hills={hills} />
      <PinLayer id="walk-start" pins={startPins} radius={5} />
      <PinLayer id="walk-cursor" pins={cursorPins} radius={7} />
    </>
  );
}
