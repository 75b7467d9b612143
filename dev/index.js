import './disableReactTracks';
import 'expo';
import { IS_BROWSER } from './host';
import { WATCH_PATH } from './watch/watchPath';

// One bundle serves both apps, and only the selected entry is evaluated.
if (IS_BROWSER && window.location.pathname === WATCH_PATH) {
  require('./watch/watchEntry');
} else {
  require('./phoneEntry');
}
