import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../common/theme';

/** A green disc with a tick for a bagged hill, and a red triangle for a remaining one. */
export default function SummitMark({ isBagged, size = 22 }) {
  return (
    <Svg
      role="img"
      aria-label={isBagged ? 'Bagged' : 'Remaining'}
      width={size}
      height={size}
      viewBox="0 0 24 24"
    >
      {isBagged ? (
        <>
          <Circle cx={12} cy={12} r={11} fill={colors.bagged} />
          <Path
            d="M7 12.5l3.5 3.5L17 9"
            fill="none"
            stroke={colors.page}
            strokeWidth={2.6}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      ) : (
        <Path
          d="M12 4l9 16H3z"
          fill="none"
          stroke={colors.remaining}
          strokeWidth={2.2}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
