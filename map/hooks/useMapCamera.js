import { useEffect, useRef, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import {
  BRITAIN_AND_IRELAND_BOX,
  getCameraForBox,
  getCameraForPoint,
  getVisibleBox,
} from '../services/camera';

const WALKING_ZOOM = 14;
const MIN_FOLLOW_ZOOM = 11;
const MOVE_DURATION_MS = 400;

// Animating across many zoom levels loads tiles that nobody sees.
const MAX_ANIMATED_ZOOM_CHANGE = 2.5;

/** Turns MapView's camera props and commands into moves. `camera` is null until there is a `size`. */
export default function useMapCamera({
  rendererRef,
  size,
  padding,
  box,
  center,
  zoom,
  follow,
  onCameraChange,
}) {
  const [camera, setCamera] = useState(null);
  const zoomRef = useRef(null);
  const pendingMoveRef = useRef(null);
  const wasFollowingRef = useRef(false);

  const reportCamera = useLatestCallback((nextCamera) => {
    zoomRef.current = nextCamera.zoom;
    setCamera(nextCamera);
    onCameraChange?.({ ...nextCamera, box: getVisibleBox(nextCamera, size) });
  });

  function moveCamera(getCamera) {
    pendingMoveRef.current = size ? null : getCamera;
    if (size) {
      const nextCamera = getCamera({ ...size, padding });
      const isAnimated = Math.abs(nextCamera.zoom - zoomRef.current) <= MAX_ANIMATED_ZOOM_CHANGE;
      rendererRef.current?.moveCamera(nextCamera, isAnimated ? MOVE_DURATION_MS : 0);
      reportCamera(nextCamera);
    }
  }

  const fitBox = useLatestCallback((targetBox) =>
    moveCamera((viewport) => getCameraForBox(targetBox, viewport)),
  );

  /** Keeps the zoom, unless one is given or the map is too far out to show the point. */
  const centerOn = useLatestCallback((point, options) => {
    const keptZoom = zoomRef.current >= MIN_FOLLOW_ZOOM ? zoomRef.current : WALKING_ZOOM;
    moveCamera((viewport) => getCameraForPoint(point, options?.zoom ?? keptZoom, viewport));
  });

  const applyTarget = useLatestCallback(() => {
    if (pendingMoveRef.current) {
      moveCamera(pendingMoveRef.current);
    } else if (box) {
      fitBox(box);
    } else if (center) {
      centerOn(center, { zoom });
    } else if (!camera) {
      fitBox(BRITAIN_AND_IRELAND_BOX);
    }
  });

  const applyFollow = useLatestCallback(() => {
    if (follow) {
      centerOn(follow, { zoom: wasFollowingRef.current ? zoomRef.current : null });
    }
    wasFollowingRef.current = Boolean(follow);
  });

  const hasSize = size !== null;
  const targetKey = String([box, center?.lat, center?.lon, zoom]);
  useEffect(() => {
    if (hasSize) {
      applyTarget();
    }
  }, [applyTarget, hasSize, targetKey]);
  useEffect(() => {
    if (hasSize) {
      applyFollow();
    }
  }, [applyFollow, hasSize, follow?.lat, follow?.lon, padding?.top, padding?.bottom, size?.height]);

  return { camera, reportCamera, fitBox, centerOn };
}
