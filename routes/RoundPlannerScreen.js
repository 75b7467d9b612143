import { sumBy } from '../common/arrays';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Card from '../common/components/Card';
import ChipGroup from '../common/components/ChipGroup';
import EmptyState from '../common/components/EmptyState';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Notice from '../common/components/Notice';
import ProgressBar from '../common/components/ProgressBar';
import Screen from '../common/components/Screen';
import StatRow from '../common/components/StatRow';
import { formatCount, formatNumber } from '../common/format/text';
import useFormatters from '../common/hooks/useFormatters';
import { getHillList } from '../hills/services/hillTable';
import HoursField from './components/HoursField';
import UnreachedHillsSection from './components/UnreachedHillsSection';
import WalkBrowser from './components/WalkBrowser';
import useRoundPlanner from './hooks/useRoundPlanner';
import { getPaddedBox } from './services/geometry';

const MAP_MARGIN_M = 2000;
const NO_WALKS = [];

function PlanTotalsCard({ walks }) {
  const { formatDistance, formatHeight } = useFormatters();
  return (
    <Card>
      <AppText variant="strong">
        {formatCount(
          sumBy(walks, (walk) => walk.newHillIds.length),
          'hill',
        )}{' '}
        in {formatCount(walks.length, 'day walk')}
      </AppText>
      <StatRow
        stats={[
          { label: 'Distance', value: formatDistance(sumBy(walks, (walk) => walk.distanceM)) },
          { label: 'Ascent', value: formatHeight(sumBy(walks, (walk) => walk.ascentM)) },
          { label: 'Hours', value: formatNumber(sumBy(walks, (walk) => walk.estMinutes) / 60) },
        ]}
      />
    </Card>
  );
}

function PlanStatus({ round }) {
  if (round.plan) {
    return <PlanTotalsCard walks={round.plan.walks} />;
  }
  if (round.isPlanning) {
    return (
      <Card>
        <AppText>Fitting the hills into as few days as possible…</AppText>
        <ProgressBar label="Planning" fraction={round.fraction} />
        <Button variant="secondary" label="Cancel" onPress={round.cancelPlanning} />
      </Card>
    );
  }
  return (
    <>
      <Notice tone="danger" message={round.errorMessage} />
      <Button
        icon="calendar-outline"
        label={`Plan ${formatCount(round.hills.length, 'hill')}`}
        onPress={round.startPlanning}
      />
    </>
  );
}

function RoundOptions({ round: { options, packs, changeOptions } }) {
  const regionOptions = packs.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <>
      <HoursField
        label="Longest day, without stops"
        hours={options.hours}
        onChange={(hours) => changeOptions({ hours })}
      />
      {packs.length > 1 && (
        <ChipGroup
          isScrollable
          label="Region"
          options={[{ value: null, label: 'All downloaded regions' }, ...regionOptions]}
          value={options.packId}
          onChange={(packId) => changeOptions({ packId })}
        />
      )}
    </>
  );
}

function RoundPlanner({ list, navigation }) {
  const round = useRoundPlanner({ listId: list.id });
  const { plan, hills, remainingHills, unmappedCount } = round;
  const regionsLink = { label: 'Download regions', onPress: () => navigation.push('Regions') };

  if (hills.length === 0) {
    return (
      <Screen>
        {remainingHills.length === 0 ? (
          <EmptyState
            icon="trophy"
            title="Nothing left to plan"
            message={`You have climbed all the ${list.name}.`}
          />
        ) : (
          <EmptyState
            icon="download-outline"
            title="Download a region first"
            message={`Fellmark plans on the paths of downloaded regions, and none holds your remaining ${list.name}.`}
          >
            <Button {...regionsLink} />
          </EmptyState>
        )}
      </Screen>
    );
  }
  return (
    <WalkBrowser
      walks={plan?.walks ?? NO_WALKS}
      hills={hills}
      emptyBox={getPaddedBox(hills, MAP_MARGIN_M)}
      header={
        <>
          <AppText variant="section">
            {list.name}: {formatNumber(remainingHills.length)} to go
          </AppText>
          <RoundOptions round={round} />
          <PlanStatus round={round} />
        </>
      }
      footer={
        <>
          {plan && <UnreachedHillsSection unreached={plan.unreached} />}
          {unmappedCount > 0 && (
            <Notice
              message={`This leaves out ${formatCount(unmappedCount, 'hill')} beyond your downloaded regions.`}
              action={regionsLink}
            />
          )}
        </>
      }
    />
  );
}

export default function RoundPlannerScreen({ route: { params }, navigation }) {
  const list = getHillList(params.listId);
  return list ? (
    <RoundPlanner list={list} navigation={navigation} />
  ) : (
    <NotFoundScreen itemName="list" />
  );
}
