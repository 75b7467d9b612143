import { removeDuplicates } from '../../common/arrays';
import features from '../features';
import account from '../features/account';
import device from '../features/device';
import following from '../features/following';
import hills from '../features/hills';
import walks from '../features/walks';
import watchLink from '../features/watchLink';

// The cards that a first run needs come before the rest.
const LEADING_FEATURES = [hills, following, watchLink, device, account, walks];

export default removeDuplicates([...LEADING_FEATURES, ...features]).flatMap(
  (feature) => feature.PanelSection ?? [],
);
