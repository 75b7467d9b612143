import { useNavigation } from '@react-navigation/native';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import { formatPartialDate } from '../../../common/format/dates';
import useFormatters from '../../../common/hooks/useFormatters';
import { getHill } from '../../../hills/services/hillTable';
import { formatAmount } from '../../services/amounts';

function RecordRow({ title, unit, value, date, walkId, hillId }) {
  const navigation = useNavigation();
  const formatters = useFormatters();
  const openSource = () =>
    walkId
      ? navigation.navigate('WalkDetail', { walkId })
      : navigation.navigate('HillDetail', { hillId });
  return (
    <ListRow
      title={title}
      subtitle={hillId ? getHill(hillId)?.name : date && formatPartialDate(date)}
      trailing={
        <AppText variant="strong" color="warning">
          {formatAmount(unit, value, formatters)}
        </AppText>
      }
      onPress={walkId || hillId ? openSource : undefined}
    />
  );
}

export default function RecordsSection({ figures }) {
  return (
    <Section title="Personal records">
      <Card isList>
        {figures.records.map((record) => (
          <RecordRow key={record.id} {...record} />
        ))}
        <RecordRow title="Longest weekly streak" unit="weeks" value={figures.longestWeekStreak} />
        <RecordRow
          title="Longest monthly streak"
          unit="months"
          value={figures.longestMonthStreak}
        />
      </Card>
    </Section>
  );
}
