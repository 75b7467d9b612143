import Card from '../common/components/Card';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import Slot from '../common/components/Slot';

export default function ProfileScreen({ navigation }) {
  return (
    <Screen>
      <Card isList>
        <Slot name="profile.links" />
        <ListRow
          icon="swap-vertical"
          title="Import, export and backup"
          onPress={() => navigation.navigate('YourData')}
        />
        <ListRow
          icon="settings-outline"
          title="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </Card>
    </Screen>
  );
}
