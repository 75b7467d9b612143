import { createSerialQueue } from '../../../common/async';
import { createEmitter } from '../../../common/emitter';
import { UserFacingError } from '../../../common/errors';
import { isValidPosition } from '../../../common/trackFiles/segmentBuilder';
import { listJournalIds, openJournal } from './journal';
import { createRecording, mergeOptions, NO_OPTIONS, toFixEntry } from './recording';

const MAX_POSITION_ERROR_M = 50;

const IDLE_STATE = Object.freeze({
  ...NO_OPTIONS,
  status: 'idle',
  walkId: null,
  startedAt: null,
  distanceM: 0,
  ascentM: 0,
  durationS: 0,
  pointCount: 0,
  summits: [],
  position: null,
  positionReceivedAt: null,
  /** 'storage' while the journal cannot be written, or 'location' if tracking did not start. */
  problem: null,
  isRestored: false,
});

// iOS marks an invalid fix with a negative accuracy.
const isUsableFix = (fix) =>
  isValidPosition(fix) &&
  Number.isFinite(fix.t) &&
  !(fix.accuracyM < 0 || fix.accuracyM > MAX_POSITION_ERROR_M);

/** The fix as the driver gave it, which also states its accuracy. */
const findSourceFix = (fixes, acceptedFix) =>
  fixes.find((fix) => Math.round(fix.t) === acceptedFix?.t) ?? acceptedFix;

/** An emitter whose `emit` resolves once every listener has, and never rejects. */
function createAwaitedEmitter(onError) {
  const emitter = createEmitter();
  return {
    subscribe: (listener) =>
      emitter.subscribe(({ event, results }) =>
        results.push(Promise.resolve(event).then(listener).catch(onError)),
      ),
    emit(event) {
      const results = [];
      emitter.emit({ event, results });
      return Promise.all(results);
    },
  };
}

/** Records one walk at a time, outside React. Every change goes to the journal as it happens. */
class Recorder {
  state = IDLE_STATE;
  recording = null;
  journal = null;
  enqueue = createSerialQueue();
  stateEmitter = createEmitter();

  constructor({ files, location, createId, saveRecording, onError }) {
    Object.assign(this, { files, location, createId, saveRecording, onError });
    this.fixEmitter = createAwaitedEmitter(onError);
    this.endEmitter = createAwaitedEmitter(onError);
  }

  getState = () => this.state;
  /** The arrays grow in place. */
  getSegments = () => this.recording?.segments ?? [];
  getPoints = () => this.getSegments().flat();

  subscribe = this.stateEmitter.subscribe;
  /** `listener({ fixes, position, newSummits, state })` is awaited by the location task. */
  subscribeToFixes = (listener) => this.fixEmitter.subscribe(listener);
  /**
   * `listener({ walkId, walk, segments, points, routeId, metadata })` is awaited before the journal
   * is removed, so it can repeat after a kill. `walk` is null if nothing was saved.
   */
  subscribeToEnd = (listener) => this.endEmitter.subscribe(listener);

  publishState(fields) {
    this.state = { ...this.state, ...this.recording?.getSnapshot(), ...fields };
    this.stateEmitter.emit(this.state);
  }

  /** A full disk does not stop the walk: it stays in memory, and the journal catches up later. */
  async recordEntries(entries) {
    const otherProblem = this.state.problem === 'storage' ? null : this.state.problem;
    const problem = await this.journal.append(entries).then(
      () => otherProblem,
      () => 'storage',
    );
    return { problem, acceptedFixes: this.recording.applyEntries(entries) };
  }

  async recordEntry(entry) {
    if (this.recording) {
      const { problem } = await this.recordEntries([entry]);
      this.publishState({ problem });
    }
  }

  async startTracking() {
    if ((await this.location.requestPermission()) !== 'granted') {
      throw new UserFacingError('Fellmark needs your location to record a walk.', {
        code: 'location-denied',
      });
    }
    await this.location.startTracking().catch((cause) => {
      throw new UserFacingError('GPS did not start. Check that location is switched on.', {
        cause,
      });
    });
  }

  /** Reopens a walk that a kill interrupted. Call once at start-up. */
  restore = () =>
    this.enqueue(async () => {
      const [walkId] = await listJournalIds(this.files);
      if (!walkId) {
        await this.location.stopTracking();
        return;
      }
      const journal = openJournal(this.files, walkId);
      const recording = createRecording();
      await journal.replayEntries((entries) => recording.applyEntries(entries));
      Object.assign(this, { journal, recording });
      const position = recording.lastPoint;
      const positionReceivedAt = position && Math.min(position.t, Date.now());
      this.publishState({ walkId, position, positionReceivedAt, isRestored: true });
      if (recording.status === 'finished') {
        await this.saveAndClose();
      } else {
        await this.location.startTracking().catch(() => this.publishState({ problem: 'location' }));
      }
    });

  start = (options = {}) =>
    this.enqueue(async () => {
      if (this.recording) {
        return;
      }
      const walkId = this.createId();
      const journal = openJournal(this.files, walkId);
      const entries = [['options', mergeOptions(this.state, options)]];
      try {
        await this.startTracking();
        await journal.append(entries);
      } catch (error) {
        await Promise.allSettled([this.location.stopTracking(), journal.remove()]);
        throw error;
      }
      Object.assign(this, { journal, recording: createRecording() });
      this.recording.applyEntries(entries);
      this.publishState({ walkId });
    });

  /** While idle, the options are kept for the next `start`. */
  setOptions = async (options) => {
    if (this.recording) {
      await this.enqueue(() => this.recordEntry(['options', options]));
    } else {
      this.publishState(mergeOptions(this.state, options));
    }
  };

  /** Tracking stays on, so that a party or a live share still sees the walker. */
  pause = () => this.enqueue(() => this.recordEntry(['status', 'paused']));

  /** Also restarts tracking, which the system stops when location is withdrawn. */
  resume = () =>
    this.enqueue(async () => {
      if (this.recording) {
        await this.startTracking();
        this.publishState({ problem: null });
      }
      if (this.state.status === 'paused') {
        await this.recordEntry(['status', 'recording']);
      }
    });

  /** Resolves to the saved walk. If saving fails, the walk stays paused and nothing is lost. */
  finish = () =>
    this.enqueue(async () => {
      await this.recordEntry(['status', 'finished']);
      return this.recording && this.saveAndClose();
    });

  discard = () => this.enqueue(() => this.recording && this.close(null));

  async saveAndClose() {
    const { walkId, routeId } = this.state;
    const walk = await this.saveRecording({ walkId, routeId, segments: this.getSegments() });
    await this.close(walk);
    return walk;
  }

  async close(walk) {
    const { walkId, routeId, metadata } = this.state;
    const segments = this.getSegments();
    const event = { walkId, walk, segments, points: segments.flat(), routeId, metadata };
    this.recording = null;
    await this.location.stopTracking().catch(this.onError);
    await this.endEmitter.emit(event);
    await this.journal.remove().catch(this.onError);
    this.publishState(IDLE_STATE);
  }

  async recordFixes(fixes) {
    if (!this.recording || fixes.length === 0) {
      return null;
    }
    const summitCount = this.state.summits.length;
    const isRecording = this.state.status === 'recording';
    const { problem, acceptedFixes } = isRecording
      ? await this.recordEntries(fixes.map(toFixEntry))
      : { problem: this.state.problem, acceptedFixes: [] };
    const position = isRecording ? findSourceFix(fixes, acceptedFixes.at(-1)) : fixes.at(-1);
    this.publishState({ problem, ...(position && { position, positionReceivedAt: Date.now() }) });
    const { state } = this;
    const newSummits = state.summits.slice(summitCount);
    return { fixes: acceptedFixes, position: state.position, newSummits, state };
  }

  /** The location task's handler. Listeners run outside the queue, so a slow one delays no fix. */
  handleFixes = async (fixes) => {
    const event = await this.enqueue(() => this.recordFixes(fixes.filter(isUsableFix)));
    if (event) {
      await this.fixEmitter.emit(event);
    }
  };
}

/** `saveRecording({ walkId, routeId, segments })` must be idempotent, and resolves to the walk. */
export const createRecorder = (options) => new Recorder(options);
