import { StyleSheet } from 'react-native';
import { removeDuplicates, toggleItem } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import CheckRow from '../../../common/components/CheckRow';
import Column from '../../../common/components/Column';
import Notice from '../../../common/components/Notice';
import PastDateField from '../../../common/components/PastDateField';
import Row from '../../../common/components/Row';
import { parsePastDate } from '../../../common/format/parseDate';
import { joinNames } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import { spacing } from '../../../common/theme';
import HillRow from '../../../hills/components/HillRow';
import SummitMark from '../../../hills/components/SummitMark';
import { needsRockClimb } from '../../../hills/services/climbingTops';
import { getHill } from '../../../hills/services/hillTable';
import WalkThumbnail from '../../components/WalkThumbnail';
import { describeWalk } from '../../services/describeWalk';
import { getWalkTitle } from '../../services/walkTitle';

const WARNING_MESSAGES = {
  untimed:
    'Did you walk this? The file has no times, so it may be only a plan. Tick it if you did.',
  'not-on-foot': 'This does not look like a walk or a run. Tick it if it was on foot.',
  'constant-speed': 'The pace never changes, so this may be only a plan. Tick it if you walked it.',
};
const EXTENSION_MESSAGE = 'This adds to a walk that is already in your logbook.';

function OfferedHills({ candidate, tickedHillIds, onChange }) {
  const { offeredHillIds, crossedHillIds } = candidate;
  const isUntimed = candidate.startedAt === null;
  const untickedIds = crossedHillIds.filter((hillId) => !tickedHillIds.includes(hillId));
  return (
    <Column gap={0}>
      <AppText variant="label" color="muted">
        {isUntimed ? 'Which tops did you reach?' : 'Near misses: tick any that you reached'}
      </AppText>
      {isUntimed && untickedIds.length > 1 && (
        <Button
          variant="secondary"
          label={`Tick the ${crossedHillIds.length} on the line`}
          style={styles.tickAll}
          onPress={() => onChange(removeDuplicates([...tickedHillIds, ...crossedHillIds]))}
        />
      )}
      {offeredHillIds.map((hillId) => (
        <HillRow
          key={hillId}
          hill={getHill(hillId)}
          detail={needsRockClimb(hillId) && 'Rock climb'}
          isChecked={tickedHillIds.includes(hillId)}
          onChange={() => onChange(toggleItem(tickedHillIds, hillId))}
        />
      ))}
    </Column>
  );
}

function CandidateDetails({ candidate, answer, onChange }) {
  const summitNames = candidate.summits.map((summit) => getHill(summit.hillId).name);
  return (
    <>
      <Notice message={candidate.extendsStoredWalk && EXTENSION_MESSAGE} />
      {summitNames.length > 0 && (
        <Row gap={spacing.gap} style={styles.summits}>
          <SummitMark isBagged />
          <AppText style={styles.summitNames}>{joinNames(summitNames)}</AppText>
        </Row>
      )}
      {candidate.startedAt === null && (
        <PastDateField
          label="When did you walk it?"
          text={answer.dateText}
          error={parsePastDate(answer.dateText).error}
          onChangeText={(dateText) => onChange({ dateText })}
        />
      )}
      {candidate.offeredHillIds.length > 0 && (
        <OfferedHills
          candidate={candidate}
          tickedHillIds={answer.tickedHillIds}
          onChange={(tickedHillIds) => onChange({ tickedHillIds })}
        />
      )}
    </>
  );
}

export default function CandidateCard({ candidate, answer, onChange }) {
  const formatters = useFormatters();
  const { name, summits, fileName } = candidate;
  return (
    <Card style={styles.card}>
      <CheckRow
        title={name || summits.length > 0 ? getWalkTitle(candidate, summits) : fileName}
        subtitle={describeWalk(candidate, 0, formatters)}
        leading={<WalkThumbnail outline={candidate.outline} />}
        isChecked={answer.isIncluded}
        onChange={(isIncluded) => onChange({ isIncluded })}
        style={styles.heading}
      />
      {answer.isIncluded ? (
        <CandidateDetails candidate={candidate} answer={answer} onChange={onChange} />
      ) : (
        <Notice icon="help-circle" message={WARNING_MESSAGES[candidate.warning]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.gap },
  heading: { paddingVertical: 0 },
  summits: { alignItems: 'flex-start' },
  summitNames: { flex: 1 },
  tickAll: { marginTop: spacing.sm },
});
