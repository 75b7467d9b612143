import { MINUTE_MS } from '../../common/format/dates';
import { getDistanceM } from '../../common/geo/distance';
import { decryptPacket, encryptPacket } from './encryption';
import { MAX_HOP_COUNT, MAX_MEMBER_COUNT, PARTY_DURATION_MS, REFRESH_INTERVAL_MS } from './limits';
import { decodeMessage, encodeMessage, splitReports } from './packetCodec';
import { createPartyClock } from './partyClock';
import { createReplayGuard } from './replayGuard';

// A member who has left keeps an entry, so that an older report cannot bring them back.
const MAX_ENTRY_COUNT = 2 * MAX_MEMBER_COUNT;
const EARLY_REFRESH_DISTANCE_M = 100;
const MAX_ECHO_AGE_MS = 2 * REFRESH_INTERVAL_MS;

const isBetterReport = (report, stored) =>
  report.version > stored.version ||
  (report.version === stored.version && report.hopCount < stored.hopCount);

/**
 * One phone's table of the newest report from each member. It does no I/O. Reports travel with an
 * age, and are stored as entries with `seenAtMs` on this phone's party clock.
 */
export class Relay {
  ownEntry = null;

  constructor({ membership, snapshot = {}, getRandomBytes, getWallClockMs = () => Date.now() }) {
    this.memberId = membership.memberId;
    this.encryption = { keyHex: membership.keyHex, getRandomBytes };
    this.clock = createPartyClock({ snapshot: snapshot.clock, getWallClockMs });
    this.replayGuard = createReplayGuard({
      snapshot: snapshot.senders,
      maxSenderCount: MAX_ENTRY_COUNT,
    });
    this.entries = new Map(snapshot.entries?.map((entry) => [entry.memberId, entry]));
    this.lastFix = snapshot.lastFix ?? null;
    // Null until a member who knows the expiry has been heard.
    this.expiresAtMs = snapshot.expiresAtMs ?? (membership.isCreator ? PARTY_DURATION_MS : null);
  }

  getSnapshot() {
    return {
      clock: this.clock.getSnapshot(),
      senders: this.replayGuard.getSnapshot(),
      entries: [...this.entries.values()],
      lastFix: this.lastFix,
      expiresAtMs: this.expiresAtMs,
    };
  }

  getRemainingMs() {
    return (this.expiresAtMs ?? PARTY_DURATION_MS) - this.clock.getTimeMs();
  }

  /** Only the first value counts, so a later change to one phone's clock cannot end the party. */
  adoptExpiry(remainingMs) {
    this.expiresAtMs ??= Math.min(this.clock.getTimeMs() + remainingMs, PARTY_DURATION_MS);
  }

  /** The fix's own `t` is not used, because GPS time can differ from the phone's clock. */
  recordFix({ lat, lon }, ageMs = 0) {
    const seenAtMs = this.clock.getTimeMs() - ageMs;
    if (!this.lastFix || seenAtMs >= this.lastFix.seenAtMs) {
      this.lastFix = { position: { lat, lon }, seenAtMs };
    }
  }

  hasMovedSinceOwnReport() {
    const { position } = this.ownEntry;
    return (
      this.lastFix !== null &&
      (!position || getDistanceM(position, this.lastFix.position) > EARLY_REFRESH_DISTANCE_M)
    );
  }

  replaceOwnEntry(fields) {
    this.ownEntry = {
      memberId: this.memberId,
      version: this.clock.createTimestamp(),
      position: null,
      seenAtMs: this.clock.getTimeMs(),
      hopCount: 0,
      hasLeft: false,
      ...fields,
    };
    this.nextRefreshAtMs = this.clock.getTimeMs() + REFRESH_INTERVAL_MS;
  }

  /** Issues a new report when one is due, or early after a first fix, a jump or a new name. */
  refreshOwnReport(name) {
    if (
      this.ownEntry?.name !== name ||
      this.clock.getTimeMs() >= this.nextRefreshAtMs ||
      this.hasMovedSinceOwnReport()
    ) {
      this.replaceOwnEntry({ name, ...this.lastFix });
    }
  }

  /** Replaces this phone's report with a departure, and forgets every position. */
  reportDeparture() {
    this.replaceOwnEntry({ name: '', hasLeft: true });
    this.entries.clear();
    this.lastFix = null;
  }

  toReport({ seenAtMs, ...fields }) {
    return { ...fields, ageMs: this.clock.getTimeMs() - seenAtMs };
  }

  getOwnReport() {
    return this.toReport(this.ownEntry);
  }

  /** @returns {import('./packetCodec').Report[]} the other members */
  listMembers() {
    return [...this.entries.values()]
      .filter((entry) => !entry.hasLeft)
      .map((entry) => this.toReport(entry));
  }

  /** Stores a report that has just crossed one link. Returns whether the table changed. */
  mergeReport({ ageMs, ...fields }) {
    const entry = {
      ...fields,
      hopCount: fields.hopCount + 1,
      seenAtMs: this.clock.getTimeMs() - ageMs,
    };
    const stored = this.entries.get(entry.memberId);
    const isAccepted =
      entry.memberId !== this.memberId &&
      entry.hopCount <= MAX_HOP_COUNT &&
      (stored ? isBetterReport(entry, stored) : this.entries.size < MAX_ENTRY_COUNT);
    if (isAccepted) {
      this.entries.set(entry.memberId, entry);
    }
    return isAccepted;
  }

  /** This phone's report and all that may cross another link. Each packet is complete in itself. */
  buildPackets() {
    const relayed = [...this.entries.values()].filter((entry) => entry.hopCount < MAX_HOP_COUNT);
    const allReports = [this.ownEntry, ...relayed].map((entry) => this.toReport(entry));
    const remainingMs = this.expiresAtMs === null ? 0 : Math.max(this.getRemainingMs(), 0);
    return splitReports(allReports).map((reports) => {
      const plaintext = encodeMessage({
        senderId: this.memberId,
        timestampMs: this.clock.createTimestamp(),
        remainingMinutes: Math.ceil(remainingMs / MINUTE_MS),
        reports,
      });
      return encryptPacket(plaintext, this.encryption);
    });
  }

  acceptMessage({ senderId, timestampMs, reports }) {
    const receivedAtMs = this.clock.getTimeMs();
    const isProvenRecent = reports.some(
      ({ memberId, version }) =>
        memberId === this.memberId && receivedAtMs - version <= MAX_ECHO_AGE_MS,
    );
    return (
      senderId !== this.memberId &&
      this.replayGuard.acceptPacket({ senderId, timestampMs, receivedAtMs, isProvenRecent })
    );
  }

  /** Drops a foreign, broken or replayed packet. Returns whether the table changed. */
  receivePacket(packet) {
    const plaintext = decryptPacket(packet, this.encryption);
    const message = plaintext && decodeMessage(plaintext);
    if (!message || !this.acceptMessage(message)) {
      return false;
    }
    if (message.remainingMinutes > 0) {
      this.adoptExpiry(message.remainingMinutes * MINUTE_MS);
    }
    return message.reports.map((report) => this.mergeReport(report)).includes(true);
  }
}
