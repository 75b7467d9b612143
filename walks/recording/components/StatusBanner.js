import { formatAge, MINUTE_MS } from '../../../common/format/dates';
import useNow from '../../../common/hooks/useNow';
import { getFixAgeMs, isSignalLost } from '../services/liveStatus';
import RecordBanner from './RecordBanner';

const BANNERS_BY_PROBLEM = {
  storage: {
    tone: 'danger',
    icon: 'save',
    title: 'Your track is not being saved',
    message: 'Free some storage, and keep Fellmark open. It will catch up.',
  },
  location: {
    tone: 'danger',
    icon: 'location',
    title: 'GPS is not running',
    message: 'Allow location for Fellmark, then press Resume.',
  },
};
const PAUSED_BANNER = {
  tone: 'warning',
  icon: 'pause',
  title: 'Paused',
  message: 'Nothing counts until you resume.',
};
const WAITING_BANNER = {
  icon: 'locate',
  title: 'Waiting for GPS',
  message: 'Stand in the open, with precise location switched on.',
};

function selectBanner(state, now) {
  if (state.problem) {
    return BANNERS_BY_PROBLEM[state.problem];
  }
  if (state.status === 'paused') {
    return PAUSED_BANNER;
  }
  if (isSignalLost(state, now)) {
    const age = formatAge(Math.max(getFixAgeMs(state, now), MINUTE_MS));
    return {
      tone: 'warning',
      icon: 'warning',
      title: 'No GPS signal',
      message: `The position shown is from ${age}. Your track so far is safe.`,
    };
  }
  return state.position ? null : WAITING_BANNER;
}

/** Says why the walk is not being recorded, whenever it is not. */
export default function StatusBanner({ state }) {
  const banner = selectBanner(state, useNow({ intervalMs: 5000 }));
  return banner && <RecordBanner {...banner} />;
}
