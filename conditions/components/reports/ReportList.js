import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import Row from '../../../common/components/Row';
import Touchable from '../../../common/components/Touchable';
import { formatAge } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { formatGridReference } from '../../../common/geo/gridReference';
import useFormatters from '../../../common/hooks/useFormatters';
import { spacing } from '../../../common/theme';
import useLocationFormatter from '../../hooks/useLocationFormatter';
import { CATEGORY_LABELS } from '../../services/reports/collections';
import CategoryIcon from './CategoryIcon';

const INITIAL_ROW_COUNT = 5;
const PAGE_ROW_COUNT = 20;
const START_RADIUS_M = 100;

const describeDistanceAlong = (alongM, formatDistance) =>
  alongM < START_RADIUS_M ? 'Near the start' : `${formatDistance(alongM)} from the start`;

function ReportRow({ report, now }) {
  const navigation = useNavigation();
  const { formatDistance } = useFormatters();
  const formatLocation = useLocationFormatter();
  const location =
    report.alongM === undefined
      ? (formatLocation(report) ?? formatGridReference(report))
      : describeDistanceAlong(report.alongM, formatDistance);
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.push('ReportDetail', { reportId: report.id })}
    >
      <CategoryIcon category={report.category} />
      <Column fill gap={0}>
        <Row wrap>
          <AppText variant="strong">{CATEGORY_LABELS[report.category]}</AppText>
          {report.syncState === 'queued' && (
            <AppText variant="label" color="warning">
              Queued
            </AppText>
          )}
          {report.syncState === 'failed' && (
            <AppText variant="label" color="dangerText">
              Failed
            </AppText>
          )}
        </Row>
        <AppText variant="caption" color="muted">
          {joinDetails(formatAge(now - report.createdAt), location)}
        </AppText>
        {Boolean(report.note) && <AppText numberOfLines={2}>{report.note}</AppText>}
      </Column>
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

export default function ReportList({ reports, now }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(reports.length - rowCount, PAGE_ROW_COUNT);
  return (
    <Card isList>
      {reports.slice(0, rowCount).map((report) => (
        <ReportRow key={report.id} report={report} now={now} />
      ))}
      {nextRowCount > 0 && (
        <Button
          variant="link"
          label={`Show ${nextRowCount} more`}
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: 10 },
});
