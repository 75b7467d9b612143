import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Column from '../../common/components/Column';
import ProgressBar from '../../common/components/ProgressBar';
import Row from '../../common/components/Row';
import { spacing } from '../../common/theme';
import { formatTally } from './ListProgressSummary';

export default function AreaHeading({ area }) {
  return (
    <Column gap={spacing.sm} style={styles.heading}>
      <Row spread>
        <AppText variant="section" style={styles.title}>
          {area.title}
        </AppText>
        <AppText color="muted">{formatTally(area)}</AppText>
      </Row>
      <ProgressBar label={area.title} color="bagged" fraction={area.baggedCount / area.hillCount} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.page, paddingBottom: spacing.sm },
  title: { flex: 1 },
});
