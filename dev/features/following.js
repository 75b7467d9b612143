import { routes } from '../../routes/services/collections';
import { getLineId } from '../../routes/sharing/services/lineId';
import { createTestRoute } from '../../test/support/createTestRoute';
import { efforts } from '../../walks/ghosts/services/collections';
import { listOwnGhosts } from '../../walks/ghosts/services/ghosts';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { addSampleGhost } from '../sampleGhost';

async function startSampleRace(runtime) {
  const { database, drivers, services } = runtime;
  if (services.recorder.getState().status !== 'idle') {
    throw new Error('Finish or discard the walk that is being recorded first.');
  }
  const route = await addSampleGhost(runtime);
  const [{ ghost }] = listOwnGhosts(database.list(efforts), getLineId(route.line));
  await services.following.selectRoute({ routeId: route.id, isReversed: false, ghost });
  drivers.location.simulator.replayWalk();
  await services.recorder.start();
  return 'The race has started: tap the Recording bar above the tabs. Speed it up under GPS.';
}

function PanelSection({ runtime }) {
  if (!runtime.drivers.location.simulator) {
    return null;
  }
  return (
    <PanelCard title="Ghosts">
      <PanelButton label="Race a ghost round Fairfield" action={() => startSampleRace(runtime)} />
    </PanelCard>
  );
}

export default {
  PanelSection,
  createTestApi: (runtime) => ({
    addRoute: (fields) => runtime.database.put(routes, createTestRoute(fields)),
    startSampleRace: () => startSampleRace(runtime),
  }),
};
