import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Row from '../../../common/components/Row';
import { formatNumber } from '../../../common/format/text';
import { METRES_PER_FOOT, METRES_PER_MILE, UNKNOWN_VALUE } from '../../../common/format/units';
import { formatGridReference } from '../../../common/geo/gridReference';
import useFormatters from '../../../common/hooks/useFormatters';
import useNow from '../../../common/hooks/useNow';
import { formatStopwatch, getElapsedS } from '../services/liveStatus';

const MAX_FONT_SCALE = 1.4;

/** Columns have fixed widths, so that figures do not shift as they change. */
function FigureRow({ figures, variant }) {
  return (
    <Row>
      {figures.map(({ label, value }, index) => (
        <View key={label} accessible style={index === 0 ? styles.wideCell : styles.cell}>
          <AppText
            adjustsFontSizeToFit
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            variant={variant}
          >
            {value}
          </AppText>
          <AppText variant="caption" color="muted" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

export default function LiveFigures({ state }) {
  const { units, formatHeight } = useFormatters();
  const now = useNow({ intervalMs: 1000 });
  const { position } = state;
  const distance = state.distanceM / (units.distance === 'mi' ? METRES_PER_MILE : 1000);
  const ascent = state.ascentM / (units.height === 'ft' ? METRES_PER_FOOT : 1);
  return (
    <>
      <FigureRow
        variant="figure"
        figures={[
          { label: 'Time', value: formatStopwatch(getElapsedS(state, now)) },
          { label: `Distance, ${units.distance}`, value: formatNumber(distance, 2) },
          { label: `Ascent, ${units.height}`, value: formatNumber(ascent) },
        ]}
      />
      <FigureRow
        variant="strong"
        figures={[
          {
            label: 'Grid reference',
            value: (position && formatGridReference(position)) ?? UNKNOWN_VALUE,
          },
          { label: 'Height', value: formatHeight(position?.eleM) },
          { label: 'Summits', value: formatNumber(state.summits.length) },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  wideCell: { flex: 3 },
  cell: { flex: 2 },
});
