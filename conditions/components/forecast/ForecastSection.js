import Section from '../../../common/components/Section';
import HillForecast from './HillForecast';

export default function ForecastSection({ hill, children }) {
  return (
    <Section title="Summit forecast">
      {children}
      <HillForecast hill={hill} />
    </Section>
  );
}
