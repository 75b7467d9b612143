import { CloudError } from '../../common/cloudError';
import { MINUTE_MS } from '../../common/format/dates';
import { REFRESH_INTERVAL_MS } from './limits';

// The location task waits for these requests.
const REQUEST_OPTIONS = { timeoutMs: 15_000 };
// A refused join counts as a guess at a code, so retries must stay under the server's rate limit.
const REFUSED_JOIN_RETRY_MS = 5 * MINUTE_MS;

/** Carries reports through Firestore while the walker is signed in and has signal. */
export class CloudLink {
  connection = null;
  failure = null;
  retryAtMs = 0;
  isSyncing = false;
  isClosed = false;

  constructor({ cloud, network, session, membership, relay, onChange }) {
    Object.assign(this, { cloud, network, session, membership, relay, onChange });
    this.positionsPath = `parties/${membership.code}/partyPositions`;
  }

  getUid() {
    return (this.cloud && this.session.getUser()?.uid) ?? null;
  }

  /** @returns {'signedOut'|'offline'|'refused'|'connecting'|'connected'} */
  getStatus() {
    if (!this.getUid()) {
      return 'signedOut';
    }
    if (!this.network.isOnline() || this.failure) {
      return this.failure?.kind === 'refused' ? 'refused' : 'offline';
    }
    return this.connection ? 'connected' : 'connecting';
  }

  getRefusalMessage() {
    return this.getStatus() === 'refused' ? this.failure.message : null;
  }

  receiveDocuments(connection, documents) {
    const { relay } = this;
    // This phone's own write measures the offset again, in case its clock has been changed.
    const ownData = documents.find(({ data }) => data.memberId === relay.memberId)?.data;
    if (ownData && ownData.version === connection.lastSent?.version) {
      connection.serverOffsetMs = ownData.sentAt.getTime() - connection.lastSent.timeMs;
    }
    const serverTime = relay.clock.getTimeMs() + connection.serverOffsetMs;
    for (const { data } of documents) {
      const { memberId, version, name, position, hasLeft } = data;
      const ageMs = data.ageMs + Math.max(serverTime - data.sentAt.getTime(), 0);
      relay.mergeReport({ memberId, version, name, position, hasLeft, ageMs, hopCount: 0 });
    }
    this.onChange();
  }

  async connect(uid) {
    const { cloud, relay } = this;
    const { code, isCreator } = this.membership;
    const { serverTime, expiresAt, hasCreator } = await cloud.call(
      'joinParty',
      { code, isCreator, remainingMs: relay.getRemainingMs() },
      REQUEST_OPTIONS,
    );
    if (this.isClosed) {
      return;
    }
    if (hasCreator) {
      relay.adoptExpiry(expiresAt - serverTime);
    }
    const connection = { uid, expiresAt, serverOffsetMs: serverTime - relay.clock.getTimeMs() };
    connection.unsubscribe = cloud.watchQuery(
      { path: this.positionsPath },
      (documents) => this.receiveDocuments(connection, documents),
      (error) => {
        this.recordFailure(error);
        this.disconnect();
      },
    );
    this.connection = connection;
  }

  disconnect() {
    this.connection?.unsubscribe();
    this.connection = null;
  }

  async sendOwnReport() {
    const { cloud, relay, connection } = this;
    const { memberId, version, name, position, hasLeft, ageMs } = relay.getOwnReport();
    if (!connection || version === connection.lastSent?.version) {
      return;
    }
    const timeMs = relay.clock.getTimeMs();
    const data = {
      userId: connection.uid,
      memberId,
      version,
      name,
      position,
      hasLeft,
      ageMs,
      sentAt: cloud.SERVER_TIME,
      expiresAt: new Date(connection.expiresAt),
    };
    await cloud.commit(
      [{ path: `${this.positionsPath}/${connection.uid}`, data }],
      REQUEST_OPTIONS,
    );
    connection.lastSent = { version, timeMs };
  }

  recordFailure(error) {
    const isRefused = error.kind === 'refused';
    const delayMs = isRefused && !this.connection ? REFUSED_JOIN_RETRY_MS : REFRESH_INTERVAL_MS;
    this.failure = error;
    this.retryAtMs = this.relay.clock.getTimeMs() + delayMs;
    if (isRefused) {
      this.disconnect();
    }
  }

  isSyncDue() {
    return (
      !this.isClosed &&
      !this.isSyncing &&
      this.network.isOnline() &&
      this.relay.clock.getTimeMs() >= this.retryAtMs
    );
  }

  /** Joins the party on the server if necessary, and sends this phone's report if it is new. */
  async syncReports() {
    const uid = this.getUid();
    if (this.connection?.uid !== uid) {
      this.disconnect();
    }
    if (!uid || !this.isSyncDue()) {
      return;
    }
    this.isSyncing = true;
    try {
      if (!this.connection) {
        await this.connect(uid);
      }
      await this.sendOwnReport();
      this.failure = null;
    } catch (error) {
      if (!(error instanceof CloudError)) {
        throw error;
      }
      this.recordFailure(error);
    } finally {
      this.isSyncing = false;
    }
    this.onChange();
  }

  close() {
    this.isClosed = true;
    this.disconnect();
  }
}
