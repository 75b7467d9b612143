import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../common/components/AppText';
import Chip from '../../../common/components/Chip';
import Column from '../../../common/components/Column';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import { colors, floatingShadow, radii, spacing } from '../../../common/theme';
import MapButton from '../../../map/components/MapButton';
import MapControls from '../../../map/components/MapControls';
import RegionOffer from '../../../map/components/RegionOffer';
import { groundToggled } from '../../routesSlice';
import { ROUTE_TYPE_LABELS } from '../../services/collections';
import GroundLegend from '../GroundLegend';

const MIN_OFFER_ZOOM = 9;
export const MAP_CREDIT_HEIGHT = 32;

function getHint({ draft, route, pendingEdit }) {
  if (pendingEdit) {
    return 'movedId' in pendingEdit
      ? 'Tap where the waypoint should go'
      : 'Tap where to insert the waypoint';
  }
  if (route?.type === 'multiDay' && route.dayBreaks.length === 0 && route.waypoints.length > 2) {
    return 'Tap a waypoint to end a day there';
  }
  return ['Tap the map where you will start', 'Now tap a summit or a path'][draft.waypoints.length];
}

function PlannerHint({ planner }) {
  const hint = getHint(planner);
  if (!hint) {
    return null;
  }
  return (
    <Row gap={0} style={styles.hint}>
      <AppText variant="label" color="overlayText" style={styles.hintText}>
        {hint}
      </AppText>
      {planner.pendingEdit && (
        <IconButton
          icon="close"
          label="Cancel"
          color="overlayText"
          onPress={() => planner.setPendingEdit(null)}
        />
      )}
    </Row>
  );
}

/** What floats over the planner's map. */
export default function PlannerControls({ planner, camera, coveredHeight }) {
  const { draft, dispatch, canUndo } = planner;
  const dispatchToStore = useDispatch();
  const isGroundShown = useSelector((state) => state.routes.isGroundShown);
  return (
    <>
      <View style={styles.top}>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <Row role="radiogroup" aria-label="Type of route" gap={6} style={styles.inset}>
            {Object.entries(ROUTE_TYPE_LABELS).map(([type, label]) => (
              <Chip
                key={type}
                isOverMap
                role="radio"
                label={label}
                isSelected={type === draft.type}
                onPress={() => dispatch({ type: 'setOptions', options: { type } })}
              />
            ))}
          </Row>
        </ScrollView>
        <Column gap={spacing.sm} style={styles.inset}>
          {camera?.zoom >= MIN_OFFER_ZOOM && <RegionOffer point={camera.center} />}
          <PlannerHint planner={planner} />
          <GroundLegend camera={camera} />
        </Column>
      </View>
      <MapControls style={{ bottom: coveredHeight + MAP_CREDIT_HEIGHT }}>
        <MapButton
          icon="layers-outline"
          label={isGroundShown ? 'Hide ground' : 'Show ground'}
          isActive={isGroundShown}
          onPress={() => dispatchToStore(groundToggled())}
        />
        {draft.waypoints.length > 1 && (
          <MapButton
            icon="swap-horizontal"
            label="Reverse"
            onPress={() => dispatch({ type: 'reverse' })}
          />
        )}
        <MapButton
          icon="arrow-undo"
          label="Undo"
          disabled={!canUndo}
          onPress={() => dispatch({ type: 'undo' })}
        />
      </MapControls>
    </>
  );
}

const styles = StyleSheet.create({
  top: { position: 'absolute', top: spacing.xs, left: 0, right: 0, pointerEvents: 'box-none' },
  inset: { paddingHorizontal: spacing.gap, paddingBottom: spacing.xs, pointerEvents: 'box-none' },
  hint: {
    alignSelf: 'center',
    borderRadius: radii.chip,
    backgroundColor: colors.overlay,
    ...floatingShadow,
  },
  hintText: { flexShrink: 1, paddingVertical: spacing.sm, paddingHorizontal: spacing.page },
});
