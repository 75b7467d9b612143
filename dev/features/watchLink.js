import createWatchLinkDriver from '../../drivers/watchLink';
import { createSimulatedWatchLink } from '../drivers/simulatedWatchLink';
import { IS_BROWSER } from '../host';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { WATCH_PATH } from '../watch/watchPath';

// A separate window, because a hidden tab counts as an app in the background.
const openWatchWindow = () => window.open(WATCH_PATH, 'watch', 'popup,width=980,height=460');

function PanelSection() {
  return (
    <PanelCard title="Watch">
      <PanelButton label="Open the watch" action={openWatchWindow} />
    </PanelCard>
  );
}

export default {
  ...(IS_BROWSER && { PanelSection }),
  createDrivers: () => ({
    watchLink: IS_BROWSER ? createSimulatedWatchLink() : createWatchLinkDriver(),
  }),
};
