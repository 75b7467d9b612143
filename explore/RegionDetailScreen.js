import { useMemo } from 'react';
import AppText from '../common/components/AppText';
import Card from '../common/components/Card';
import Column from '../common/components/Column';
import ListRow from '../common/components/ListRow';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import { formatCount, formatNumber, joinDetails } from '../common/format/text';
import useProgress from '../hills/hooks/useProgress';
import HillsLayer from '../hills/layers/HillsLayer';
import { findHillsInBox } from '../hills/services/hillTable';
import MapPreview from '../map/components/MapPreview';
import RegionProgress from '../map/components/RegionProgress';
import useRegions from '../map/hooks/useRegions';
import { describeStatus } from '../map/services/regionText';
import CoverageLayer from './components/regions/CoverageLayer';
import RegionButtons from './components/regions/RegionButtons';
import RegionSourceSection from './components/regions/RegionSourceSection';
import useListCoverage from './hooks/useListCoverage';

/** The hills of the list that comes first in the region's row. */
function CoveredHillsLayer({ region }) {
  const listCoveredLists = useListCoverage();
  const listId = listCoveredLists(region)[0]?.list.id;
  const listIds = useMemo(() => (listId ? [listId] : []), [listId]);
  return <HillsLayer listIds={listIds} />;
}

function CoveredHillsSection({ region }) {
  const { isBagged } = useProgress();
  const listCoveredLists = useListCoverage();
  const hillCount = useMemo(
    () => new Set(region.coverage.flatMap(findHillsInBox)).size,
    [region.coverage],
  );
  return (
    <Section title={formatCount(hillCount, 'hill')}>
      <Card isList>
        {listCoveredLists(region).map(({ list, hillIds }) => (
          <ListRow
            key={list.id}
            title={formatCount(hillIds.length, list.memberName, list.name)}
            trailing={
              <AppText color="muted">
                {formatNumber(hillIds.filter(isBagged).length)} bagged
              </AppText>
            }
          />
        ))}
      </Card>
    </Section>
  );
}

export default function RegionDetailScreen({ route, navigation }) {
  const region = useRegions().regions.find(({ id }) => id === route.params.regionId);
  if (!region) {
    return <NotFoundScreen itemName="map" />;
  }
  const pack = region.installedPack ?? region.availablePack;
  return (
    <Screen footer={<RegionButtons region={region} />}>
      <MapPreview
        label={`Show ${region.name} on the map`}
        height={240}
        box={region.bbox}
        onPress={() => navigation.push('Map', { box: region.bbox })}
      >
        <CoverageLayer coverage={region.coverage} />
        <CoveredHillsLayer region={region} />
      </MapPreview>
      <Column gap={2}>
        <AppText variant="title">{region.name}</AppText>
        <AppText color="muted">{joinDetails(region.country, describeStatus(region))}</AppText>
      </Column>
      <RegionProgress region={region} />
      <Notice tone="danger" message={region.errorMessage} />
      <CoveredHillsSection region={region} />
      {pack && <RegionSourceSection pack={pack} />}
    </Screen>
  );
}
