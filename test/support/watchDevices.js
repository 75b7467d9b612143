import { randomUUID } from 'node:crypto';
import { createEmitter } from '../../common/emitter';
import { createWatchServer } from '../../walks/watchLink/services/watchServer';
import { createWatchRuntime } from '../../watch/services/watchRuntime';
import { openHillLog } from './hillLog';
import { createMemoryFiles } from './memoryFiles';

const ignoreCall = () => {};

/** A watch runtime on memory drivers. `vibrations` lists the haptic signals that it has given. */
export async function openWatch({ files = createMemoryFiles(), ...otherDrivers } = {}) {
  const vibrations = [];
  const runtime = createWatchRuntime({
    drivers: {
      files,
      random: { createUuid: randomUUID },
      haptics: {
        signalSelection: ignoreCall,
        signalSuccess: () => vibrations.push('success'),
        signalWarning: () => vibrations.push('warning'),
      },
      location: {
        getPermission: async () => 'granted',
        requestPermission: async () => 'granted',
        watchPosition: () => ignoreCall,
        setTrackingHandler: ignoreCall,
        startTracking: async () => {},
        stopTracking: async () => {},
      },
      ...otherDrivers,
    },
  });
  await runtime.ready;
  const { recorder } = runtime.services;

  async function recordWalk(fixes) {
    await recorder.start();
    await recorder.handleFixes(fixes);
    return recorder.finish();
  }

  return {
    ...runtime.services,
    runtime,
    database: runtime.database,
    files,
    vibrations,
    recordWalk,
  };
}

/**
 * A linked watch and phone. Replace `pair.transmit(text, deliver)` to inject link faults: each
 * `deliver(text)` hands one copy to the other device.
 */
export async function openWatchPair() {
  const watchInbox = createEmitter();
  const pair = {
    transmit: (text, deliver) => deliver(text),
    async restartPhone() {
      const log = await openHillLog(pair.phone?.files);
      const link = { send: async (text) => pair.transmit(text, watchInbox.emit) };
      pair.phone = { ...log, server: createWatchServer({ ...log, link, onError: ignoreCall }) };
    },
    async restartWatch() {
      const deliver = (text) => pair.phone.server.handleMessage(text);
      const send = async (text) => pair.transmit(text, deliver);
      const watchLink = { send, subscribe: watchInbox.subscribe };
      pair.watch = await openWatch({ files: pair.watch?.files, watchLink });
    },
  };
  await pair.restartPhone();
  await pair.restartWatch();
  return pair;
}
