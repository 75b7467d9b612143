import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Column from '../../common/components/Column';
import Screen from '../../common/components/Screen';
import VirtualList from '../../common/components/VirtualList';
import { getBoundingBox } from '../../common/geo/distance';
import { spacing } from '../../common/theme';
import HillsLayer from '../../hills/layers/HillsLayer';
import MapView from '../../map/components/MapView';
import PinLayer from '../../map/layers/PinLayer';
import { FOOTER_CLEARANCE_PROPS } from '../footerClearance';
import RouteLineLayer from '../layers/RouteLineLayer';
import WalkLinesLayer from '../layers/WalkLinesLayer';
import { getWalkColor } from '../routeColors';
import { getRoutePoints } from '../services/routeLine';
import WalkCard from './WalkCard';

const NO_ITEMS = [];

const getWalkKey = (walk) => walk.key;

function WalksMap({ walks, selectedWalk, hills, emptyBox, onSelect }) {
  const points = selectedWalk ? getRoutePoints(selectedWalk) : NO_ITEMS;
  const startPins = useMemo(
    () => points.slice(0, 1).map(({ lat, lon }) => ({ id: 'start', lat, lon, icon: 'parking' })),
    [points],
  );
  const framedPoints = selectedWalk ? points : walks.flatMap((walk) => walk.waypoints);
  return (
    <MapView
      label="Map of the walks"
      box={walks.length > 0 ? getBoundingBox(framedPoints) : emptyBox}
      style={styles.map}
      {...FOOTER_CLEARANCE_PROPS}
    >
      <WalkLinesLayer
        id="walks"
        routes={walks}
        getColor={getWalkColor}
        opacity={selectedWalk ? 0.2 : 1}
        onPress={onSelect}
      />
      <RouteLineLayer points={points} />
      <HillsLayer hills={selectedWalk || walks.length === 0 ? hills : NO_ITEMS} />
      <PinLayer id="walk-start" pins={startPins} />
    </MapView>
  );
}

/** A map of `walks` above their cards. Selecting one in either shows it in both. */
export default function WalkBrowser({ walks, selectsFirst, header, footer, ...mapProps }) {
  const listRef = useRef(null);
  const [selection, setSelection] = useState({});
  const defaultWalk = selectsFirst ? walks[0] : null;
  const selectedWalk = selection.walks === walks ? selection.walk : defaultWalk;

  function selectFromMap(walk) {
    setSelection({ walks, walk });
    listRef.current.scrollToIndex({ index: walks.indexOf(walk), animated: true });
  }

  const renderWalk = ({ item: walk, index }) => (
    <View style={styles.item}>
      <WalkCard
        walk={walk}
        color={getWalkColor(index)}
        isSelected={walk === selectedWalk}
        onPress={() => setSelection({ walks, walk: walk === selectedWalk ? null : walk })}
      />
    </View>
  );

  return (
    <Screen isScrollable={false}>
      <WalksMap walks={walks} selectedWalk={selectedWalk} onSelect={selectFromMap} {...mapProps} />
      <VirtualList
        ref={listRef}
        data={walks}
        extraData={selectedWalk}
        keyExtractor={getWalkKey}
        renderItem={renderWalk}
        ListHeaderComponent={<Column gap={spacing.sm}>{header}</Column>}
        ListFooterComponent={<Column style={styles.item}>{footer}</Column>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  map: { height: '40%' },
  item: { paddingTop: spacing.gap },
});
