import Svg, { Circle, G, Path } from 'react-native-svg';
import { getWeatherType } from '../../services/forecast/weatherCodes';
import { usePalette } from './palette';

const CLOUD_PATH = 'M9 21a5 5 0 0 1-.6-9.96A7.5 7.5 0 0 1 22.8 10a5.5 5.5 0 0 1 .7 11z';
const RAYS_PATH =
  'M16 3v3M16 26v3M3 16h3M26 16h3M6.8 6.8l2.1 2.1M23.1 23.1l2.1 2.1M6.8 25.2l2.1-2.1M23.1 8.9l2.1-2.1';
const MOON_PATH = 'M14 6a10 10 0 1 0 12 12A8.6 8.6 0 0 1 14 6z';

const DRIZZLE = { tone: 'rain', path: 'M11 24.5l-.3 1M16.5 26.5l-.3 1M22 24.5l-.3 1', width: 2 };
const RAIN = { tone: 'rain', path: 'M11 24l-1.6 5M17 24l-1.6 5M23 24l-1.6 5', width: 2 };
const SNOW = {
  tone: 'snow',
  path: 'M11 23.5v7M8 25.2l6 3.6M8 28.8l6-3.6M21 23.5v7M18 25.2l6 3.6M18 28.8l6-3.6',
  width: 1.3,
};

const SYMBOLS = {
  clear: { hasSky: true },
  partlyCloudy: { hasSky: true, cloudTone: 'cloud' },
  overcast: { cloudTone: 'darkCloud' },
  fog: { cloudTone: 'darkCloud', marks: { tone: 'cloud', path: 'M5 24.5h20M9 28.5h18', width: 2 } },
  drizzle: { cloudTone: 'darkCloud', marks: DRIZZLE },
  showers: { hasSky: true, cloudTone: 'cloud', marks: RAIN },
  rain: { cloudTone: 'darkCloud', marks: RAIN },
  freezingRain: { cloudTone: 'ice', marks: RAIN },
  snowShowers: { hasSky: true, cloudTone: 'cloud', marks: SNOW },
  snow: { cloudTone: 'darkCloud', marks: SNOW },
  thunder: {
    cloudTone: 'darkCloud',
    marks: { tone: 'sun', path: 'M17.5 17l-4.5 7h6l-4 6.5', width: 2.2 },
  },
  unknown: { marks: { tone: 'muted', path: 'M13 16h6', width: 1.5 } },
};

function SunOrMoon({ isNight, isBehindCloud }) {
  const palette = usePalette();
  return (
    <G transform={isBehindCloud ? 'translate(11.5 -1) scale(0.68)' : undefined}>
      {isNight ? (
        <Path d={MOON_PATH} fill={isBehindCloud ? palette.darkCloud : palette.cloud} />
      ) : (
        <>
          <Circle cx={16} cy={16} r={6.5} fill={palette.sun} />
          <Path d={RAYS_PATH} stroke={palette.sun} strokeWidth={2} strokeLinecap="round" />
        </>
      )}
    </G>
  );
}

export default function WeatherSymbol({ code, isNight, size = 32 }) {
  const palette = usePalette();
  const { hasSky, cloudTone, marks } = SYMBOLS[getWeatherType(code)?.kind ?? 'unknown'];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 32 32">
      {hasSky && <SunOrMoon isNight={isNight} isBehindCloud={Boolean(cloudTone)} />}
      {cloudTone && (
        <Path
          d={CLOUD_PATH}
          fill={palette[cloudTone]}
          transform={marks ? undefined : 'translate(-1 4)'}
        />
      )}
      {marks && (
        <Path
          d={marks.path}
          fill="none"
          stroke={palette[marks.tone]}
          strokeWidth={marks.width}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}
