import { useNavigation } from '@react-navigation/native';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import { joinDetails } from '../../../common/format/text';
import useActivityLink from '../hooks/useActivityLink';

function describeLink(link) {
  if (!link) {
    return 'Let your hikes there tick your lists';
  }
  return link.isDisconnecting ? 'Disconnecting' : joinDetails('Connected', link.athleteName);
}

export default function ActivityLinkSection() {
  const navigation = useNavigation();
  const { link } = useActivityLink();
  return (
    <Section title="Connected apps">
      <Card isList>
        <ListRow
          icon="link-outline"
          title="Strava"
          subtitle={describeLink(link)}
          onPress={() => navigation.navigate('ActivityLink')}
        />
      </Card>
    </Section>
  );
}
