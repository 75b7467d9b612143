import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Row from '../../../common/components/Row';
import { formatNumber } from '../../../common/format/text';
import { METRES_PER_MILE } from '../../../common/format/units';
import useFormatters from '../../../common/hooks/useFormatters';
import { formatStopwatch } from '../../recording/services/liveStatus';
import { classifyGap, describeGap, formatGap, formatSeconds } from '../services/gapText';

const HEADINGS = ['To', 'Time', 'Change', 'Gap'];

function describeDifference(differenceS) {
  return `${formatSeconds(Math.abs(differenceS))} ${differenceS > 0 ? 'lost' : 'gained'}`;
}

function Cells({ cells, ...rowProps }) {
  return (
    <Row gap={0} style={styles.row} {...rowProps}>
      {cells.map(({ text, color }, index) => (
        <AppText
          key={index}
          color={color}
          align={index === 0 ? 'left' : 'right'}
          style={styles.cell}
        >
          {text}
        </AppText>
      ))}
    </Row>
  );
}

export function SplitHeadings({ hasOpponent }) {
  const cells = HEADINGS.slice(0, hasOpponent ? 4 : 2).map((text) => ({ text, color: 'muted' }));
  return <Cells aria-hidden cells={cells} />;
}

export function SplitRow({ row: { toM, durationS, differenceS, gapS } }) {
  const unit = useFormatters().units.distance;
  // With one decimal, neighbouring splits would have the same label in miles.
  const distance = `${formatNumber(toM / (unit === 'mi' ? METRES_PER_MILE : 1000), 2)} ${unit}`;
  const hasOpponent = gapS !== null;
  const gapCells = (hasOpponent ? [differenceS, gapS] : []).map((seconds) => ({
    text: formatGap(seconds),
    color: classifyGap(seconds).color,
  }));
  const phrases = hasOpponent ? [describeDifference(differenceS), describeGap(gapS)] : [];
  return (
    <Cells
      accessible
      role="group"
      aria-label={[`To ${distance}`, formatSeconds(durationS), ...phrases].join(', ')}
      cells={[
        { text: distance, color: 'muted' },
        { text: formatStopwatch(durationS) },
        ...gapCells,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6 },
  cell: { flex: 1, fontSize: 14, fontVariant: ['tabular-nums'] },
});
