import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import ProgressBar from '../../../common/components/ProgressBar';
import Sheet from '../../../common/components/Sheet';
import { formatPartialDate } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import useRuntime from '../../../common/hooks/useRuntime';
import { getHill } from '../../../hills/services/hillTable';
import { walks } from '../../../walks/services/collections';
import useAchievementView from '../../hooks/useAchievementView';
import BadgeArt from './BadgeArt';

function getLink(database, { rule, badge }) {
  if (badge?.kind === 'completion') {
    return {
      label: 'Open the completion card',
      screen: 'CompletionCard',
      params: { listId: rule.listId },
    };
  }
  if (database.get(walks, badge?.walkId)) {
    return { label: 'See the walk', screen: 'WalkDetail', params: { walkId: badge.walkId } };
  }
  if (getHill(badge?.hillId)) {
    return { label: 'See the hill', screen: 'HillDetail', params: { hillId: badge.hillId } };
  }
  return rule.listId
    ? { label: 'See the list', screen: 'ListDetail', params: { listId: rule.listId } }
    : null;
}

const describeAward = ({ earnedOn, hillId }, target) =>
  joinDetails(
    target,
    earnedOn ? `Earned ${formatPartialDate(earnedOn)}` : 'Earned',
    hillId && getHill(hillId)?.name,
  );

export default function BadgeSheet({ achievement, onClose }) {
  const navigation = useNavigation();
  const { database } = useRuntime();
  const { name, description, status, target, art, fraction, needsPremium } = useAchievementView({
    achievement,
  });
  const link = getLink(database, achievement);

  function openScreen(screen, params) {
    onClose();
    navigation.navigate(screen, params);
  }

  return (
    <Sheet title={name} onClose={onClose}>
      <Column style={styles.summary}>
        <BadgeArt {...art} size={144} />
        <AppText variant="strong" align="center">
          {description}
        </AppText>
        <AppText color="muted" align="center">
          {achievement.badge ? describeAward(achievement.badge, target) : status}
        </AppText>
      </Column>
      {fraction !== null && <ProgressBar label={name} fraction={fraction} color="link" />}
      {needsPremium && (
        <Notice
          tone="warning"
          icon="lock-closed"
          message="You have earned this award, and it is kept with its date. Premium unlocks it."
          action={{ label: 'See Premium', onPress: () => openScreen('Upgrade') }}
        />
      )}
      {link && (
        <Button
          variant="secondary"
          label={link.label}
          onPress={() => openScreen(link.screen, link.params)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center' },
});
