import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import AppText from '../../../common/components/AppText';
import Row from '../../../common/components/Row';
import { formatPartialDate } from '../../../common/format/dates';
import { formatNumber } from '../../../common/format/text';
import { colors } from '../../../common/theme';
import { getDayAtIndex, truncateDate } from '../../services/calendar';

const HEIGHT = 150;
const INSET = 6;
const MIN_SPAN_DAYS = 30;
const GRID_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

const formatMonth = (dayIndex) => formatPartialDate(truncateDate(getDayAtIndex(dayIndex), 'month'));

/** Steps up to today, then a dashed line to the projected finish. `trend` needs a point. */
export default function TrendChart({ trend, hillCount }) {
  const [width, setWidth] = useState(0);
  const { points, undatedCount, remainingCount, todayIndex, finishDayIndex } = trend;
  const lineEndIndex = remainingCount > 0 ? todayIndex : points.at(-1).dayIndex;
  const endIndex = finishDayIndex ?? lineEndIndex;
  const startIndex = Math.min(points[0].dayIndex, endIndex - MIN_SPAN_DAYS);
  const getX = (dayIndex) =>
    Math.round(INSET + ((dayIndex - startIndex) / (endIndex - startIndex)) * (width - 2 * INSET));
  const getY = (count) => Math.round(HEIGHT - INSET - (count / hillCount) * (HEIGHT - 2 * INSET));

  const steps = points
    .map((point) => `H${getX(point.dayIndex)}V${getY(point.baggedCount)}`)
    .join('');
  const line = `M${INSET} ${getY(undatedCount)}${steps}H${getX(lineEndIndex)}`;
  const grid = GRID_FRACTIONS.map((fraction) => `M0 ${getY(hillCount * fraction)}H${width}`).join(
    '',
  );
  const lineEnd = { x: getX(lineEndIndex), y: getY(hillCount - remainingCount) };

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart of hills bagged from ${formatMonth(startIndex)} to ${formatMonth(endIndex)}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <AppText variant="caption" color="muted">
        All {formatNumber(hillCount)}
      </AppText>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Path d={grid} stroke={colors.outline} strokeDasharray="2 4" />
        <Path d={`${line}V${getY(0)}H${INSET}z`} fill={colors.bagged} fillOpacity={0.16} />
        <Path d={line} fill="none" stroke={colors.bagged} strokeWidth={2} strokeLinejoin="round" />
        {finishDayIndex !== null && (
          <>
            <Path
              d={`M${lineEnd.x} ${lineEnd.y}L${getX(endIndex)} ${INSET}`}
              stroke={colors.warning}
              strokeWidth={2}
              strokeDasharray="5 5"
            />
            <Circle cx={getX(endIndex)} cy={INSET} r={5} fill={colors.warning} />
          </>
        )}
        <Circle cx={lineEnd.x} cy={lineEnd.y} r={5} fill={colors.bagged} />
      </Svg>
      <Row spread>
        {[startIndex, endIndex].map((dayIndex) => (
          <AppText key={dayIndex} variant="caption" color="muted">
            {formatMonth(dayIndex)}
          </AppText>
        ))}
      </Row>
    </View>
  );
}
