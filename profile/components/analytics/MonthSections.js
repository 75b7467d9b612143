import { useState } from 'react';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import IconButton from '../../../common/components/IconButton';
import Row from '../../../common/components/Row';
import Section from '../../../common/components/Section';
import SegmentedControl from '../../../common/components/SegmentedControl';
import { formatPartialDate } from '../../../common/format/dates';
import useFormatters from '../../../common/hooks/useFormatters';
import { formatAmount } from '../../services/amounts';
import { shiftMonth } from '../../services/calendar';
import HillDayCalendar from './HillDayCalendar';
import { getDefaultMetric, getMetricUnit, METRICS } from './metrics';
import MonthColumns from './MonthColumns';

const MONTH_COUNT = 12;

/** A chart of twelve months, and a calendar that opens at the month selected in it. */
export default function MonthSections({ figures: { monthTotals, history } }) {
  const formatters = useFormatters();
  const [metric, setMetric] = useState(() => getDefaultMetric(monthTotals));
  const latestMonth = monthTotals.at(-1).date;
  const [selectedMonth, setSelectedMonth] = useState(latestMonth);
  const [endMonth, setEndMonth] = useState(latestMonth);
  const months = Array.from({ length: MONTH_COUNT }, (_, index) => {
    const date = shiftMonth(endMonth, index + 1 - MONTH_COUNT);
    const value = monthTotals.find((totals) => totals.date === date)?.[metric] ?? 0;
    return { date, value, text: formatAmount(getMetricUnit(metric), value, formatters) };
  });

  function shiftChart(offset) {
    setEndMonth(shiftMonth(endMonth, offset));
    setSelectedMonth(shiftMonth(selectedMonth, offset));
  }

  return (
    <>
      <Section title="Month by month">
        <Card>
          <SegmentedControl
            label="Monthly figure"
            options={METRICS}
            value={metric}
            onChange={setMetric}
          />
          <Row>
            <IconButton
              icon="chevron-back"
              label="Previous year"
              color="link"
              disabled={months[0].date <= monthTotals[0].date}
              onPress={() => shiftChart(-MONTH_COUNT)}
            />
            <Column fill gap={0}>
              <AppText variant="title" role={undefined} align="center">
                {months.find(({ date }) => date === selectedMonth).text}
              </AppText>
              <AppText variant="caption" color="muted" align="center">
                {formatPartialDate(selectedMonth)}
              </AppText>
            </Column>
            <IconButton
              icon="chevron-forward"
              label="Next year"
              color="link"
              disabled={endMonth >= latestMonth}
              onPress={() => shiftChart(MONTH_COUNT)}
            />
          </Row>
          <MonthColumns months={months} selectedMonth={selectedMonth} onSelect={setSelectedMonth} />
        </Card>
      </Section>
      <Section title="Hill days">
        <HillDayCalendar key={selectedMonth} initialMonth={selectedMonth} days={history.days} />
      </Section>
    </>
  );
}
