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
import { listMonths, truncateDate } from '../../services/calendar';
import HillDayCalendar from './HillDayCalendar';
import { getDefaultMetric, getMetricUnit, METRICS } from './metrics';
import MonthColumns from './MonthColumns';

const getYear = (date) => Number(truncateDate(date, 'year'));

/** The monthly chart, and a calendar that opens at the month selected in it. */
export default function MonthSections({ figures: { monthTotals, history, today } }) {
  const formatters = useFormatters();
  const [metric, setMetric] = useState(() => getDefaultMetric(monthTotals));
  const [selectedMonth, setSelectedMonth] = useState(monthTotals.at(-1).date);
  const year = getYear(selectedMonth);
  const months = listMonths(year).map((date) => {
    const value = monthTotals.find((totals) => totals.date === date)?.[metric] ?? 0;
    return { date, value, text: formatAmount(getMetricUnit(metric), value, formatters) };
  });
  const monthIndex = months.findIndex(({ date }) => date === selectedMonth);
  const selectYear = (nextYear) => setSelectedMonth(listMonths(nextYear)[monthIndex]);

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
              disabled={year <= getYear(monthTotals[0].date)}
              onPress={() => selectYear(year - 1)}
            />
            <Column fill gap={0}>
              <AppText variant="title" role={undefined} align="center">
                {months[monthIndex].text}
              </AppText>
              <AppText variant="caption" color="muted" align="center">
                {formatPartialDate(selectedMonth)}
              </AppText>
            </Column>
            <IconButton
              icon="chevron-forward"
              label="Next year"
              color="link"
              disabled={year >= getYear(today)}
              onPress={() => selectYear(year + 1)}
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
