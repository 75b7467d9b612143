import { useNavigation } from '@react-navigation/native';
import ListRow from '../../../common/components/ListRow';
import useInstalledPacks from '../../../map/hooks/useInstalledPacks';
import { describeStorage } from '../../../map/services/regionText';

export default function RegionsLinkRow() {
  const navigation = useNavigation();
  const packs = useInstalledPacks();
  return (
    <ListRow
      icon="cloud-download"
      title="Offline maps"
      subtitle={describeStorage(packs)}
      onPress={() => navigation.navigate('Regions')}
    />
  );
}
