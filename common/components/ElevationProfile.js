import { memo, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { formatClockTime } from '../format/dates';
import { joinDetails } from '../format/text';
import { findSampleAtDistance } from '../geo/profile';
import useFormatters from '../hooks/useFormatters';
import { clampValue } from '../numbers';
import { colors, spacing } from '../theme';
import AppText from './AppText';
import Column from './Column';
import Row from './Row';

const INSET = 8;
const SPAN_HEIGHT = 8;
const MIN_HEIGHT_RANGE_M = 60;
const MARK_SNAP_DISTANCE = 8;
const ACCESSIBILITY_STEP_COUNT = 20;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const NO_ITEMS = [];

function createScale(profile, width, height) {
  const heightsM = profile.map((sample) => sample.eleM);
  const lowM = Math.min(...heightsM);
  const highM = Math.max(...heightsM);
  const rangeM = Math.max(highM - lowM, MIN_HEIGHT_RANGE_M);
  const totalM = profile.at(-1).distanceM;
  const plotWidth = Math.max(width - 2 * INSET, 1);
  const baseY = height - SPAN_HEIGHT - INSET;
  return {
    lowM,
    highM,
    totalM,
    width,
    height,
    getX: (distanceM) => INSET + (Math.min(distanceM, totalM) / totalM) * plotWidth,
    getY: (eleM) => baseY - ((eleM - lowM) / rangeM) * (baseY - INSET),
    getDistanceM: (x) => ((x - INSET) / plotWidth) * totalM,
  };
}

function SummitSymbol({ x, y, isBagged }) {
  const outline = { stroke: colors.card, strokeWidth: 1.5 };
  return isBagged ? (
    <Circle cx={x} cy={y} r={5.5} fill={colors.bagged} {...outline} />
  ) : (
    <Path d={`M${x} ${y - 7}l6.5 11h-13z`} fill={colors.remaining} {...outline} />
  );
}

const ProfilePlot = memo(({ profile, marks, spans, scale }) => {
  const { width, height, getX, getY } = scale;
  const line = `M${profile
    .map((sample) => `${getX(sample.distanceM).toFixed(1)} ${getY(sample.eleM).toFixed(1)}`)
    .join('L')}`;
  return (
    <>
      {[scale.lowM, scale.highM].map((eleM, index) => (
        <Path
          key={index}
          d={`M${INSET} ${getY(eleM)}H${width - INSET}`}
          stroke={colors.outline}
          strokeDasharray="3 4"
        />
      ))}
      <Path
        d={`${line}V${height}H${getX(profile[0].distanceM)}z`}
        fill={colors.route}
        fillOpacity={0.22}
      />
      <Path d={line} fill="none" stroke={colors.link} strokeWidth={2} strokeLinejoin="round" />
      {spans.map(({ fromM, toM, color }, index) => (
        <Rect
          key={index}
          x={getX(fromM)}
          y={height - SPAN_HEIGHT}
          width={getX(toM) - getX(fromM)}
          height={SPAN_HEIGHT}
          fill={color}
        />
      ))}
      {marks.map(({ id, distanceM, isBagged }) => (
        <SummitSymbol
          key={id}
          x={getX(distanceM)}
          y={getY(findSampleAtDistance(profile, distanceM).eleM)}
          isBagged={isBagged}
        />
      ))}
    </>
  );
});

function ProfileCursor({ sample, scale }) {
  const x = scale.getX(sample.distanceM);
  return (
    <>
      <Line x1={x} x2={x} y1={0} y2={scale.height} stroke={colors.text} />
      <Circle cx={x} cy={scale.getY(sample.eleM)} r={4} fill={colors.text} />
    </>
  );
}

function ProfileChart({ profile, marks = NO_ITEMS, spans = NO_ITEMS, onScrub, height = 120 }) {
  const { formatDistance, formatHeight } = useFormatters();
  const [width, setWidth] = useState(0);
  const [cursorM, setCursorM] = useState(null);
  const scale = useMemo(() => createScale(profile, width, height), [profile, width, height]);
  const cursor = cursorM === null ? null : findSampleAtDistance(profile, cursorM);

  function moveCursor(distanceM) {
    setCursorM(clampValue(distanceM, 0, scale.totalM));
    onScrub?.(findSampleAtDistance(profile, distanceM));
  }

  function stepCursor({ nativeEvent }) {
    const sign = nativeEvent.actionName === 'increment' ? 1 : -1;
    moveCursor((cursorM ?? 0) + (sign * scale.totalM) / ACCESSIBILITY_STEP_COUNT);
  }

  function describeSample({ distanceM, eleM, t }) {
    const mark = findSampleAtDistance(marks, distanceM);
    const isOnMark =
      mark && Math.abs(scale.getX(mark.distanceM) - scale.getX(distanceM)) <= MARK_SNAP_DISTANCE;
    return joinDetails(
      formatDistance(distanceM),
      formatHeight(eleM),
      t && formatClockTime(t),
      isOnMark && mark.label,
    );
  }

  const followTouch = (event) => moveCursor(scale.getDistanceM(event.x));
  // A vertical drag fails the pan, which leaves the page free to scroll.
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(followTouch),
    Gesture.Tap().runOnJS(true).onEnd(followTouch),
  );
  const readout = cursor
    ? describeSample(cursor)
    : `Lowest ${formatHeight(scale.lowM)} · highest ${formatHeight(scale.highM)}`;

  return (
    <Column gap={spacing.xs}>
      <AppText variant="label" color={cursor ? 'text' : 'muted'} numberOfLines={1}>
        {readout}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          role="slider"
          aria-label="Elevation profile"
          aria-valuemin={0}
          aria-valuemax={Math.round(scale.totalM)}
          aria-valuenow={Math.round(cursorM)}
          aria-valuetext={readout}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepCursor}
          onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
          style={{ height }}
        >
          <Svg aria-hidden width={width} height={height} style={styles.plot}>
            <ProfilePlot profile={profile} marks={marks} spans={spans} scale={scale} />
            {cursor && <ProfileCursor sample={cursor} scale={scale} />}
          </Svg>
        </View>
      </GestureDetector>
      <Row spread style={styles.axis}>
        {[0, 0.5, 1].map((fraction) => (
          <AppText key={fraction} variant="caption" color="muted">
            {fraction === 0 ? 'Start' : formatDistance(scale.totalM * fraction)}
          </AppText>
        ))}
      </Row>
    </Column>
  );
}

/**
 * Height against distance, from `buildProfile`. Dragging calls `onScrub(sample)`.
 * `marks` are summits, `{ id, label, distanceM, isBagged }`. `spans` colour the foot of the chart,
 * `{ fromM, toM, color }`.
 */
export default function ElevationProfile(props) {
  return props.profile.at(-1)?.distanceM > 0 ? <ProfileChart {...props} /> : null;
}

const styles = StyleSheet.create({
  plot: { position: 'absolute', pointerEvents: 'none' },
  axis: { paddingHorizontal: INSET },
});
