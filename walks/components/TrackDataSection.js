import { useNavigation } from '@react-navigation/native';
import usePermission from '../../account/hooks/usePermission';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Notice from '../../common/components/Notice';
import ProgressBar from '../../common/components/ProgressBar';
import Section from '../../common/components/Section';
import { formatCount } from '../../common/format/text';
import useWalksExport from '../hooks/useWalksExport';

export default function TrackDataSection() {
  const navigation = useNavigation();
  const { isAllowed } = usePermission({ action: 'importTracks' });
  const { walkCount, fraction, run, cancel, isBusy, errorMessage } = useWalksExport();
  return (
    <Section title={isAllowed ? 'Tracks' : 'Tracks (Premium)'}>
      <Card isList>
        <ListRow
          icon="download-outline"
          title="Import tracks"
          subtitle="GPX, TCX or FIT files, or a whole zip"
          onPress={() => navigation.navigate('TrackImport')}
        />
        <ListRow
          icon="share-outline"
          title="Export tracks"
          subtitle={`${formatCount(walkCount, 'walk')} as GPX, in one zip`}
          disabled={walkCount === 0 || isBusy}
          onPress={run}
        />
      </Card>
      {isBusy && (
        <>
          <ProgressBar label="Exporting tracks" fraction={fraction} />
          <Button variant="link" label="Stop exporting" onPress={cancel} />
        </>
      )}
      <Notice tone="warning" message={errorMessage} />
    </Section>
  );
}
