import { useMemo } from 'react';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import ElevationProfile from '../../../common/components/ElevationProfile';
import Row from '../../../common/components/Row';
import StatRow from '../../../common/components/StatRow';
import { colors, spacing } from '../../../common/theme';
import useProgress from '../../../hills/hooks/useProgress';
import LegendItem from '../../../routes/components/LegendItem';
import useRouteSummits from '../../../routes/hooks/useRouteSummits';
import { formatStopwatch } from '../../recording/services/liveStatus';
import { classifyGap, describeGap } from '../services/gapText';
import { formatGhostTime } from '../services/ghosts';
import { compareSplits, getSplitEndM } from '../services/splits';
import GapChart from './GapChart';

const MAX_CHART_ROW_COUNT = 300;

/** One span for each unbroken run of gains or of losses. */
function buildSpans(rows) {
  const spans = [];
  for (const { fromM, toM, differenceS } of rows) {
    const color = colors[classifyGap(differenceS).color];
    if (spans.at(-1)?.color === color) {
      spans.at(-1).toM = toM;
    } else {
      spans.push({ fromM, toM, color });
    }
  }
  return spans;
}

function EffortProfile({ effort: { heightsM, lengthM, summits }, rows }) {
  const { isBagged } = useProgress();
  const hills = useRouteSummits({ hillIds: summits.map((summit) => summit.hillId) }).summits;
  const profile = heightsM.map((eleM, index) => ({
    eleM,
    distanceM: getSplitEndM(lengthM, index),
  }));
  const marks = hills.map(({ id, name }) => ({
    id,
    label: name,
    distanceM: summits.find(({ hillId }) => hillId === id).alongM,
    isBagged: isBagged(id),
  }));
  return <ElevationProfile profile={profile} spans={buildSpans(rows)} marks={marks} height={100} />;
}

function Comparison({ effort, opponent }) {
  const rows = useMemo(
    () => compareSplits(effort, opponent, { maxRowCount: MAX_CHART_ROW_COUNT }),
    [effort, opponent],
  );
  return (
    <>
      <StatRow
        stats={[
          { label: 'This walk', value: formatStopwatch(effort.totalSeconds) },
          { label: opponent.name, value: formatGhostTime(opponent) },
        ]}
      />
      <GapChart rows={rows} />
      <EffortProfile effort={effort} rows={rows} />
      <Row gap={spacing.page}>
        <LegendItem color={colors.success} label="Time gained" />
        <LegendItem color={colors.dangerText} label="Time lost" />
      </Row>
    </>
  );
}

export default function EffortCard({ effort, opponent }) {
  const gapS = opponent && effort.totalSeconds - opponent.splits.at(-1);
  return (
    <Card>
      <Column gap={2}>
        <AppText color="muted">{effort.routeName}</AppText>
        <AppText variant="figure" color={opponent ? classifyGap(gapS).color : 'text'}>
          {opponent ? describeGap(gapS) : formatStopwatch(effort.totalSeconds)}
        </AppText>
      </Column>
      {opponent ? (
        <Comparison effort={effort} opponent={opponent} />
      ) : (
        <AppText>Your first time on this line, rests included. You can race it as a ghost.</AppText>
      )}
    </Card>
  );
}
