import { useState } from 'react';
import AppText from '../common/components/AppText';
import Card from '../common/components/Card';
import EmptyState from '../common/components/EmptyState';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import SearchField from '../common/components/SearchField';
import Section from '../common/components/Section';
import useMainListIds from '../hills/hooks/useMainListIds';
import useInstalledPacks from '../map/hooks/useInstalledPacks';
import useRegions from '../map/hooks/useRegions';
import { describeStorage } from '../map/services/regionText';
import RegionRow from './components/regions/RegionRow';
import useListCoverage from './hooks/useListCoverage';
import { filterRegions, groupRegionsByCountry } from './services/regionHills';

function CatalogueNotice({ hasServer, isOnline, refresh }) {
  if (!hasServer) {
    return <Notice message="Map downloads are switched off in this version of Fellmark." />;
  }
  if (!isOnline) {
    return <Notice icon="cloud-offline" message="You are offline. Downloaded maps still work." />;
  }
  return (
    <Notice
      tone="warning"
      title="Could not check for maps"
      message={refresh.errorMessage}
      action={{ label: 'Try again', onPress: refresh.run }}
    />
  );
}

export default function RegionsScreen() {
  const { regions, ...catalogueState } = useRegions();
  const packs = useInstalledPacks();
  const listCoveredLists = useListCoverage();
  const [listId] = useMainListIds();
  const [query, setQuery] = useState('');
  const matches = filterRegions(regions, query);
  const installed = matches.filter((region) => region.installedPack);
  const unpublished = matches.filter((region) => region.isUnpublished);
  const offered = matches.filter((region) => !region.installedPack && !region.isUnpublished);

  const renderRows = (group) => (
    <Card isList>
      {group.map((region) => (
        <RegionRow key={region.id} region={region} coveredLists={listCoveredLists(region)} />
      ))}
    </Card>
  );

  return (
    <Screen>
      {packs.length === 0 && (
        <AppText color="muted">
          Download an area before you set off. Its contours, paths and route planning then work with
          no signal.
        </AppText>
      )}
      <SearchField label="Search by area or hill" value={query} onChangeText={setQuery} />
      <CatalogueNotice {...catalogueState} />
      {installed.length > 0 && (
        <Section title="On this phone">
          {renderRows(installed)}
          <AppText variant="caption" color="muted">
            {describeStorage(packs)}
          </AppText>
        </Section>
      )}
      {groupRegionsByCountry(offered, { listId, listCoveredLists }).map(([country, group]) => (
        <Section key={country} title={country}>
          {renderRows(group)}
        </Section>
      ))}
      {unpublished.length > 0 && (
        <Section title="Not published yet">
          <AppText color="muted">{unpublished.map((region) => region.name).join(' · ')}</AppText>
        </Section>
      )}
      {matches.length === 0 && (
        <EmptyState
          icon="search"
          title="No map matches that"
          message="Try the name of an area, or of a hill in it."
        />
      )}
    </Screen>
  );
}
