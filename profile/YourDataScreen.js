import { useState } from 'react';
import Card from '../common/components/Card';
import ListRow from '../common/components/ListRow';
import LoadingState from '../common/components/LoadingState';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import Section from '../common/components/Section';
import Slot from '../common/components/Slot';
import { getToday } from '../common/format/dates';
import { formatCount } from '../common/format/text';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useFeedback from '../common/hooks/useFeedback';
import { useRecords } from '../common/hooks/useRecords';
import useRuntime from '../common/hooks/useRuntime';
import { ascents } from '../hills/services/collections';
import { serializeAscents } from '../hills/services/exportAscents';
import { restoreBackup, writeBackup } from './services/backup';

export default function YourDataScreen({ navigation }) {
  const { database, collections, drivers, services } = useRuntime();
  const { showToast } = useFeedback();
  const ascentRecords = useRecords({ collection: ascents });
  const [missingBlobCount, setMissingBlobCount] = useState(0);

  const exportAscents = useAsyncAction({
    action: () =>
      drivers.documents.shareFile({
        name: `fellmark-ascents-${getToday()}.csv`,
        mimeType: 'text/csv',
        writeContent: (append) => append(serializeAscents(ascentRecords)),
      }),
  });

  const backUp = useAsyncAction({
    action: () =>
      drivers.documents.shareFile({
        name: `fellmark-backup-${getToday()}.jsonl`,
        mimeType: 'application/octet-stream',
        async writeContent(append) {
          const { readBlob } = services.sync;
          setMissingBlobCount(await writeBackup({ database, collections, readBlob, append }));
        },
      }),
  });

  const restore = useAsyncAction({
    showsErrorInline: true,
    async action() {
      const [file] = await drivers.documents.pickFiles();
      if (file) {
        const restoredCount = await restoreBackup({ database, collections, file });
        showToast({
          message:
            restoredCount > 0
              ? `Restored ${formatCount(restoredCount, 'entry', 'entries')}`
              : 'Everything in that backup is already here',
        });
      }
    },
  });

  return (
    <Screen>
      <Section title="Ascents">
        <Card isList>
          <ListRow
            icon="download-outline"
            title="Import a log"
            subtitle="From a CSV or TSV file, or pasted names"
            onPress={() => navigation.navigate('LogImport')}
          />
          <ListRow
            icon="share-outline"
            title="Export ascents"
            subtitle={`${formatCount(ascentRecords.length, 'ascent')} as a CSV file`}
            disabled={ascentRecords.length === 0}
            onPress={exportAscents.run}
          />
        </Card>
      </Section>
      <Slot name="yourData.sections" />
      <Section title="Backup">
        <Card isList>
          <ListRow
            icon="archive-outline"
            title="Save a backup"
            subtitle="Everything you have logged, in one file"
            onPress={backUp.run}
          />
          <ListRow
            icon="refresh"
            title="Restore a backup"
            subtitle="Adds what is missing and removes nothing"
            onPress={restore.run}
          />
        </Card>
        {(backUp.isBusy || restore.isBusy) && <LoadingState message="Working on your backup…" />}
        {missingBlobCount > 0 && (
          <Notice
            tone="warning"
            message={`That backup lacks ${formatCount(missingBlobCount, 'track or photo', 'tracks or photos')} that this phone could not fetch. Save another when you are signed in and have signal.`}
          />
        )}
        <Notice tone="danger" message={restore.errorMessage} />
      </Section>
    </Screen>
  );
}
