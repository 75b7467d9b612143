import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { colors } from '../../common/theme';

/** Heads a card: its nearest ridge is the card's own colour. */
export default function RidgeBanner() {
  return (
    <Svg
      aria-hidden
      width="100%"
      height={84}
      viewBox="0 0 360 84"
      preserveAspectRatio="xMidYMax slice"
    >
      <Rect width={360} height={80} fill={colors.infoTint} />
      <Circle cx={104} cy={36} r={14} fill={colors.warning} />
      <Path d="M0 48l34-18 40 20 36-6 40-18 46 24 80-6 44-18 40 20v34H0z" fill={colors.link} />
      <Path d="M0 66l60-12 56 10 62-16 22 4 44-32 30 26 18-4 68 24v14H0z" fill={colors.primary} />
      <Path d="M244 20l19 16.5-8 2.5-6-5-7 6-7-6-12 2z" fill={colors.text} />
      <Path d="M0 72l70-6 90 10 90-12 110 10v12H0z" fill={colors.card} />
    </Svg>
  );
}
