import device from './device';
import sync from './sync';
import account from './account';
import map from './map';
import conditions from './conditions';
import party from './party';
import hills from './hills';
import routes from './routes';
import walks from './walks';
import following from './following';
import liveShare from './liveShare';
import activityLink from './activityLink';
import watchLink from './watchLink';
import profile from './profile';

/**
 * Each file may export:
 * - `config`, merged into the runtime's config;
 * - `createDrivers(drivers)`, which returns its drivers, given those of the files before it;
 * - `PanelSection`, a control panel component that takes `{ runtime }`;
 * - `createTestApi(runtime)`, whose functions browser tests call on `globalThis.fellmark`.
 */
export default [
  device,
  sync,
  account,
  map,
  conditions,
  party,
  hills,
  routes,
  walks,
  following,
  liveShare,
  activityLink,
  watchLink,
  profile,
];
