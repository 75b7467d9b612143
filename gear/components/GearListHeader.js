import { useNavigation } from '@react-navigation/native';
import { FREE_LIMITS } from '../../account/services/permissions';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import Notice from '../../common/components/Notice';
import ProgressBar from '../../common/components/ProgressBar';
import Slot from '../../common/components/Slot';
import { spacing } from '../../common/theme';
import { getPackingProgress } from '../services/weights';
import WeightSummaryCard from './WeightSummaryCard';

export default function GearListHeader({ gearList, isReadOnly }) {
  const navigation = useNavigation();
  const { packedCount, itemCount } = getPackingProgress(gearList.items);
  return (
    <Column>
      <Column gap={0}>
        <AppText variant="title">{gearList.name}</AppText>
        <Slot name="gearList.caption" gearList={gearList} />
      </Column>
      {isReadOnly && (
        <Notice
          icon="lock-closed"
          title="Read-only"
          message={`The free plan lets you edit your oldest ${FREE_LIMITS.saveGearList} gear lists. This one is kept as it is.`}
          action={{ label: 'See Premium', onPress: () => navigation.navigate('Upgrade') }}
        />
      )}
      {gearList.items.length > 0 && <WeightSummaryCard items={gearList.items} />}
      {itemCount > 0 && (
        <Column gap={spacing.sm}>
          <AppText variant="label" color={packedCount === itemCount ? 'success' : 'muted'}>
            {packedCount === itemCount ? 'All packed' : `${packedCount} of ${itemCount} packed`}
          </AppText>
          <ProgressBar label="Packing" color="success" fraction={packedCount / itemCount} />
        </Column>
      )}
    </Column>
  );
}
