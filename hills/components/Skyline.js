import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { colors } from '../../common/theme';

/** Fills its parent. */
export default function Skyline() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height="100%"
      style={StyleSheet.absoluteFill}
      viewBox="0 0 390 220"
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.page} />
          <Stop offset="0.55" stopColor={colors.infoTint} />
          <Stop offset="1" stopColor={colors.link} />
        </LinearGradient>
      </Defs>
      <Rect width={390} height={218} fill="url(#sky)" />
      <Circle cx={92} cy={116} r={22} fill={colors.warning} />
      <Path d="M0 150l38-26 30 14 52-22 44 24 120-10 50-32 56 40v82H0z" fill={colors.link} />
      <Path d="M40 200l78-48 30 8 44-52 16 6 34-52 40 56 20-6 88 62v46H40z" fill={colors.primary} />
      <Path d="M242 62l27 38-17-7-8 15-10-14-18 8z" fill={colors.text} />
      <Path d="M238 64l2-14h4l2 14z" fill={colors.text} />
      <Path d="M0 166l54-14 70 30 62-16 84 26 66-30 54 12v46H0z" fill={colors.infoTint} />
      <Path d="M0 204l84-16 96 20 104-8 106 8v14H0z" fill={colors.page} />
    </Svg>
  );
}
