import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import { formatPartialDate, toDeviceDay } from '../../../common/format/dates';
import { formatCount, joinDetails } from '../../../common/format/text';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import { useRecords } from '../../../common/hooks/useRecords';
import useRuntime from '../../../common/hooks/useRuntime';
import { logImports } from '../../services/collections';
import { undoImport } from '../../services/logImport/applyImport';

export default function PastImportsSection() {
  const { database } = useRuntime();
  const { confirm, showToast } = useFeedback();
  const pastImports = [...useRecords({ collection: logImports })].sort(
    (a, b) => b.importedAt - a.importedAt,
  );

  const undo = useAsyncAction({
    async action({ id, name }) {
      const isConfirmed = await confirm({
        title: 'Undo this import?',
        message: `The ascents that came only from “${name}” will be removed. Anything you logged another way stays.`,
        confirmLabel: 'Undo import',
        isDestructive: true,
      });
      if (isConfirmed) {
        await undoImport(database, id);
        showToast({ message: 'Import undone' });
      }
    },
  });

  if (pastImports.length === 0) {
    return null;
  }
  return (
    <Section title="Past imports">
      <Card isList>
        {pastImports.map((pastImport) => (
          <ListRow
            key={pastImport.id}
            title={pastImport.name}
            subtitle={joinDetails(
              formatCount(pastImport.ascentCount, 'ascent'),
              formatPartialDate(toDeviceDay(pastImport.importedAt)),
            )}
            trailing={
              <Button
                variant="link"
                label="Undo"
                aria-label={`Undo ${pastImport.name}`}
                onPress={() => undo.run(pastImport)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
