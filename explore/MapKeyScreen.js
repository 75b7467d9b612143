import { removeDuplicates } from '../common/arrays';
import AppText from '../common/components/AppText';
import Card from '../common/components/Card';
import ListRow from '../common/components/ListRow';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import useInstalledPacks from '../map/hooks/useInstalledPacks';
import { KEY_SECTIONS, OVERVIEW_CREDITS } from '../map/services/style/mapKey';
import KeySample from './components/map/KeySample';

export default function MapKeyScreen() {
  const packs = useInstalledPacks();
  const credits = removeDuplicates([...OVERVIEW_CREDITS, ...packs.flatMap((pack) => pack.credits)]);
  return (
    <Screen>
      <Notice message="A path on the map may not be safe, or a right of way, and not every crag is marked. Carry a paper map and compass too." />
      {KEY_SECTIONS.map(({ title, entries }) => (
        <Section key={title} title={title}>
          <Card isList>
            {entries.map(([label, markup, note]) => (
              <ListRow
                key={label}
                title={label}
                subtitle={note}
                leading={<KeySample markup={markup} />}
              />
            ))}
          </Card>
        </Section>
      ))}
      <Section title="Credits">
        {credits.map((credit) => (
          <AppText key={credit} variant="caption" color="muted">
            {credit}
          </AppText>
        ))}
      </Section>
    </Screen>
  );
}
