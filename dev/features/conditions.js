import { useEffect, useState } from 'react';
import AppText from '../../common/components/AppText';
import SegmentedControl from '../../common/components/SegmentedControl';
import { HOUR_MS } from '../../common/format/dates';
import { formatCount } from '../../common/format/text';
import { offsetPoint } from '../../common/geo/distance';
import { getDevUrl } from '../backend/appSettings';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { CONDITIONS_PORT, postControl } from '../servers/conditions/control';

const SERVER_URL = getDevUrl(CONDITIONS_PORT);
const MODE_OPTIONS = [
  { value: 'normal', label: 'Works' },
  { value: 'slow', label: 'Hangs' },
  { value: 'busy', label: '429' },
  { value: 'down', label: '503' },
];

async function ageForecasts({ services: { forecastCache } }, ageHours) {
  const forecasts = [...(await forecastCache.loadAll()).values()];
  const fetchedAt = Date.now() - ageHours * HOUR_MS;
  await forecastCache.store(forecasts.map((forecast) => ({ ...forecast, fetchedAt })));
  return `Aged ${formatCount(forecasts.length, 'forecast')}. Open the hill again.`;
}

async function addSampleReport({ drivers, services }, point) {
  const origin = point ?? (await drivers.location.getCurrentPosition());
  const hill = services.hillLookup.findNearestHill(origin);
  const getOffsetM = () => (point ? 0 : 1000 * (Math.random() - 0.5));
  const { lat, lon } = offsetPoint(origin, { eastM: getOffsetM(), northM: getOffsetM() });
  await postControl(SERVER_URL, 'sample-report', { lat, lon, hillId: hill?.id ?? null });
  return hill ? `See the map, or ${hill.name}.` : 'See the map.';
}

async function makeModerator({ services }) {
  const user = services.session.getUser();
  if (!user) {
    return 'Sign in first.';
  }
  await postControl(SERVER_URL, 'moderator', { uid: user.uid });
  return 'See Profile, then Condition reports.';
}

function PanelSection({ runtime }) {
  const [mode, setMode] = useState(null);
  useEffect(() => {
    fetch(`${SERVER_URL}/weather-mode`)
      .then((response) => response.json())
      .then((reply) => setMode(reply.mode), console.warn);
  }, []);

  const selectMode = (newMode) =>
    postControl(SERVER_URL, 'weather-mode', { mode: newMode }).then(
      () => setMode(newMode),
      console.warn,
    );

  // The function's own cache would otherwise answer, and hide a failure.
  const createAgeAction = (ageHours) => async () => {
    await postControl(SERVER_URL, 'clear-forecasts');
    return ageForecasts(runtime, ageHours);
  };

  return (
    <PanelCard title="Weather and reports">
      <SegmentedControl
        label="Weather service"
        options={MODE_OPTIONS}
        value={mode}
        onChange={selectMode}
      />
      <AppText variant="caption" color="muted">
        The weather is invented. A failure shows on a hill with no forecast, or an old one.
      </AppText>
      <PanelButton label="Make forecasts 4 h old" action={createAgeAction(4.1)} />
      <PanelButton label="Make forecasts 25 h old" action={createAgeAction(25.1)} />
      <PanelButton label="Walker B reports near you" action={() => addSampleReport(runtime)} />
      <PanelButton label="Make me a moderator" action={() => makeModerator(runtime)} />
    </PanelCard>
  );
}

export default {
  PanelSection,
  createTestApi: (runtime) => ({
    ageForecasts: (ageHours) => ageForecasts(runtime, ageHours),
    addSampleReport: (point) => addSampleReport(runtime, point),
    makeModerator: () => makeModerator(runtime),
  }),
};
