import { useState } from 'react';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import SegmentedControl from '../common/components/SegmentedControl';
import { joinDetails } from '../common/format/text';
import BadgeGrid from './components/badges/BadgeGrid';
import useLogFigures from './hooks/useLogFigures';
import { computeAchievementFigures } from './services/screenFigures';

const VIEWS = [
  {
    value: 'walking',
    label: 'Walking',
    titlesByKind: { distance: 'Distance', elevation: 'Height climbed', streak: 'Streaks' },
  },
  { value: 'lists', label: 'Lists', titlesByKind: {} },
  { value: 'hidden', label: 'Hidden', titlesByKind: { hidden: 'Hidden badges' } },
];

function KindSection({ title, achievements }) {
  const earnedCount = achievements.filter((achievement) => achievement.badge).length;
  return (
    <Section title={joinDetails(title, `${earnedCount} of ${achievements.length}`)}>
      <BadgeGrid achievements={achievements} />
    </Section>
  );
}

export default function AchievementsScreen() {
  const { achievements, milestoneGroups } = useLogFigures({ compute: computeAchievementFigures });
  const [viewId, setViewId] = useState(VIEWS[0].value);
  const { titlesByKind } = VIEWS.find((view) => view.value === viewId);
  return (
    <Screen>
      <SegmentedControl label="Kind of badge" options={VIEWS} value={viewId} onChange={setViewId} />
      {Object.entries(titlesByKind).map(([kind, title]) => (
        <KindSection
          key={kind}
          title={title}
          achievements={achievements.filter(({ rule }) => rule.kind === kind)}
        />
      ))}
      {viewId === 'lists' &&
        milestoneGroups.map((group) => (
          <Section key={group.list.id} title={group.list.name}>
            <BadgeGrid isCompact achievements={group.achievements} />
          </Section>
        ))}
    </Screen>
  );
}
