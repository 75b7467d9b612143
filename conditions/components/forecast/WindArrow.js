import Svg, { Path } from 'react-native-svg';
import { usePalette } from './palette';

/** Points the way the wind blows: down the screen for a northerly. */
export default function WindArrow({ fromDeg }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={16} height={16}>
      {fromDeg !== null && (
        <Path
          d="M8 15L3.5 2.5 8 5l4.5-2.5z"
          fill={palette.text}
          transform={`rotate(${fromDeg} 8 8)`}
        />
      )}
    </Svg>
  );
}
