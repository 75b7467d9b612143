import { createEmitter } from '../../common/emitter';

/**
 * The watch link driver's stand-in. It joins the windows of one browser profile, so parallel
 * browser tests do not receive each other's messages.
 */
export function createSimulatedWatchLink({
  isInRange = () => true,
  channel = new BroadcastChannel('fellmark.watchLink'),
} = {}) {
  const emitter = createEmitter();
  channel.onmessage = ({ data }) => isInRange() && emitter.emit(data);
  return {
    subscribe: emitter.subscribe,
    async send(text) {
      if (!isInRange()) {
        throw new Error('Cannot send a watch link message while isInRange() is false.');
      }
      channel.postMessage(text);
    },
  };
}
