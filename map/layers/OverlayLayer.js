import { memo, useContext, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import useRuntime from '../../common/hooks/useRuntime';
import MapContext from '../components/MapContext';
import { getAnchorId } from '../services/style/createStyle';

function DriverOverlay({ sourceId, data, layersJson, level }) {
  const { Overlay } = useRuntime().drivers.map;
  return (
    <Overlay
      id={sourceId}
      data={data}
      layers={JSON.parse(layersJson)}
      beforeId={getAnchorId(level)}
    />
  );
}

// A hidden map takes no updates, and layers written inline count as unchanged.
const MemoizedOverlay = memo(
  DriverOverlay,
  (previous, next) =>
    !next.isVisible || (previous.data === next.data && previous.layersJson === next.layersJson),
);

/**
 * Draws GeoJSON with MapLibre style `layers`, which need no id or source. `level` is one of
 * OVERLAY_LEVELS, and `onPress(properties, point)` receives the nearest pressed feature.
 */
export default function OverlayLayer({ id, data, layers, level = 'lines', onPress }) {
  const { pressTargets, isVisible } = useContext(MapContext);
  const sourceId = `overlay/${id}`;
  const layerCount = layers.length;
  const isPressable = Boolean(onPress);
  const handlePress = useLatestCallback((properties, point) => onPress?.(properties, point));

  useEffect(() => {
    const layerIds = Array.from({ length: layerCount }, (_, index) => `${sourceId}/${index}`);
    return isPressable ? pressTargets.add({ level, layerIds, onPress: handlePress }) : undefined;
  }, [pressTargets, sourceId, layerCount, level, isPressable, handlePress]);

  return (
    <MemoizedOverlay
      // A native source cannot change its id, nor a layer its type.
      key={[sourceId, level, ...layers.map(({ type }) => type)].join()}
      sourceId={sourceId}
      data={data}
      layersJson={JSON.stringify(
        layers.map((layer, index) => ({ ...layer, id: `${sourceId}/${index}` })),
      )}
      level={level}
      isVisible={isVisible}
    />
  );
}
