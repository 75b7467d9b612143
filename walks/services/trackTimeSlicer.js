import { createTimeSlicer } from '../../common/async';

// A garbage collection during work on a day-long track takes up to 30 ms.
const SLICE_DURATION_MS = 16;

/** A time slicer whose slices leave room for a garbage collection within 50 ms. */
export const createTrackTimeSlicer = ({ signal } = {}) =>
  createTimeSlicer({ signal, sliceDurationMs: SLICE_DURATION_MS });
