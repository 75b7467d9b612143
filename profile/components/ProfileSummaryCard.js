import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import useSession from '../../account/hooks/useSession';
import AppText from '../../common/components/AppText';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Icon from '../../common/components/Icon';
import IconButton from '../../common/components/IconButton';
import Row from '../../common/components/Row';
import { formatCount } from '../../common/format/text';
import { colors, spacing } from '../../common/theme';
import { truncateDate } from '../services/calendar';
import RidgeBanner from './RidgeBanner';
import TotalsGrid from './TotalsGrid';

function describeStreak({ weekStreak, monthStreak }) {
  if (weekStreak > 1) {
    return `Out ${formatCount(weekStreak, 'week')} running`;
  }
  return monthStreak > 1 ? `Out ${formatCount(monthStreak, 'month')} running` : null;
}

export default function ProfileSummaryCard({ figures }) {
  const navigation = useNavigation();
  const { displayName } = useSession();
  const streakText = describeStreak(figures);
  return (
    <Card style={styles.card}>
      <RidgeBanner />
      <Column style={styles.content}>
        <Row>
          <Column fill gap={0}>
            <AppText variant="title">{displayName}</AppText>
            <AppText color="muted">
              {figures.firstDate
                ? `On the hills since ${truncateDate(figures.firstDate, 'year')}`
                : 'Every summit you log adds up here'}
            </AppText>
          </Column>
          <IconButton
            icon="pencil"
            label="Change your name"
            color="muted"
            onPress={() => navigation.navigate('DisplayName')}
            style={styles.edit}
          />
        </Row>
        <TotalsGrid totals={figures.totals} />
        {streakText && (
          <Row style={styles.streak}>
            <Icon name="flame" color="warning" />
            <AppText variant="label">{streakText}</AppText>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { padding: spacing.page, paddingTop: spacing.xs },
  edit: { marginRight: -spacing.gap },
  streak: { paddingTop: spacing.gap, borderTopWidth: 1, borderTopColor: colors.border },
});
