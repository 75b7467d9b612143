import { HOUR_MS } from '../../../common/format/dates';
import { isValidPosition } from '../../../common/trackFiles/segmentBuilder';
import { createFixFilter } from '../../services/fixFilter';
import { createSummitDetector } from '../../services/summitDetector';
import { quantisePoint } from '../../services/trackCodec';
import { createTrackTotals } from '../../services/trackTotals';

// A longer gap is a flat battery or a reset clock, and counts as a pause.
export const MAX_FIX_GAP_MS = 2 * HOUR_MS;

export const NO_OPTIONS = Object.freeze({ routeId: null, metadata: {} });

export const mergeOptions = (options, { routeId = options.routeId, metadata }) => ({
  routeId,
  metadata: metadata ? { ...options.metadata, ...metadata } : options.metadata,
});

export function toFixEntry(fix) {
  const { lat, lon, eleM, t } = quantisePoint(fix);
  return ['fix', t, lat, lon, eleM];
}

/**
 * A walk in progress, built only from journal entries, so that replaying the journal restores it
 * exactly. Entries are `['fix', t, lat, lon, eleM]`, `['options', { routeId, metadata }]` and
 * `['status', 'recording' | 'paused' | 'finished']`.
 */
class Recording {
  status = 'recording';
  options = NO_OPTIONS;
  segments = [];
  summits = [];
  pointCount = 0;
  lastPoint = null;
  lastFixTime = null;
  acceptedFixes = [];
  totals = createTrackTotals();
  filter = this.createFilter();
  detector = createSummitDetector({
    onSummit: (summit) => {
      this.summits = [...this.summits, summit];
    },
  });

  createFilter() {
    return createFixFilter({ onAccept: (fix, startsSegment) => this.addPoint(fix, startsSegment) });
  }

  addPoint(point, startsSegment) {
    if (startsSegment) {
      this.totals.endSegment();
      this.detector.endSegment();
      this.segments.push([]);
    }
    this.segments[this.segments.length - 1].push(point);
    this.totals.addPoint(point);
    this.detector.addPoint(point);
    this.pointCount += 1;
    this.lastPoint = point;
    this.acceptedFixes.push(startsSegment ? { ...point, startsSegment } : point);
  }

  applyFix([, t, lat, lon, eleM]) {
    const fix = { lat, lon, eleM, t };
    if (!isValidPosition(fix) || !Number.isFinite(t)) {
      return;
    }
    if (Math.abs(t - (this.lastFixTime ?? t)) > MAX_FIX_GAP_MS) {
      this.filter = this.createFilter();
    }
    this.lastFixTime = t;
    this.filter.addPoint(fix);
  }

  applyStatus(status) {
    this.status = status;
    this.filter.endSegment();
    this.totals.endSegment();
  }

  /** Returns the fixes that the entries added to the track. */
  applyEntries(entries) {
    for (const entry of entries) {
      const type = entry[0];
      if (type === 'fix') {
        this.applyFix(entry);
      } else if (type === 'status') {
        this.applyStatus(entry[1]);
      } else if (type === 'options') {
        this.options = mergeOptions(this.options, entry[1]);
      }
    }
    return this.acceptedFixes.splice(0);
  }

  getSnapshot() {
    const { distanceM, ascentM, durationS } = this.totals.getTotals();
    return {
      ...this.options,
      status: this.status === 'recording' ? 'recording' : 'paused',
      startedAt: this.segments[0]?.[0].t ?? null,
      distanceM,
      ascentM,
      durationS,
      pointCount: this.pointCount,
      summits: this.summits,
    };
  }
}

export const createRecording = () => new Recording();
