import AppText from '../../../common/components/AppText';
import { usePalette } from './palette';

const MAX_CHART_FONT_SCALE = 1.15;

/** `tone` is a key of the forecast palette. Text `isInChart` must fit a cell of fixed size. */
export default function ForecastText({ tone = 'text', isInChart, style, ...textProps }) {
  const palette = usePalette();
  return (
    <AppText
      variant={isInChart ? 'label' : 'body'}
      align={isInChart ? 'center' : undefined}
      maxFontSizeMultiplier={isInChart ? MAX_CHART_FONT_SCALE : undefined}
      style={[{ color: palette[tone] }, style]}
      {...textProps}
    />
  );
}
