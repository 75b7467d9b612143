import { useMemo } from 'react';
import useHillPickerBridge from '../../../bridges/useHillPickerBridge';
import { removeDuplicates } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import { formatPartialDate } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { searchHills } from '../../services/hillSearch';
import { getHill } from '../../services/hillTable';
import HillRow from '../HillRow';

const MAX_CANDIDATE_COUNT = 4;

function CandidateList({ row, onChooseHill }) {
  const { pickHill } = useHillPickerBridge();
  const candidates = useMemo(
    () => (row.candidates ?? searchHills(row.name)).slice(0, MAX_CANDIDATE_COUNT),
    [row.candidates, row.name],
  );
  const shownHills = row.hillId
    ? removeDuplicates([...candidates, getHill(row.hillId)])
    : candidates;
  return (
    <>
      {shownHills.map((hill) => (
        <HillRow
          key={hill.id}
          hill={hill}
          isChecked={hill.id === row.hillId}
          onChange={(isChecked) => onChooseHill(isChecked ? hill.id : null)}
        />
      ))}
      <Button
        variant="link"
        icon="search"
        label="Find another hill"
        onPress={async () => onChooseHill((await pickHill({ query: row.name })) ?? row.hillId)}
      />
    </>
  );
}

export default function UnmatchedRowCard({ row, onChooseHill }) {
  return (
    <Card>
      <Column gap={2}>
        <AppText variant="strong">
          {joinDetails(`Row ${row.rowNumber}`, row.name, row.date && formatPartialDate(row.date))}
        </AppText>
        <AppText color={row.hillId ? 'muted' : 'warning'}>{row.error}</AppText>
        {row.date !== undefined && <CandidateList row={row} onChooseHill={onChooseHill} />}
      </Column>
    </Card>
  );
}
