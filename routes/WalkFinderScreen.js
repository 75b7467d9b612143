import { useMemo, useState } from 'react';
import { removeDuplicates } from '../common/arrays';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import ChipGroup from '../common/components/ChipGroup';
import Column from '../common/components/Column';
import EmptyState from '../common/components/EmptyState';
import LoadingState from '../common/components/LoadingState';
import Notice from '../common/components/Notice';
import Row from '../common/components/Row';
import Screen from '../common/components/Screen';
import Sheet from '../common/components/Sheet';
import { findNearestHills, getHillList, getListHills } from '../hills/services/hillTable';
import RegionOffer from '../map/components/RegionOffer';
import FinderOriginRows from './components/FinderOriginRows';
import HoursField from './components/HoursField';
import WalkBrowser from './components/WalkBrowser';
import useOriginPicker from './hooks/useOriginPicker';
import useWalkFinder, { ACTIVE_LISTS } from './hooks/useWalkFinder';
import { getPaddedBox } from './services/geometry';

const EMPTY_MAP_RADIUS_M = 4000;
const NO_WALKS = [];

const getChoiceLabel = (choice = ACTIVE_LISTS) =>
  choice === ACTIVE_LISTS ? 'Your lists' : getHillList(choice).name;

function FinderHeader({ finder: { hill, centre, hours, setHours, listChoice }, onChange }) {
  const title = hill
    ? `Over ${hill.name}`
    : `Around ${findNearestHills(centre, { maxCount: 1 })[0].name}`;
  return (
    <>
      <Row>
        <Column fill gap={0}>
          <AppText variant="section">{title}</AppText>
          <AppText variant="caption" color="muted">
            {getChoiceLabel(listChoice)}, hills still to climb
          </AppText>
        </Column>
        <Button variant="secondary" label="Change" onPress={onChange} />
      </Row>
      <HoursField label="Time available" hours={hours} onChange={setHours} />
    </>
  );
}

function FinderStatus({ finder: { search, centre, hours } }) {
  if (search.isLoading) {
    return <LoadingState message="Trying ways over the hills" />;
  }
  if (search.errorMessage) {
    return <Notice tone="danger" message={search.errorMessage} />;
  }
  if (!search.value.isCovered) {
    return (
      <>
        <Notice message="Fellmark finds new walks on the paths of a downloaded region." />
        <RegionOffer point={centre} />
      </>
    );
  }
  return (
    search.value.walks.length === 0 && (
      <EmptyState
        icon="time-outline"
        title="No walks fit"
        message={`No loop from a car park takes in two remaining hills here within ${hours} hours. Allow more time, or change the place or the list.`}
      />
    )
  );
}

export default function WalkFinderScreen({ route: { params } }) {
  const finder = useWalkFinder(params ?? {});
  const { hill, centre, search, listIds } = finder;
  const pickOrigin = useOriginPicker({ centre, onPick: finder.setOrigin });
  const [isChanging, setIsChanging] = useState(false);
  const hills = useMemo(
    () => removeDuplicates(listIds.flatMap(getListHills).concat(hill ?? [])),
    [hill, listIds],
  );

  function chooseOrigin(method) {
    setIsChanging(false);
    pickOrigin(method);
  }

  if (!centre) {
    return (
      <Screen>
        <EmptyState
          icon="analytics-outline"
          title="Where do you want to walk?"
          message="Fellmark finds loops from car parks that take in several hills you have still to climb."
        />
        <FinderOriginRows onChoose={chooseOrigin} />
      </Screen>
    );
  }
  return (
    <>
      <WalkBrowser
        selectsFirst
        walks={(!search.isLoading && search.value?.walks) || NO_WALKS}
        hills={hills}
        emptyBox={getPaddedBox([centre], EMPTY_MAP_RADIUS_M)}
        header={<FinderHeader finder={finder} onChange={() => setIsChanging(true)} />}
        footer={<FinderStatus finder={finder} />}
      />
      {isChanging && (
        <Sheet title="Where and which hills" onClose={() => setIsChanging(false)}>
          <FinderOriginRows onChoose={chooseOrigin} />
          <ChipGroup
            label="List"
            options={finder.listChoices.map((value) => ({ value, label: getChoiceLabel(value) }))}
            value={finder.listChoice}
            onChange={finder.setListChoice}
          />
        </Sheet>
      )}
    </>
  );
}
