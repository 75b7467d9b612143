import { createEmitter } from '../../common/emitter';
import { UserFacingError } from '../../common/errors';
import { getDistanceM } from '../../common/geo/distance';
import { createDevSetting } from '../devSetting';
import { getSampleWalk, SAMPLE_START } from '../sampleWalk';

const TICK_MS = 1000;
const STATIONARY_FIX_INTERVAL_MS = 5000;
const WALKING_SPEED_MPS = 1.25;

/** Gives each point an `offsetS` from the first: its own, from its `t`, or at a walking pace. */
function addOffsets(points) {
  const [first] = points;
  let walkedS = 0;
  return points.map((point, index) => {
    walkedS += index && Math.max(getDistanceM(points[index - 1], point) / WALKING_SPEED_MPS, 1);
    const timedS = point.t && first.t ? (point.t - first.t) / 1000 : walkedS;
    return { ...point, offsetS: 'offsetS' in point ? point.offsetS - first.offsetS : timedS };
  });
}

const toFix = ({ lat, lon, eleM = null, accuracyM = 5 }, t) => ({
  lat,
  lon,
  eleM,
  accuracyM,
  t: Math.round(t),
});

/** Its state outlasts a reload, as a phone's position outlasts a restart of the app. */
class LocationSimulator {
  watchers = createEmitter();
  trackingHandler = null;
  isTracking = false;

  constructor(name) {
    this.permission = createDevSetting(`${name}.permission`, 'undetermined');
    this.replay = createDevSetting(`${name}.replay`, false);
    // A replay runs ahead of the wall clock, so `clockMs` is the time of the last emitted fix.
    this.state = createDevSetting(`${name}.state`, {
      position: SAMPLE_START,
      isStationary: true,
      clockMs: 0,
      replayedS: 0,
    });
    setInterval(() => this.advanceReplay(), TICK_MS);
    // A browser test gets only the fixes that it asks for.
    if (!globalThis.navigator?.webdriver) {
      setInterval(() => this.emitStationaryFix(), STATIONARY_FIX_INTERVAL_MS);
    }
  }

  updateState(fields) {
    this.state.set({ ...this.state.get(), ...fields });
  }

  getCurrentFix() {
    const { position } = this.state.get();
    return position && toFix(position, Date.now());
  }

  /** The time at which a walker coming from the last fix would reach the point. */
  getArrivalTime(point) {
    const { position, clockMs } = this.state.get();
    const walkedMs = position ? (getDistanceM(position, point) / WALKING_SPEED_MPS) * 1000 : 0;
    return Math.max(Date.now(), clockMs + Math.max(walkedMs, TICK_MS));
  }

  async deliverFixes(fixes, { isStationary }) {
    const position = fixes.at(-1);
    this.updateState({ position, isStationary, clockMs: this.isTracking ? position.t : 0 });
    if (this.permission.get() === 'granted') {
      this.watchers.emit(position);
      await (this.isTracking && this.trackingHandler(fixes));
    }
  }

  async emitStationaryFix() {
    const { position, isStationary, clockMs } = this.state.get();
    if (position && isStationary) {
      const t = clockMs > Date.now() ? clockMs + STATIONARY_FIX_INTERVAL_MS : Date.now();
      await this.deliverFixes([toFix(position, t)], { isStationary });
    }
  }

  advanceReplay() {
    const replay = this.replay.get();
    if (!replay || !this.isTracking || !this.state.get().position) {
      return;
    }
    const { replayedS, clockMs, replayStartMs } = this.state.get();
    const startMs = replayedS === 0 ? Math.max(Date.now(), clockMs + TICK_MS) : replayStartMs;
    const endS = replayedS + (replay.speed * TICK_MS) / 1000;
    const fixes = replay.points
      .filter(({ offsetS }) => offsetS >= replayedS && offsetS < endS)
      .map((point) => toFix(point, startMs + point.offsetS * 1000));
    this.updateState({ replayedS: endS, replayStartMs: startMs });
    if (fixes.length > 0) {
      this.deliverFixes(fixes, { isStationary: false });
    }
    if (endS > replay.points.at(-1).offsetS) {
      this.stopReplay();
    }
  }

  /** Stands at the position, with a fix every few seconds. Null is no signal. */
  setPosition = (position) => {
    this.replay.set(false);
    this.updateState({ position, isStationary: true });
    return this.emitStationaryFix();
  };

  setSignalLost(isLost) {
    const { position, lastPosition = SAMPLE_START } = this.state.get();
    this.updateState(
      isLost ? { position: null, lastPosition: position } : { position: lastPosition },
    );
  }

  /** Delivers the points as one batch. No other fix follows. */
  emitFixes = (points) => {
    const startMs = this.getArrivalTime(points[0]);
    const fixes = addOffsets(points).map((point) =>
      toFix(point, point.t ?? startMs + point.offsetS * 1000),
    );
    return this.deliverFixes(fixes, { isStationary: false });
  };

  /** Waits at the first point until a recording starts, then walks at `speed` times real time. */
  replayWalk = ({ points = getSampleWalk(), speed = 120 } = {}) => {
    this.replay.set({ points: addOffsets(points), speed });
    this.updateState({ position: points[0], isStationary: !this.isTracking, replayedS: 0 });
    this.watchers.emit(this.getCurrentFix());
  };

  stopReplay = () => {
    this.replay.set(false);
    this.updateState({ isStationary: true });
  };
}

/** The location driver's stand-in. `name` keeps the state of two devices on one origin apart. */
export function createSimulatedLocation({ name = 'location' } = {}) {
  const simulator = new LocationSimulator(name);
  const { permission } = simulator;
  return {
    simulator,
    getPermission: async () => permission.get(),
    async requestPermission() {
      if (permission.get() === 'undetermined') {
        permission.set('granted');
      }
      return permission.get();
    },
    openSettings: async () => permission.set('granted'),
    async getCurrentPosition() {
      const fix = simulator.getCurrentFix();
      if (!fix) {
        throw new UserFacingError('No GPS fix yet. Move into the open and try again.');
      }
      return fix;
    },
    watchPosition(listener) {
      const timer = setTimeout(() => {
        const fix = simulator.getCurrentFix();
        return fix && listener(fix);
      });
      const unsubscribe = simulator.watchers.subscribe(listener);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    setTrackingHandler(handler) {
      simulator.trackingHandler = handler;
    },
    // A browser does not suspend the page when tracking stops.
    async setKeepAlive() {},
    setKeepAliveHandler() {},
    async startTracking() {
      if (permission.get() !== 'granted') {
        throw new Error(`Cannot start tracking with permission=${permission.get()}.`);
      }
      simulator.isTracking = true;
    },
    async stopTracking() {
      if (simulator.isTracking) {
        simulator.isTracking = false;
        simulator.stopReplay();
        simulator.updateState({ clockMs: 0 });
      }
    },
  };
}
