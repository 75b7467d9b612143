import { useMemo } from 'react';
import useFormatters from '../../common/hooks/useFormatters';
import { createWeatherFormatters } from '../services/forecast/weatherFormatters';

export default function useWeatherFormatters() {
  const formatters = useFormatters();
  return useMemo(() => createWeatherFormatters(formatters), [formatters]);
}
