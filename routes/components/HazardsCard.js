import Card from '../../common/components/Card';
import Icon from '../../common/components/Icon';
import ListRow from '../../common/components/ListRow';

const ICONS_BY_KIND = {
  steep: 'trending-up',
  ford: 'water',
  unmapped: 'map-outline',
  offPath: 'compass-outline',
  ungraded: 'help-circle-outline',
};

export default function HazardsCard({ hazards }) {
  if (hazards.length === 0) {
    return null;
  }
  return (
    <Card isList>
      {hazards.map(({ kind, title, message }) => (
        <ListRow
          key={kind}
          title={title}
          subtitle={message}
          leading={<Icon name={ICONS_BY_KIND[kind]} size={22} color="warning" />}
        />
      ))}
    </Card>
  );
}
