import usePermission from '../account/hooks/usePermission';
import Card from '../common/components/Card';
import IconButton from '../common/components/IconButton';
import ListRow from '../common/components/ListRow';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import { formatCount, joinDetails } from '../common/format/text';
import BadgeGrid from './components/badges/BadgeGrid';
import CompletedListRow from './components/completion/CompletedListRow';
import ProfileSummaryCard from './components/ProfileSummaryCard';
import useLogFigures from './hooks/useLogFigures';
import { computeProfileFigures } from './services/screenFigures';

const LATEST_BADGE_COUNT = 3;

export default function ProfileScreen({ navigation }) {
  const figures = useLogFigures({ compute: computeProfileFigures });
  const { isAllowed: hasAnalytics } = usePermission({ action: 'viewAnalytics' });
  const { completionBadges, earnedAchievements } = figures;
  const badgeCount = earnedAchievements.length;
  const openAchievements = () => navigation.navigate('Achievements');

  return (
    <Screen>
      <ScreenHeader>
        <IconButton
          icon="settings-outline"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <ProfileSummaryCard figures={figures} />
      {completionBadges.length > 0 && (
        <Section title="Completed lists">
          <Card isList>
            {completionBadges.map((badge) => (
              <CompletedListRow key={badge.id} badge={badge} />
            ))}
          </Card>
        </Section>
      )}
      {badgeCount > 0 && (
        <Section title="Latest badges" action={{ label: 'See all', onPress: openAchievements }}>
          <BadgeGrid achievements={earnedAchievements.slice(0, LATEST_BADGE_COUNT)} />
        </Section>
      )}
      <Card isList>
        <ListRow
          icon="ribbon-outline"
          title="Achievements"
          subtitle={
            badgeCount > 0
              ? `${formatCount(badgeCount, 'badge')} earned`
              : 'See what there is to earn'
          }
          onPress={openAchievements}
        />
        <ListRow
          icon="stats-chart-outline"
          title="Analytics"
          subtitle={joinDetails('Progress, pace and records', !hasAnalytics && 'Premium')}
          onPress={() => navigation.navigate('Analytics')}
        />
        <Slot name="profile.links" />
        <ListRow
          icon="swap-vertical"
          title="Import, export and backup"
          onPress={() => navigation.navigate('YourData')}
        />
      </Card>
    </Screen>
  );
}
