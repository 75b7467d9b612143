import { createEmitter } from '../../../common/emitter';
import { encodeTrack } from '../../services/trackCodec';
import { createPayloadAssembler, splitPayload } from './chunks';
import { pendingWalks, phoneProgress, PHONE_PROGRESS_ID } from './collections';
import { createLinkClient } from './linkClient';
import { WatchLinkError } from './protocol';
import { saveSettings } from './watchSettings';

// Bounds one attempt when the phone keeps losing the chunks that it has acknowledged.
const MAX_REQUESTS_PER_CHUNK = 3;

/** Stores a finished walk on the watch. Resolves to null if its track has no line. */
export async function savePendingWalk(database, { id, segments, hillIds }) {
  if (!segments.some((points) => points.length > 1)) {
    return null;
  }
  await database.blobs.write(id, encodeTrack(segments));
  return database.put(pendingWalks, { id, hillIds });
}

/** Queues any track whose record was lost, for example to a damaged database file. */
export async function restoreOrphanedWalks(database) {
  const blobIds = await database.blobs.listIds();
  await database.transact((transaction) =>
    blobIds
      .filter((id) => !transaction.get(pendingWalks, id))
      .forEach((id) => transaction.put(pendingWalks, { id, hillIds: [] })),
  );
}

/** The watch's end of the link: sends pending walks and fetches the phone's settings. */
class PhoneSync {
  state = {
    isSyncing: false,
    /** From 0 to 1 while a walk is being sent, otherwise null. */
    sentFraction: null,
    /** The last attempt's outcome: 'synced' or a WatchLinkError code. Null before the first. */
    result: null,
  };
  emitter = createEmitter();
  activeSync = null;
  isSyncRequested = false;

  constructor({ database, link, createId, isRecording, onError }) {
    Object.assign(this, { database, isRecording, onError });
    this.sendRequest = createLinkClient({ link, createId });
  }

  getState = () => this.state;
  subscribe = this.emitter.subscribe;

  /** Never rejects. Calls made during an attempt share one further attempt. */
  requestSync = () => {
    this.isSyncRequested = true;
    this.activeSync ??= this.runRequestedSyncs();
    return this.activeSync;
  };

  publishState(fields) {
    this.state = { ...this.state, ...fields };
    this.emitter.emit(this.state);
  }

  async runRequestedSyncs() {
    this.publishState({ isSyncing: true });
    while (this.isSyncRequested) {
      this.isSyncRequested = false;
      const result = await this.attemptSync();
      this.publishState({ result, sentFraction: null });
    }
    this.activeSync = null;
    this.publishState({ isSyncing: false });
  }

  async attemptSync() {
    try {
      await this.exchangeStatus();
      const walks = this.database.list(pendingWalks);
      const result = await this.sendWalks(walks);
      if (walks.length > 0) {
        await this.exchangeStatus();
      }
      return result;
    } catch (error) {
      if (error instanceof WatchLinkError) {
        return error.code;
      }
      this.onError(error);
      return 'invalid';
    }
  }

  async exchangeStatus() {
    const { checksum, chunkCount } = await this.sendRequest('putStatus', {
      pendingWalkCount: this.database.list(pendingWalks).length,
      isRecording: this.isRecording(),
    });
    if (checksum !== this.database.get(phoneProgress, PHONE_PROGRESS_ID)?.checksum) {
      await this.fetchSettings({ checksum, chunkCount });
    }
  }

  async fetchSettings({ checksum, chunkCount }) {
    const assembler = createPayloadAssembler({ checksum, chunkCount });
    for (let index = 0; index < chunkCount; index += 1) {
      assembler.addChunk(await this.sendRequest('getSettingsChunk', { index }));
    }
    // Null means that the settings changed during the transfer. The next attempt fetches them.
    const bytes = assembler.getBytes();
    if (bytes) {
      // A watch with full storage must still send its walks, which frees space.
      await saveSettings(this.database, { bytes, checksum }).catch(this.onError);
    }
  }

  /** An unreadable walk stays on the watch and does not block the others. */
  async sendWalks(walks) {
    let result = 'synced';
    for (const { id } of walks) {
      try {
        await this.sendWalk(id);
        await this.database.remove(pendingWalks, id).catch(this.onError);
      } catch (error) {
        if (error.code !== 'invalid') {
          throw error;
        }
        result = error.code;
      }
    }
    return result;
  }

  /** Resolves once the phone has stored the walk. The phone's reply selects each next chunk. */
  async sendWalk(walkId) {
    const chunks = splitPayload((await this.database.blobs.read(walkId)) ?? new Uint8Array());
    let nextIndex = 0;
    for (let count = 0; count <= MAX_REQUESTS_PER_CHUNK * chunks.length; count += 1) {
      const chunk = chunks[nextIndex];
      if (!chunk) {
        throw new WatchLinkError('invalid');
      }
      this.publishState({ sentFraction: chunk.index / chunk.chunkCount });
      const reply = await this.sendRequest('putWalkChunk', { walkId, chunk });
      if (reply.isStored) {
        return;
      }
      nextIndex = reply.nextIndex;
    }
    throw new WatchLinkError('unreachable');
  }
}

export const createPhoneSync = (options) => new PhoneSync(options);
