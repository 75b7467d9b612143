import sync from './sync';
import account from './account';
import map from './map';
import conditions from './conditions';
import party from './party';
import gear from './gear';
import hills from './hills';
import routes from './routes';
import walks from './walks';
import following from './following';
import liveShare from './liveShare';
import activityLink from './activityLink';
import watchLink from './watchLink';
import explore from './explore';
import profile from './profile';
import guide from './guide';

// In dependency order: a feature's services may use those of the features before it.
export default [
  sync,
  account,
  map,
  conditions,
  party,
  gear,
  hills,
  routes,
  walks,
  following,
  liveShare,
  activityLink,
  watchLink,
  explore,
  profile,
  guide,
];
