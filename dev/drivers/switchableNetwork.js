import { createEmitter } from '../../common/emitter';
import createNetworkDriver from '../../drivers/network';
import { createDevSetting } from '../devSetting';

export const airplaneMode = createDevSetting('airplaneMode', false);

/** The real network driver, overridden by the control panel's airplane mode. */
export function createSwitchableNetwork() {
  const realNetwork = createNetworkDriver();
  const emitter = createEmitter();
  const isOnline = () => realNetwork.isOnline() && !airplaneMode.get();
  [realNetwork, airplaneMode].forEach((source) => source.subscribe(() => emitter.emit(isOnline())));
  return { isOnline, refreshState: realNetwork.refreshState, subscribe: emitter.subscribe };
}
