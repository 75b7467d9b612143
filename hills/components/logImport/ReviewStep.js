import { useCallback, useMemo, useState } from 'react';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import LoadingState from '../../../common/components/LoadingState';
import Notice from '../../../common/components/Notice';
import Section from '../../../common/components/Section';
import StatRow from '../../../common/components/StatRow';
import WizardStep from '../../../common/components/WizardStep';
import { formatCount, formatNumber } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';
import useSlicedMemo from '../../../common/hooks/useSlicedMemo';
import useCompletionCheck from '../../hooks/useCompletionCheck';
import useProgress from '../../hooks/useProgress';
import { applyImport, planImport, undoImport } from '../../services/logImport/applyImport';
import ListGainsCard from '../ListGainsCard';
import UnmatchedRowCard from './UnmatchedRowCard';

const ROWS_PER_PAGE = 15;

const countSourceRows = (rows) => new Set(rows.map((row) => row.rowNumber)).size;

function UnmatchedRowsSection({ rows, onChooseHill }) {
  const [shownCount, setShownCount] = useState(ROWS_PER_PAGE);
  const fixableFirst = [...rows].sort(
    (a, b) => (a.date === undefined) - (b.date === undefined) || a.index - b.index,
  );
  return (
    <Section title="Rows to check">
      <AppText color="muted">These are left out unless you tick the hill you meant.</AppText>
      {fixableFirst.slice(0, shownCount).map((row) => (
        <UnmatchedRowCard
          key={row.index}
          row={row}
          onChooseHill={(hillId) => onChooseHill(row.index, hillId)}
        />
      ))}
      {rows.length > shownCount && (
        <Button
          variant="secondary"
          label="Show more rows"
          onPress={() => setShownCount(shownCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

function ImportReview({ wizard, newRows, onImported, ...stepProps }) {
  const { source, rows, matchedRows, chooseHill, setStep } = wizard;
  const { database, drivers } = useRuntime();
  const { showToast } = useFeedback();
  const progress = useProgress();
  const confirmCompletions = useCompletionCheck();
  const newHillIds = useMemo(() => newRows.map((row) => row.hillId), [newRows]);
  const problemRows = rows.filter((row) => row.error);
  const skippedCount = countSourceRows(source.table.rows) - countSourceRows(rows);

  const undo = useAsyncAction({ action: (importId) => undoImport(database, importId) });
  const save = useAsyncAction({
    async action() {
      if (await confirmCompletions(newHillIds)) {
        const importId = drivers.random.createUuid();
        const addedCount = await applyImport({
          database,
          progress,
          importId,
          name: source.name,
          matchedRows,
        });
        showToast({
          message: `Imported ${formatCount(addedCount, 'ascent')}`,
          action: { label: 'Undo', onPress: () => undo.run(importId) },
        });
        onImported();
      }
    },
  });

  return (
    <WizardStep
      {...stepProps}
      title="Ready to import?"
      back={{ onPress: () => setStep('list') }}
      next={{
        label:
          newHillIds.length > 0
            ? `Import ${formatCount(newHillIds.length, 'ascent')}`
            : 'Nothing new to import',
        disabled: newHillIds.length === 0,
        isBusy: save.isBusy,
        onPress: save.run,
      }}
    >
      <Card>
        <StatRow
          isLarge
          stats={[
            { label: 'New', value: formatNumber(newHillIds.length) },
            {
              label: 'Already logged',
              value: formatNumber(matchedRows.length - newHillIds.length),
            },
            { label: 'To check', value: formatNumber(rows.length - matchedRows.length) },
          ]}
        />
      </Card>
      {skippedCount > 0 && (
        <Notice message={`Left out ${formatCount(skippedCount, 'row')} not marked as climbed.`} />
      )}
      {problemRows.length > 0 && (
        <UnmatchedRowsSection rows={problemRows} onChooseHill={chooseHill} />
      )}
      <ListGainsCard title="What this adds" hillIds={newHillIds} />
    </WizardStep>
  );
}

export default function ReviewStep(props) {
  const { matchedRows } = props.wizard;
  const progress = useProgress();
  const { value: plan } = useSlicedMemo({
    createSteps: useCallback(() => planImport(progress, matchedRows), [progress, matchedRows]),
  });
  return plan ? (
    <ImportReview {...props} newRows={plan.newRows} />
  ) : (
    <LoadingState message="Comparing with your log…" />
  );
}
