import { useId } from 'react';
import Svg, { ClipPath, Defs, Line, Path, Rect } from 'react-native-svg';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import useFormatters from '../../../common/hooks/useFormatters';
import { spacing } from '../../../common/theme';
import ForecastText from './ForecastText';
import { usePalette } from './palette';

const WIDTH = 88;
const HEIGHT = 56;
const SUMMIT_Y = 12;
const HILL_PATH = `M0 ${HEIGHT}L20 33l7 4L47 ${SUMMIT_Y}l14 17 7-4L${WIDTH} ${HEIGHT}z`;

function describeLevel({ levelM, heightM, formatHeight }) {
  if (levelM <= 0) {
    return 'Freezing at all heights';
  }
  const side = levelM < heightM ? 'below' : 'above';
  return `${formatHeight(Math.abs(levelM - heightM))} ${side} the summit`;
}

/** The hill to scale, white above the freezing level. */
export default function FreezingLevel({ levelM, heightM }) {
  const palette = usePalette();
  const { formatHeight } = useFormatters();
  const clipId = useId();
  if (levelM === null) {
    return (
      <ForecastText variant="caption" tone="muted">
        No freezing level is forecast for this day yet.
      </ForecastText>
    );
  }
  const levelY = Math.max(
    2,
    HEIGHT - 1 - (Math.max(levelM, 0) / heightM) * (HEIGHT - 1 - SUMMIT_Y),
  );
  return (
    <Row gap={spacing.gap}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={HILL_PATH} />
          </ClipPath>
        </Defs>
        <Path d={HILL_PATH} fill={palette.hillside} />
        <Rect width={WIDTH} height={levelY} fill={palette.snow} clipPath={`url(#${clipId})`} />
        <Line
          x2={WIDTH}
          y1={levelY}
          y2={levelY}
          stroke={palette.ice}
          strokeWidth={1.5}
          strokeDasharray="4 3"
        />
      </Svg>
      <Column fill gap={0}>
        <ForecastText variant="caption" tone="muted">
          Lowest freezing level
        </ForecastText>
        <ForecastText variant="section" role={undefined}>
          {formatHeight(Math.max(levelM, 0))}
        </ForecastText>
        <ForecastText variant="caption">
          {describeLevel({ levelM, heightM, formatHeight })}
        </ForecastText>
      </Column>
    </Row>
  );
}
