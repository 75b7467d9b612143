import { useMemo } from 'react';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import LineThumbnail from '../../common/components/LineThumbnail';
import Row from '../../common/components/Row';
import { preventWrapping } from '../../common/format/preventWrapping';
import { joinDetails } from '../../common/format/text';
import { formatDuration } from '../../common/format/units';
import useFormatters from '../../common/hooks/useFormatters';
import { spacing } from '../../common/theme';
import { simplifyLine } from '../services/geometry';
import { getRoutePoints } from '../services/routeLine';

const OUTLINE_TOLERANCE_SHARE = 0.003;

/** A route's shape, name and figures. Children are further lines of text. */
export default function RouteSummaryRow({ route, color, trailing, children }) {
  const { formatDistance, formatHeight } = useFormatters();
  const outline = useMemo(
    () => simplifyLine(getRoutePoints(route), route.distanceM * OUTLINE_TOLERANCE_SHARE),
    [route],
  );
  const figures = [
    formatDistance(route.distanceM),
    route.ascentM === null ? 'ascent unknown' : `${formatHeight(route.ascentM)} up`,
    route.ascentM !== null && formatDuration(route.estMinutes * 60),
  ];
  return (
    <Row gap={spacing.gap}>
      <LineThumbnail points={outline} color={color} />
      <Column fill gap={2}>
        <AppText variant="strong">{route.name}</AppText>
        <AppText variant="caption">{joinDetails(...figures.map(preventWrapping))}</AppText>
        {children}
      </Column>
      {trailing}
    </Row>
  );
}
