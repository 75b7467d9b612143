import { useCallback, useState } from 'react';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import ChipGroup from '../../../common/components/ChipGroup';
import Section from '../../../common/components/Section';
import StatRow from '../../../common/components/StatRow';
import { formatPartialDate } from '../../../common/format/dates';
import { formatNumber } from '../../../common/format/text';
import { UNKNOWN_VALUE } from '../../../common/format/units';
import useLogFigures from '../../hooks/useLogFigures';
import { computeListTrend, listChartableLists } from '../../services/screenFigures';
import TrendChart from './TrendChart';

function describeTrend({ points, remainingCount, finishDate, hillsPerYear }) {
  if (remainingCount === 0) {
    return 'You have climbed every hill on this list.';
  }
  if (points.length === 0) {
    return 'Log hills on this list with their dates to chart your progress.';
  }
  if (hillsPerYear === 0) {
    return 'There are too few new hills in the last two years to project a finish.';
  }
  const rate = `At your recent rate of ${formatNumber(hillsPerYear)} new hills a year`;
  return finishDate ? `${rate}.` : `${rate}, the finish is a lifetime away.`;
}

export default function ListTrendSection() {
  const lists = useLogFigures({ compute: listChartableLists });
  const [selectedId, setSelectedId] = useState(null);
  const list = lists.find(({ id }) => id === selectedId) ?? lists[0];
  const trend = useLogFigures({
    compute: useCallback((sources) => computeListTrend(sources, list.id), [list]),
  });
  const stats = [
    { label: 'Bagged', value: formatNumber(list.hillCount - trend.remainingCount) },
    { label: 'To go', value: formatNumber(trend.remainingCount) },
    {
      label: 'Projected finish',
      value: trend.finishDate ? formatPartialDate(trend.finishDate) : UNKNOWN_VALUE,
    },
  ];
  return (
    <Section title="List progress">
      <ChipGroup
        isScrollable
        label="List"
        options={lists.map(({ id, name }) => ({ value: id, label: name }))}
        value={list.id}
        onChange={setSelectedId}
      />
      <Card>
        <StatRow stats={stats} />
        {trend.points.length > 0 && <TrendChart trend={trend} hillCount={list.hillCount} />}
        <AppText variant="caption" color="muted">
          {describeTrend(trend)}
        </AppText>
      </Card>
    </Section>
  );
}
