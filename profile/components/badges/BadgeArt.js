import { memo, useId } from 'react';
import Svg, { ClipPath, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import { colors } from '../../../common/theme';
import emblems from './emblems';
import { FRAMES_BY_KIND, LOCKED_PALETTE } from './frames';

const FAR_HILLS = 'M0 72l18-13 13 9 12-6 13 8 19-15 25 18v27H0z';
const NEAR_HILLS = 'M0 84l26-9 20 7 18-9 36 12v15H0z';
const SNOW_CAPS = 'M75 55l11 8-5 1.5-3-2.5-4 3-3-3-6 1zM18 59l9 6.2-4 1.3-3-2-3 2.5-3-2.5-4.5 .6z';
const DIAL = 'M12 2a10 10 0 1 0 0 20 10 10 0 0 0 0-20z';
const SECTORS_BY_PERCENTAGE = {
  25: 'M12 12V2a10 10 0 0 1 10 10z',
  50: 'M12 12V2a10 10 0 0 1 0 20z',
  75: 'M12 12V2A10 10 0 1 1 2 12z',
};

/** Draws `emblem` or, with none, a dial filled to `percentage`. */
function BadgeArt({ kind, emblem, percentage, isEarned, size }) {
  const id = useId().replace(/\W/g, '');
  const { shape } = FRAMES_BY_KIND[kind];
  const { rim, sky, hills } = isEarned ? FRAMES_BY_KIND[kind] : LOCKED_PALETTE;
  const ink = isEarned ? colors.text : colors.muted;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={`sky${id}`} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0.15" stopColor={sky[0]} />
          <Stop offset="0.8" stopColor={sky[1]} />
        </LinearGradient>
        <ClipPath id={`frame${id}`}>
          <Path d={shape} />
        </ClipPath>
      </Defs>
      <Path d={shape} fill={`url(#sky${id})`} />
      <G clipPath={`url(#frame${id})`}>
        <Path d={FAR_HILLS} fill={hills[0]} />
        <Path d={SNOW_CAPS} fill={rim} />
        <Path d={NEAR_HILLS} fill={hills[1]} />
      </G>
      <Path d={shape} fill="none" stroke={rim} strokeWidth={3.5} strokeLinejoin="round" />
      <G transform="translate(31 19) scale(1.58)">
        <Path
          d={emblems[emblem] ?? DIAL}
          fill="none"
          stroke={ink}
          strokeWidth={1.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {!emblem && <Path d={SECTORS_BY_PERCENTAGE[percentage]} fill={ink} />}
      </G>
    </Svg>
  );
}

export default memo(BadgeArt);
