const MAX_DELAY_MS = 30_000;

/**
 * Refuses repeated packets, and packets recorded out of range and played later. Clocks are not
 * synchronised, so a delay is measured against the smallest clock offset seen from that sender.
 */
export function createReplayGuard({ snapshot = [], maxSenderCount }) {
  const senders = new Map(snapshot.map((sender) => [sender.senderId, sender]));

  /**
   * `isProvenRecent` means that the packet quotes a recent report of this phone. An apparent delay
   * is then a change to one of the two clocks, and the offset is measured again.
   */
  function acceptPacket({ senderId, timestampMs, receivedAtMs, isProvenRecent }) {
    const offsetMs = receivedAtMs - timestampMs;
    if (!senders.has(senderId) && senders.size >= maxSenderCount) {
      return false;
    }
    const previous = senders.get(senderId) ?? { timestampMs: -1, offsetMs };
    const isDelayed = offsetMs - previous.offsetMs > MAX_DELAY_MS;
    if (timestampMs <= previous.timestampMs || (isDelayed && !isProvenRecent)) {
      return false;
    }
    senders.set(senderId, {
      senderId,
      timestampMs,
      offsetMs: isDelayed ? offsetMs : Math.min(offsetMs, previous.offsetMs),
    });
    return true;
  }

  return { acceptPacket, getSnapshot: () => [...senders.values()] };
}
