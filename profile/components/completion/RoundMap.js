import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../../common/theme';
import { getListPositions } from '../../../hills/services/hillTable';
import { buildRoundMap } from '../../services/roundMap';

const MAP_SIZE = { width: 340, height: 240 };
const LAND_COLOR = '#24406E';

export default function RoundMap({ list, finalHill }) {
  const { project, landPath, hillsPath } = useMemo(
    () => buildRoundMap(getListPositions(list.id), MAP_SIZE),
    [list],
  );
  const finish = finalHill && project(finalHill);
  return (
    <View accessible role="img" aria-label={`Map of the ${list.name}`} style={styles.map}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox={`0 0 ${MAP_SIZE.width} ${MAP_SIZE.height}`}
      >
        <Path d={landPath} fill={LAND_COLOR} fillRule="evenodd" />
        <Path d={hillsPath} fill={colors.success} stroke={colors.infoTint} strokeWidth={0.4} />
        {finish && (
          <>
            <Circle cx={finish.x} cy={finish.y} r={12} fill={colors.warning} fillOpacity={0.3} />
            <Circle
              cx={finish.x}
              cy={finish.y}
              r={6}
              fill={colors.warning}
              stroke={colors.text}
              strokeWidth={1.5}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { aspectRatio: MAP_SIZE.width / MAP_SIZE.height, backgroundColor: colors.infoTint },
});
