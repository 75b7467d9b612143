import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import ListRow from '../../../common/components/ListRow';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import { formatCount } from '../../../common/format/text';
import { spacing } from '../../../common/theme';
import RegionActionButton from '../../../map/components/RegionActionButton';
import RegionProgress from '../../../map/components/RegionProgress';
import { hasAction, isUnfinished } from '../../../map/services/regionList';
import { describeStatus } from '../../../map/services/regionText';

const describeHills = (coveredLists) =>
  coveredLists
    .slice(0, 2)
    .map(({ list, hillIds }) => formatCount(hillIds.length, list.memberName, list.name))
    .join(', ');

export default function RegionRow({ region, coveredLists }) {
  const navigation = useNavigation();
  return (
    <View>
      <Row gap={0}>
        <ListRow
          title={region.name}
          subtitle={[describeHills(coveredLists), describeStatus(region)]
            .filter(Boolean)
            .join('\n')}
          leading={
            region.installedPack && <Icon name="checkmark-circle" size={22} color="success" />
          }
          trailing={hasAction(region) ? false : undefined}
          onPress={() => navigation.navigate('RegionDetail', { regionId: region.id })}
          style={styles.row}
        />
        {hasAction(region) && (
          <View style={styles.action}>
            <RegionActionButton region={region} />
          </View>
        )}
      </Row>
      {isUnfinished(region) && (
        <Column gap={spacing.sm} style={styles.transfer}>
          <RegionProgress region={region} />
          <Notice tone="danger" message={region.errorMessage} />
        </Column>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  action: { marginRight: -spacing.gap },
  transfer: { paddingBottom: spacing.gap },
});
