import { useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Notice from '../../common/components/Notice';
import useRuntime from '../../common/hooks/useRuntime';
import { spacing } from '../../common/theme';
import useIsScreenFocused from '../hooks/useIsScreenFocused';
import useMapCamera from '../hooks/useMapCamera';
import useMapStyle from '../hooks/useMapStyle';
import { createPressTargets } from '../services/pressTargets';
import { mapColors } from '../services/style/palette';
import { MAX_ZOOM, MIN_ZOOM } from '../services/style/zooms';
import MapContext from './MapContext';
import MapFooter from './MapFooter';

const CAMERA_LIMITS = { minZoom: MIN_ZOOM, maxZoom: MAX_ZOOM, maxBounds: [-30, 41, 24, 69] };

/**
 * The map. Its children are layers, and its `ref` has `fitBox(box)` and `centerOn(point, { zoom })`.
 * - `box`, or `center` with `zoom`, moves the camera at first and whenever the numbers change.
 * - `follow` keeps a point centred. Clear it in `onPan`, which fires when the walker moves the map.
 * - `padding` is the pixels covered on each side, which the camera and the scale bar keep clear of.
 *   `footerBottom` positions the scale bar instead, where it fits below floating controls.
 */
export default function MapView({
  ref,
  label = 'Map',
  isInteractive = true,
  follow,
  onPress,
  onLongPress,
  onPan,
  footerBottom,
  style,
  children,
  ...cameraProps
}) {
  const { drivers, reportError } = useRuntime();
  const rendererRef = useRef(null);
  const [size, setSize] = useState(null);
  const [pressTargets] = useState(createPressTargets);
  const isVisible = useIsScreenFocused();
  const context = useMemo(() => ({ pressTargets, isVisible }), [pressTargets, isVisible]);
  const { mapStyle, styleKey, errorMessage, retry } = useMapStyle();
  const { camera, reportCamera, fitBox, centerOn } = useMapCamera({
    ...cameraProps,
    rendererRef,
    size,
    follow: isVisible ? follow : null,
  });
  useImperativeHandle(ref, () => ({ fitBox, centerOn }), [fitBox, centerOn]);

  // A change of packs restarts the renderer. A hidden map waits until it is shown again.
  const [shownStyleKey, setShownStyleKey] = useState(null);
  if (isVisible && mapStyle && shownStyleKey !== styleKey) {
    setShownStyleKey(styleKey);
  }

  function handleLayout({ nativeEvent: { layout } }) {
    if (layout.width > 0 && layout.height > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }

  async function handlePress(press) {
    if (!(await pressTargets.dispatchPress(press, rendererRef.current.queryFeatures))) {
      onPress?.(press.point);
    }
  }

  return (
    <View onLayout={handleLayout} {...getContainerProps({ style, isVisible })}>
      {camera && shownStyleKey === styleKey && (
        <MapContext value={context}>
          <drivers.map.Renderer
            key={styleKey}
            ref={rendererRef}
            label={label}
            mapStyle={mapStyle}
            initialCamera={camera}
            isInteractive={isInteractive}
            limits={isInteractive ? CAMERA_LIMITS : undefined}
            onPress={(press) => handlePress(press).catch(reportError)}
            onLongPress={onLongPress}
            onPan={() => onPan?.()}
            onCameraChange={reportCamera}
          >
            {children}
          </drivers.map.Renderer>
          <MapFooter camera={camera} padding={cameraProps.padding} bottom={footerBottom} />
        </MapContext>
      )}
      {Boolean(errorMessage) && (
        <View style={styles.error}>
          <Notice
            tone="danger"
            title="The map did not open"
            message={errorMessage}
            action={{ label: 'Try again', onPress: retry }}
          />
        </View>
      )}
    </View>
  );
}

const getContainerProps = ({ style, isVisible }) => ({
  testID: isVisible ? 'visible-map' : 'hidden-map',
  style: [styles.map, !StyleSheet.flatten(style)?.height && styles.fill, style],
});

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  fill: { flex: 1 },
  error: { flex: 1, justifyContent: 'center', padding: spacing.page },
});
