import BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import SegmentedControl from '../../../common/components/SegmentedControl';
import { sheetAppearance } from '../../../common/components/Sheet';
import { colors, radii, spacing } from '../../../common/theme';
import useHazards from '../../hooks/useHazards';
import RouteFigures from '../RouteFigures';
import RouteHeadline from '../RouteHeadline';
import PlannerDetails from './PlannerDetails';
import WaypointList from './WaypointList';

const HANDLE_HEIGHT = 20;
const TABS = [
  { value: 'details', label: 'Details' },
  { value: 'waypoints', label: 'Waypoints' },
];

function PlannerStatus({ planner: { route, points, errorMessage } }) {
  const problem = useHazards({ points }).find(({ isSevere }) => isSevere)?.title ?? errorMessage;
  if (route && !problem) {
    return <RouteHeadline route={route} variant="caption" />;
  }
  return (
    <AppText variant={problem ? 'label' : 'caption'} color={problem ? 'dangerText' : 'muted'}>
      {problem ?? 'Add two waypoints to get a route.'}
    </AppText>
  );
}

/** The route's figures, which stay in view, over its details and its list of waypoints. */
export default function PlannerSheet({
  planner,
  collapsedHeight,
  onCollapsedHeightChange,
  onSave,
  onScrub,
  onSelectWaypoint,
}) {
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const [tab, setTab] = useState('details');
  const { route, isRouting, pendingEdit } = planner;

  useEffect(() => {
    if (pendingEdit) {
      sheetRef.current.collapse();
    }
  }, [pendingEdit]);

  return (
    <BottomSheet
      {...sheetAppearance}
      ref={sheetRef}
      backgroundStyle={styles.background}
      snapPoints={[collapsedHeight, '80%']}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      // Vertical drags inside the open sheet scroll the details and reorder the waypoints.
      enableContentPanningGesture={false}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <Column
        gap={spacing.sm}
        style={styles.inset}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > 0 && onCollapsedHeightChange(layout.height + HANDLE_HEIGHT)
        }
      >
        <RouteFigures figures={route} />
        <Row>
          <Column fill>
            <PlannerStatus planner={planner} />
          </Column>
          <IconButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            label={isExpanded ? 'Hide details' : 'Show details'}
            style={styles.toggle}
            onPress={() => sheetRef.current.snapToIndex(isExpanded ? 0 : 1)}
          />
          <Button label="Save" disabled={!route} isBusy={isRouting} onPress={onSave} />
        </Row>
      </Column>
      <Column style={styles.inset}>
        <SegmentedControl label="Show" options={TABS} value={tab} onChange={setTab} />
      </Column>
      {tab === 'details' ? (
        <ScrollView tabIndex={0} contentContainerStyle={[styles.inset, styles.details]}>
          <PlannerDetails planner={planner} onScrub={onScrub} />
        </ScrollView>
      ) : (
        <WaypointList planner={planner} onSelect={onSelectWaypoint} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // A percentage height can leave a fraction of a pixel uncovered.
  background: { bottom: -1 },
  inset: { paddingHorizontal: spacing.page, paddingBottom: spacing.gap },
  details: { gap: spacing.gap },
  toggle: { borderRadius: radii.button, backgroundColor: colors.raised },
});
