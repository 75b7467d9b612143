// WMO codes from best to worst for a walker, which is not their numeric order.
const WEATHER_TYPES = [
  [0, 'clear', 'Clear'],
  [1, 'clear', 'Mostly clear'],
  [2, 'partlyCloudy', 'Partly cloudy'],
  [3, 'overcast', 'Overcast'],
  [45, 'fog', 'Fog'],
  [48, 'fog', 'Freezing fog'],
  [51, 'drizzle', 'Light drizzle'],
  [53, 'drizzle', 'Drizzle'],
  [55, 'drizzle', 'Heavy drizzle'],
  [80, 'showers', 'Light showers'],
  [61, 'rain', 'Light rain'],
  [81, 'showers', 'Showers'],
  [63, 'rain', 'Rain'],
  [77, 'snow', 'Snow grains'],
  [85, 'snowShowers', 'Snow showers'],
  [71, 'snow', 'Light snow'],
  [82, 'showers', 'Heavy showers'],
  [65, 'rain', 'Heavy rain'],
  [73, 'snow', 'Snow'],
  [86, 'snowShowers', 'Heavy snow showers'],
  [75, 'snow', 'Heavy snow'],
  [56, 'freezingRain', 'Freezing drizzle'],
  [57, 'freezingRain', 'Freezing drizzle'],
  [66, 'freezingRain', 'Freezing rain'],
  [67, 'freezingRain', 'Freezing rain'],
  [95, 'thunder', 'Thunderstorms'],
  [96, 'thunder', 'Thunder and hail'],
  [99, 'thunder', 'Thunder and hail'],
].map(([code, kind, label], severity) => ({ code, kind, label, severity }));

const TYPES_BY_CODE = new Map(WEATHER_TYPES.map((type) => [type.code, type]));
const DRY_KINDS = ['clear', 'partlyCloudy', 'overcast', 'fog'];
const DANGEROUS_KINDS = ['freezingRain', 'thunder'];
const MIN_WET_HOUR_COUNT = 2;

/** @returns {?{ kind: string, label: string }} null for a null or unknown code */
export const getWeatherType = (code) => TYPES_BY_CODE.get(code) ?? null;

/** The worst of the hourly codes if it is dangerous or two hours are wet; otherwise the median. */
export function selectRepresentativeCode(codes) {
  const types = codes.map(getWeatherType).filter(Boolean);
  if (types.length === 0) {
    return null;
  }
  types.sort((a, b) => a.severity - b.severity);
  const worstType = types.at(-1);
  const wetHourCount = types.filter((type) => !DRY_KINDS.includes(type.kind)).length;
  return DANGEROUS_KINDS.includes(worstType.kind) || wetHourCount >= MIN_WET_HOUR_COUNT
    ? worstType.code
    : types[Math.floor(types.length / 2)].code;
}
