import { CloudLink } from './cloudLink';
import { BROADCAST_INTERVAL_MS, REFRESH_INTERVAL_MS } from './limits';
import { Relay } from './relay';

const TIMER_INTERVAL_MS = 1000;
const DEPARTURE_DURATION_MS = 3 * BROADCAST_INTERVAL_MS;

/** Runs one membership: connects its relay to the GPS, the radio and the cloud. */
export class ActiveParty {
  radioStatus = 'starting';
  locationPermission = null;
  unsubscribeFromPosition = null;
  nextRoundAtMs = 0;
  nextSaveAtMs = 0;
  departureEndsAtMs = null;
  isStopped = false;

  constructor({ membership, snapshot, drivers, session, listeners }) {
    Object.assign(this, { membership, drivers, session, listeners });
    const { cloud, network, random } = drivers;
    this.relay = new Relay({ membership, snapshot, getRandomBytes: random.getRandomBytes });
    this.cloudLink = new CloudLink({
      cloud,
      network,
      session,
      membership,
      relay: this.relay,
      onChange: listeners.onChange,
    });
  }

  start() {
    this.channel = this.drivers.radio.openChannel({
      serviceUuid: this.membership.serviceUuid,
      onPacket: (packet) => this.receivePacket(packet),
    });
    this.timer = setInterval(() => this.runRoundIfDue(), TIMER_INTERVAL_MS);
    this.runRoundIfDue();
  }

  isSharing() {
    return !this.isStopped && this.departureEndsAtMs === null;
  }

  getState() {
    const { relay, cloudLink } = this;
    return {
      code: this.membership.code,
      isCreator: this.membership.isCreator,
      expiresAt: Date.now() + relay.getRemainingMs(),
      members: relay.listMembers(),
      ownPosition: relay.lastFix?.position ?? null,
      ownFixAgeMs: relay.lastFix && relay.clock.getTimeMs() - relay.lastFix.seenAtMs,
      locationPermission: this.locationPermission,
      radioStatus: this.radioStatus,
      cloudStatus: cloudLink.getStatus(),
      cloudRefusal: cloudLink.getRefusalMessage(),
    };
  }

  receivePacket(packet) {
    if (this.isSharing() && this.relay.receivePacket(packet)) {
      this.listeners.onChange();
    }
    // A packet wakes an app whose timers have stopped in the background.
    this.runRoundIfDue();
  }

  recordFix(fix, ageMs) {
    if (this.isSharing()) {
      this.relay.recordFix(fix, ageMs);
    }
  }

  async maintainPositionWatch() {
    const { location } = this.drivers;
    this.locationPermission = await location.getPermission();
    const isAvailable = this.locationPermission === 'granted' && this.radioStatus !== 'locationOff';
    if (isAvailable && this.isSharing()) {
      this.unsubscribeFromPosition ??= location.watchPosition((fix) => this.recordFix(fix));
    } else {
      // A watch that failed while location was unavailable does not recover, so it is replaced.
      this.stopWatchingPosition();
    }
  }

  stopWatchingPosition() {
    this.unsubscribeFromPosition?.();
    this.unsubscribeFromPosition = null;
  }

  async broadcastReports() {
    this.radioStatus = await this.channel.maintainLinks();
    this.listeners.onChange();
    await this.channel.broadcast(this.relay.buildPackets());
  }

  async saveIfDue() {
    const timeMs = this.relay.clock.getTimeMs();
    if (timeMs >= this.nextSaveAtMs) {
      this.nextSaveAtMs = timeMs + REFRESH_INTERVAL_MS;
      await this.listeners.onSaveDue();
    }
  }

  async runRound() {
    if (this.departureEndsAtMs !== null) {
      const isDepartureOver = this.relay.clock.getTimeMs() >= this.departureEndsAtMs;
      await (isDepartureOver ? this.stop() : this.broadcastReports());
    } else if (this.relay.getRemainingMs() <= 0) {
      this.stop();
      await this.listeners.onExpired();
    } else {
      this.relay.refreshOwnReport(this.session.getDisplayName());
      await Promise.all([
        this.maintainPositionWatch(),
        this.broadcastReports(),
        this.cloudLink.syncReports(),
        this.saveIfDue(),
      ]);
    }
  }

  /** Called by the timer, the location task and each packet. It never rejects. */
  async runRoundIfDue() {
    const timeMs = this.relay.clock.getTimeMs();
    if (!this.isStopped && timeMs >= this.nextRoundAtMs) {
      // Rounds keep to a fixed grid, so that a late call does not delay every later one.
      this.nextRoundAtMs = timeMs - (timeMs % BROADCAST_INTERVAL_MS) + BROADCAST_INTERVAL_MS;
      await this.runRound().catch(this.listeners.onError);
    }
  }

  stopSharing() {
    this.stopWatchingPosition();
    this.cloudLink.close();
  }

  /** Stops sharing at once. The radio stays on for a few rounds to announce the departure. */
  leave() {
    this.stopSharing();
    this.relay.reportDeparture();
    this.departureEndsAtMs = this.relay.clock.getTimeMs() + DEPARTURE_DURATION_MS;
    this.nextRoundAtMs = 0;
    this.runRoundIfDue();
  }

  stop() {
    if (!this.isStopped) {
      this.isStopped = true;
      clearInterval(this.timer);
      this.stopSharing();
      this.channel.close();
    }
  }
}
