import isEqual from 'fast-deep-equal';
import { createSerialQueue } from '../../../common/async';
import { createEmitter } from '../../../common/emitter';
import { isStorageError } from '../../../common/errors';
import { MINUTE_MS } from '../../../common/format/dates';
import { getPreference, setPreference } from '../../../common/storage/preferences';
import { matchNewTrack } from '../../ghosts/services/matchedEfforts';
import { decodeTrack } from '../../services/trackCodec';
import { saveTrack } from '../../services/trackedWalks';
import { createPayloadAssembler, splitPayload } from './chunks';
import { watchReceipts, watchStatusPreference } from './collections';
import { decodeMessage, encodeMessage, parseBody, WatchLinkError } from './protocol';
import { encodeSettings } from './watchSettings';

/** An unchanged status is written to disk no more often than this. */
export const STATUS_SAVE_INTERVAL_MS = MINUTE_MS;

/** The phone's end of the link. It only ever replies: see drivers/watchLink.js. */
class WatchServer {
  state = {
    /** `{ fraction, updatedAt }` while part of a walk has arrived, otherwise null. */
    transfer: null,
    /** The WatchLinkError code of the last refusal, until a walk is stored or none is pending. */
    problem: null,
  };
  emitter = createEmitter();
  enqueue = createSerialQueue();
  upload = null;
  settingsChunks = null;
  handlers = {
    putStatus: (status) => this.putStatus(status),
    getSettingsChunk: ({ index }) => this.getSettingsChunk(index),
    putWalkChunk: (request) => this.putWalkChunk(request),
  };

  constructor({ database, progress, link, onError }) {
    Object.assign(this, { database, progress, link, onError });
    database.subscribe(({ changes }) => {
      if (changes?.[0].collection.scope !== 'device') {
        this.settingsChunks = null;
      }
    });
  }

  getState = () => this.state;
  subscribe = this.emitter.subscribe;

  /** The database must be open. Never rejects. */
  handleMessage = async (text) => {
    const message = decodeMessage(text);
    if (message) {
      const reply = await this.enqueue(() => this.handleRequest(message));
      // The watch repeats a request whose reply was not delivered.
      this.link.send(encodeMessage({ requestId: message.requestId, ...reply })).catch(console.warn);
    }
  };

  publishState(fields) {
    this.state = { ...this.state, ...fields };
    this.emitter.emit(this.state);
  }

  async handleRequest(message) {
    try {
      const body = parseBody(message, { type: message.type, direction: 'request' });
      return { body: await this.handlers[message.type](body) };
    } catch (error) {
      const errorCode = this.classifyError(error);
      this.publishState({ transfer: null, problem: errorCode });
      return { errorCode };
    }
  }

  classifyError(error) {
    if (error instanceof WatchLinkError) {
      return error.code;
    }
    this.onError(error);
    return isStorageError(error) ? 'storage' : 'invalid';
  }

  async putStatus({ pendingWalkCount, isRecording }) {
    const status = { pendingWalkCount, isRecording };
    const { seenAt, ...savedStatus } = getPreference(this.database, watchStatusPreference) ?? {};
    if (!isEqual(status, savedStatus) || Math.abs(Date.now() - seenAt) > STATUS_SAVE_INTERVAL_MS) {
      const value = { ...status, seenAt: Date.now() };
      await setPreference(this.database, watchStatusPreference, value).catch(this.onError);
    }
    if (pendingWalkCount === 0) {
      this.publishState({ transfer: null, problem: null });
    }
    const { checksum, chunkCount } = this.getSettingsChunk(0);
    return { checksum, chunkCount };
  }

  /** If the settings shrank during a transfer, the last chunk fails the watch's checksum. */
  getSettingsChunk(index) {
    const { database, progress } = this;
    this.settingsChunks ??= splitPayload(encodeSettings({ database, progress }));
    return this.settingsChunks[index] ?? this.settingsChunks.at(-1);
  }

  async putWalkChunk({ walkId, chunk }) {
    if (!this.database.get(watchReceipts, walkId)) {
      const assembler = this.getAssembler(walkId, chunk);
      assembler.addChunk(chunk);
      if (!assembler.isComplete()) {
        const nextIndex = assembler.getNextIndex();
        const transfer = { fraction: nextIndex / chunk.chunkCount, updatedAt: Date.now() };
        this.publishState({ transfer });
        return { nextIndex, isStored: false };
      }
      await this.storeWalk(walkId, assembler.getBytes());
    }
    return { nextIndex: chunk.chunkCount, isStored: true };
  }

  /** One upload is held, in memory. After a restart the watch is asked for its first chunk again. */
  getAssembler(walkId, { checksum, chunkCount }) {
    const key = [walkId, checksum, chunkCount].join('/');
    if (this.upload?.key !== key) {
      this.upload = { key, assembler: createPayloadAssembler({ checksum, chunkCount }) };
    }
    return this.upload.assembler;
  }

  async storeWalk(id, bytes) {
    const { database, progress } = this;
    this.upload = null;
    if (!bytes) {
      throw new WatchLinkError('invalid');
    }
    const segments = await decodeTrack(bytes);
    const walk = await saveTrack({ database, progress, id, source: 'watch', segments });
    if (walk) {
      await matchNewTrack({ database, walk, loadSegments: () => segments }).catch(this.onError);
    }
    await database.put(watchReceipts, { id });
    this.publishState({ transfer: null, problem: null });
  }
}

export const createWatchServer = (options) => new WatchServer(options);
