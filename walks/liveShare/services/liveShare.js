import { UserFacingError } from '../../../common/errors';
import { isLive } from '../../../common/storage/transaction';
import { createBackgroundSending } from './backgroundSending';
import {
  findCurrentShare,
  getServerTime,
  isObsolete,
  isShownAsOut,
  liveShares,
} from './collections';
import { getDueBackProblem, shiftDueBackAt } from './dueBack';
import { createKeepAlive } from './keepAlive';
import { SHARE_DURATION_MS } from './limits';
import { createReminders } from './reminders';
import ShareSender from './ShareSender';
import { createShareId, deriveToken } from './token';
import { createWalkSource } from './walkSource';

function createDueBackChange({ expiresAt }, dueBackAt, now) {
  const problem = dueBackAt !== null && getDueBackProblem({ dueBackAt, expiresAt, now });
  if (problem) {
    throw new UserFacingError(problem);
  }
  return { dueBackAt };
}

/** Commands resolve once they are on disk, and need no signal. See docs/live-share.md. */
class LiveShareService {
  constructor(dependencies) {
    const { database, network, notifications, random, recorder, session, onError } = dependencies;
    Object.assign(this, { database, network, notifications, random, recorder, session, onError });
    this.walkSource = createWalkSource(dependencies);
    this.reminders = createReminders(dependencies);
    this.sender = new ShareSender({ ...dependencies, walkSource: this.walkSource });
    this.backgroundSending = createBackgroundSending({ ...dependencies, sender: this.sender });
    this.keepAlive = createKeepAlive({ ...dependencies, sender: this.sender });

    // The recorder can end a restored walk before `start` runs.
    recorder.subscribeToEnd((event) => this.handleWalkEnd(event));
    database.subscribe((event) => event.type === 'commit' && this.handleCommit(event.changes));
  }

  getDeliveries = () => this.sender.deliveries;
  subscribeToDeliveries = (listener) => this.sender.emitter.subscribe(listener);
  sendNow = () => this.sender.sendNow();
  runBackgroundTask = () => this.backgroundSending.runTask();
  getCurrentShare = () => findCurrentShare(this.database.list(liveShares));

  /** Call once the recorder has restored its walk. */
  async start() {
    let previousState = this.recorder.getState();
    this.recorder.subscribe((state) => {
      this.handleRecorderChange(previousState, state).catch(this.onError);
      previousState = state;
    });
    this.recorder.subscribeToFixes(() =>
      Promise.all([this.sender.sendIfDue(), this.reminders.refreshIfDue()]),
    );
    this.network.subscribe(this.sendNow);
    this.startKeepAlive();
    this.session.subscribe((user) => user && this.attachToRecording().catch(this.onError));
    await this.database.transact((transaction) => this.removeObsoleteShares(transaction));
    await this.attachToRecording();
    this.backgroundSending.updateRegistration();
  }

  /** The budget is checked after each attempt to send. */
  startKeepAlive() {
    const { updateRequest } = this.keepAlive;
    this.sender.emitter.subscribe(updateRequest);
    this.session.subscribe(updateRequest);
    this.database.subscribe(({ type, changes = [] }) => {
      if (type === 'load' || changes.some(({ collection }) => collection === liveShares)) {
        updateRequest();
      }
    });
    updateRequest();
  }

  /** In the background, Android runs timers, and so request timeouts, only until this resolves. */
  handleKeepAliveUpdate = async () => {
    await this.sender.sendIfDue();
    await this.sender.waitUntilIdle();
    await this.keepAlive.updateRequest();
  };

  startSharing = async () => {
    const user = this.session.getUser();
    if (!user) {
      throw new UserFacingError('Sign in to share a walk live.');
    }
    await this.database.transact((transaction) => {
      this.removeObsoleteShares(transaction);
      if (!this.getCurrentShare()) {
        const id = createShareId(this.random);
        const { walkId, routeId } = this.recorder.getState();
        transaction.put(liveShares, {
          id,
          token: deriveToken(user.uid, id),
          status: 'on',
          walkId,
          routeId,
          expiresAt: Date.now() + SHARE_DURATION_MS,
        });
      }
    });
    this.sendNow();
  };

  stopSharing = () =>
    this.changeShare((share, now) => ({ status: 'off', endedAt: now, finalSnapshot: null }));

  renewShare = () =>
    this.changeShare(({ expiresAt }, now) => ({
      expiresAt: Math.max(expiresAt, now + SHARE_DURATION_MS),
    }));

  /** `dueBackAt` is on the server's clock, or null for none. */
  setDueBackAt = (dueBackAt) =>
    this.changeShare((share, now) => createDueBackChange(share, dueBackAt, now));

  shiftDueBack = (shiftMs) =>
    this.changeShare((share, now) =>
      createDueBackChange(share, shiftDueBackAt({ dueBackAt: share.dueBackAt, shiftMs, now }), now),
    );

  /** A signed-out phone could never tell the watcher that the walk is over. */
  assertNotSharing = () => {
    if (this.database.list(liveShares).some((share) => !isObsolete(share) && isShownAsOut(share))) {
      throw new UserFacingError('Switch off live share first, somewhere with signal.');
    }
  };

  /** `getFields(share, now)` returns the current share's new fields, or null to leave it as it is. */
  async changeShare(getFields) {
    await this.database.transact((transaction) => {
      const share = this.getCurrentShare();
      const fields = share && getFields(share, getServerTime(share));
      if (fields) {
        transaction.update(liveShares, share.id, { ...fields, revision: share.revision + 1 });
      }
    });
    this.sendNow();
  }

  removeObsoleteShares(transaction) {
    const obsoleteShares = this.database.list(liveShares).filter((share) => isObsolete(share));
    obsoleteShares.forEach(({ id }) => transaction.remove(liveShares, id));
  }

  /** A new walk reopens a finished share, which would otherwise show a walker who is out as done. */
  attachToRecording() {
    return this.changeShare((share, now) => {
      const { walkId } = this.recorder.getState();
      if (walkId === share.walkId) {
        return null;
      }
      if (share.status === 'on') {
        return { walkId };
      }
      const dueBackAt = share.dueBackAt > now ? share.dueBackAt : null;
      return walkId && { walkId, dueBackAt, status: 'on', endedAt: null, finalSnapshot: null };
    });
  }

  async handleRecorderChange(previousState, { status, routeId }) {
    if (status !== previousState.status) {
      this.keepAlive.updateRequest();
      await this.attachToRecording();
    }
    if (routeId !== previousState.routeId) {
      await this.changeShare((share) => (share.status === 'on' ? { routeId } : null));
    }
  }

  /** A discarded walk is not a finish: the walker may still be out, so the share stays on. */
  handleWalkEnd({ walkId, walk, segments }) {
    return this.changeShare((share, now) =>
      walk && share.walkId === walkId && share.status === 'on'
        ? {
            status: 'finished',
            endedAt: now,
            finalSnapshot: this.walkSource.createSnapshot(segments),
          }
        : null,
    );
  }

  handleCommit(changes) {
    const shareChanges = changes.filter(({ collection }) => collection === liveShares);
    shareChanges
      .filter(({ next }) => isLive(next))
      .forEach(({ next }) => this.reminders.replaceReminders(next));
    if (shareChanges.length > 0) {
      this.backgroundSending.updateRegistration();
    }
  }
}

export const createLiveShare = (dependencies) => new LiveShareService(dependencies);
