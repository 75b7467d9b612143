import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Touchable from '../../common/components/Touchable';
import { joinDetails, joinNames } from '../../common/format/text';
import { colors } from '../../common/theme';
import { getHill } from '../../hills/services/hillTable';
import useHazards from '../hooks/useHazards';
import { getRoutePoints } from '../services/routeLine';
import RouteSummaryRow from './RouteSummaryRow';

function WalkDetails({ walk }) {
  const navigation = useNavigation();
  const hazards = useHazards({ points: getRoutePoints(walk) });
  const { routeId, name, type, waypoints, line } = walk;
  const openWalk = () =>
    routeId
      ? navigation.push('RouteDetail', { routeId })
      : navigation.push('Planner', { unsavedRoute: { name, type, waypoints, line } });
  return (
    <>
      <AppText>{joinNames(walk.newHillIds.map((hillId) => getHill(hillId).name))}</AppText>
      {hazards.length > 0 && (
        <AppText variant="caption" color={hazards[0].isSevere ? 'dangerText' : 'warning'}>
          {joinDetails(...hazards.map(({ title }) => title))}
        </AppText>
      )}
      <Button label={routeId ? 'Open saved route' : 'Open in planner'} onPress={openWalk} />
    </>
  );
}

export default function WalkCard({ walk, color, isSelected, onPress }) {
  const newCount = (
    <Column gap={0}>
      <AppText role={undefined} variant="title" align="center">
        {walk.newHillIds.length}
      </AppText>
      <AppText variant="caption" color="muted" align="center">
        new
      </AppText>
    </Column>
  );
  return (
    <Card style={isSelected && styles.selected}>
      <Touchable aria-expanded={isSelected} onPress={onPress}>
        <RouteSummaryRow route={walk} color={color} trailing={newCount}>
          <AppText variant="caption" color="muted">
            {walk.routeId ? 'One of your saved routes' : walk.startName}
          </AppText>
        </RouteSummaryRow>
      </Touchable>
      {isSelected && <WalkDetails walk={walk} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  selected: { borderColor: colors.link },
});
