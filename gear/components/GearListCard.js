import { useNavigation } from '@react-navigation/native';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Icon from '../../common/components/Icon';
import Row from '../../common/components/Row';
import { formatCount, joinDetails } from '../../common/format/text';
import useFormatters from '../../common/hooks/useFormatters';
import { useDatabaseValue } from '../../common/hooks/useRecords';
import { spacing } from '../../common/theme';
import { findShare } from '../services/sharing';
import { getGearWeights } from '../services/weights';
import WeightDonut from './WeightDonut';

export default function GearListCard({ gearList, isReadOnly, children }) {
  const navigation = useNavigation();
  const { formatWeight } = useFormatters();
  const share = useDatabaseValue((database) => findShare(database, gearList.id));
  const { categories, totalG, baseG } = getGearWeights(gearList.items);
  return (
    <Card onPress={() => navigation.navigate('GearList', { gearListId: gearList.id })}>
      <Row gap={spacing.page}>
        <WeightDonut categories={categories} size={56}>
          <Icon name={isReadOnly ? 'lock-closed-outline' : 'bag-handle-outline'} color="muted" />
        </WeightDonut>
        <Column fill gap={0}>
          <AppText variant="strong">{gearList.name}</AppText>
          <AppText>{joinDetails(formatWeight(totalG), `base ${formatWeight(baseG)}`)}</AppText>
          <AppText variant="caption" color="muted">
            {joinDetails(
              formatCount(gearList.items.length, 'item'),
              share && 'Shared',
              isReadOnly && 'Read-only',
            )}
          </AppText>
          {children}
        </Column>
      </Row>
    </Card>
  );
}
