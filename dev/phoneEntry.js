import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import App from '../shell/App';
import createRuntime from '../shell/createRuntime';
import features from './features';
import DevFrame from './panel/DevFrame';
import panelSections from './panel/sections';

const config = Object.assign(
  {},
  Constants.expoConfig.extra,
  ...features.map((feature) => feature.config),
);
const drivers = {};
features.forEach((feature) => Object.assign(drivers, feature.createDrivers?.(drivers)));

const runtime = createRuntime({ config, drivers });

globalThis.fellmark = Object.assign(
  { runtime },
  ...features.map((feature) => feature.createTestApi?.(runtime)),
);

registerRootComponent(() => (
  <DevFrame runtime={runtime} sections={panelSections}>
    <App runtime={runtime} />
  </DevFrame>
));
