import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';

/** The ways to say where to look for walks. `onChoose` gets 'hill', 'map' or 'position'. */
export default function FinderOriginRows({ onChoose }) {
  return (
    <Card isList>
      <ListRow icon="triangle-outline" title="Over a hill" onPress={() => onChoose('hill')} />
      <ListRow
        icon="map-outline"
        title="Around a spot on the map"
        onPress={() => onChoose('map')}
      />
      <ListRow icon="locate" title="Near me" onPress={() => onChoose('position')} />
    </Card>
  );
}
