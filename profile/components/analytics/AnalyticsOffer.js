import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import useLogFigures from '../../hooks/useLogFigures';
import { computeYearToDateTotals } from '../../services/screenFigures';
import TotalsGrid from '../TotalsGrid';

const PREMIUM_FEATURES = [
  {
    icon: 'trending-up',
    title: 'When you will finish',
    subtitle: 'Each list’s progress, with a projected date',
  },
  {
    icon: 'bar-chart-outline',
    title: 'Months and years',
    subtitle: 'Distance, ascent and hills, side by side',
  },
  { icon: 'calendar-outline', title: 'Your hill days', subtitle: 'A calendar of every day out' },
  {
    icon: 'speedometer-outline',
    title: 'Pace by gradient',
    subtitle: 'How fast you really go, up and down',
  },
  {
    icon: 'medal-outline',
    title: 'Personal records',
    subtitle: 'Your longest, highest and biggest days',
  },
];

export default function AnalyticsOffer() {
  const totals = useLogFigures({ compute: computeYearToDateTotals });
  return (
    <>
      <Section title="This year so far">
        <Card>
          <TotalsGrid totals={totals} />
        </Card>
      </Section>
      <Section title="More with Premium">
        <Card isList>
          {PREMIUM_FEATURES.map((feature) => (
            <ListRow key={feature.title} {...feature} />
          ))}
        </Card>
      </Section>
    </>
  );
}
