import { createSerialQueue } from '../../../common/async';
import { CloudError } from '../../../common/cloudError';
import { createEmitter } from '../../../common/emitter';
import { getPreference, unitsPreference } from '../../../common/storage/preferences';
import { getServerTime, hasUnsentChange, isWalking, liveShares } from './collections';
import { MAX_CLOCK_ERROR_MS, SEND_INTERVAL_MS } from './limits';
import { getClockCorrection, getConfirmation } from './replies';

const POSITION_TIMEOUT_MS = 25_000;
// Shorter than SEND_INTERVAL_MS, so that a stalled track does not delay the next position.
const LINES_TIMEOUT_MS = 12_000;

/** A fix's `t` may be satellite time, so it is comparable only with a clock that is correct. */
function toSentPosition({ lat, lon, eleM, accuracyM, t, receivedAt }, clockOffsetMs) {
  const isClockCorrect = Math.abs(clockOffsetMs) <= MAX_CLOCK_ERROR_MS;
  const fixedAt = isClockCorrect ? Math.min(t, receivedAt) : receivedAt;
  return { lat, lon, eleM, accuracyM, t, ageMs: Math.max(Date.now() - fixedAt, 0) };
}

/**
 * Sends each share's present state until the server has it. It does not use the outbox, where a
 * position or a finish would wait behind photos, back off for minutes and fail for good.
 */
export default class ShareSender {
  /** By share id, `{ lastSentAt, error, refusalCount }`. Replaced on each change. */
  deliveries = {};
  emitter = createEmitter();
  enqueue = createSerialQueue();
  pendingRun = null;
  isSending = false;
  timer = null;
  lastAttemptAt = 0;
  sequence = 0;
  sentLinesVersion = null;

  constructor({ battery, cloud, database, session, walkSource, onError }) {
    Object.assign(this, { battery, cloud, database, session, walkSource, onError });
  }

  /** Resolves after an attempt that started after this call. Never rejects. */
  sendNow = () => {
    this.pendingRun ??= this.enqueue(() => this.sendShares());
    return this.pendingRun;
  };

  /** For the location task, since Android stops timers in the background. */
  async sendIfDue() {
    if (!this.isSending && this.getDelayMs() === 0) {
      await this.sendNow();
    }
  }

  waitUntilIdle = () => this.enqueue(() => {});

  // The absolute value keeps a clock that is set back from postponing the next attempt.
  getDelayMs = () => Math.max(SEND_INTERVAL_MS - Math.abs(Date.now() - this.lastAttemptAt), 0);

  /** The current share comes first. Only the server's clock can stop a walk's updates. */
  listSendableShares() {
    const hasExpired = (share) => this.deliveries[share.id]?.lastSentAt >= share.expiresAt;
    return this.database
      .list(liveShares)
      .filter((share) => hasUnsentChange(share) || (isWalking(share) && !hasExpired(share)))
      .sort((first, second) => Number(first.status === 'off') - Number(second.status === 'off'));
  }

  updateDelivery(shareId, fields) {
    this.deliveries = { ...this.deliveries, [shareId]: { ...this.deliveries[shareId], ...fields } };
    this.emitter.emit();
  }

  recordFailure(shareId, error) {
    const { refusalCount = 0 } = this.deliveries[shareId] ?? {};
    const isRefusal = error.kind === 'refused';
    this.updateDelivery(shareId, { error, refusalCount: refusalCount + Number(isRefusal) });
  }

  async sendShares() {
    clearTimeout(this.timer);
    Object.assign(this, { pendingRun: null, isSending: true, lastAttemptAt: Date.now() });
    for (const { id } of this.listSendableShares()) {
      try {
        await this.sendPosition(id);
        await this.sendChangedLines(id);
      } catch (error) {
        this.recordFailure(id, error);
        this.onError(error);
      }
    }
    this.isSending = false;
    if (this.listSendableShares().length > 0) {
      this.timer = setTimeout(this.sendNow, this.getDelayMs());
    }
  }

  /** A rejected update corrects the clock offset and the sequence, so it is retried once. */
  async sendPosition(shareId) {
    const options = { lines: null, timeoutMs: POSITION_TIMEOUT_MS };
    const isAccepted =
      (await this.sendUpdate(shareId, options)) || (await this.sendUpdate(shareId, options));
    if (!isAccepted) {
      throw new CloudError('offline');
    }
  }

  async sendChangedLines(shareId) {
    const share = this.database.get(liveShares, shareId);
    if (!share || share.status === 'off') {
      return;
    }
    const version = this.walkSource.getLinesVersion(share);
    if (version !== this.sentLinesVersion) {
      const lines = this.walkSource.getLines(share);
      const isAccepted = await this.sendUpdate(shareId, { lines, timeoutMs: LINES_TIMEOUT_MS });
      this.sentLinesVersion = isAccepted ? version : null;
    }
  }

  buildUpdate(share) {
    const { position, ...totals } = this.walkSource.getProgress(share);
    return {
      ...totals,
      shareId: share.id,
      sequence: this.sequence,
      sentAt: getServerTime(share),
      status: this.walkSource.getStatus(share),
      walkId: share.walkId,
      expiresAt: share.expiresAt,
      dueBackAt: share.dueBackAt,
      endedAt: share.endedAt,
      displayName: this.session.getDisplayName(),
      units: getPreference(this.database, unitsPreference),
      position: position && toSentPosition(position, share.clockOffsetMs),
    };
  }

  /** Resolves to whether the server stored the update. */
  async sendUpdate(shareId, { lines, timeoutMs }) {
    const batteryPercent = await this.battery.getLevelPercent();
    const share = this.database.get(liveShares, shareId);
    if (!share) {
      return false;
    }
    this.sequence += 1;
    const requestedAt = Date.now();
    const update = { ...this.buildUpdate(share), batteryPercent, lines };
    const reply = await this.cloud.call('updateLiveShare', update, { timeoutMs });
    const repliedAt = Date.now();
    // A reply delayed by app suspension cannot be used to measure the clock offset.
    const isPrompt = Math.abs(repliedAt - requestedAt) <= timeoutMs;
    this.sequence = Math.max(this.sequence, reply.sequence);
    await this.storeReply(
      share,
      reply,
      isPrompt ? reply.serverTime - repliedAt : share.clockOffsetMs,
    );
    if (reply.isAccepted) {
      this.updateDelivery(shareId, { lastSentAt: reply.serverTime, error: null, refusalCount: 0 });
    }
    return reply.isAccepted;
  }

  storeReply({ id, revision }, reply, clockOffsetMs) {
    return this.database.transact((transaction) => {
      const share = transaction.get(liveShares, id);
      const fields = share && {
        ...getClockCorrection(share, clockOffsetMs),
        ...(reply.isAccepted && getConfirmation(share, revision, reply)),
      };
      if (fields && Object.keys(fields).length > 0) {
        transaction.update(liveShares, id, fields);
      }
    });
  }
}
