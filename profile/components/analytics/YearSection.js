import { useState } from 'react';
import Card from '../../../common/components/Card';
import Section from '../../../common/components/Section';
import SegmentedControl from '../../../common/components/SegmentedControl';
import useFormatters from '../../../common/hooks/useFormatters';
import { formatAmount } from '../../services/amounts';
import BarRows from './BarRows';
import { getDefaultMetric, getMetricUnit, METRICS } from './metrics';

export default function YearSection({ yearTotals }) {
  const formatters = useFormatters();
  const [metric, setMetric] = useState(() => getDefaultMetric(yearTotals));
  const rows = yearTotals.map((totals) => ({
    label: totals.date,
    value: totals[metric],
    text: formatAmount(getMetricUnit(metric), totals[metric], formatters),
  }));
  return (
    <Section title="Year by year">
      <Card>
        <SegmentedControl
          label="Yearly figure"
          options={METRICS}
          value={metric}
          onChange={setMetric}
        />
        <BarRows rows={rows.reverse()} labelWidth={36} />
      </Card>
    </Section>
  );
}
