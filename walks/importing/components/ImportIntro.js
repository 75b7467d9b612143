import usePermission from '../../../account/hooks/usePermission';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Notice from '../../../common/components/Notice';
import Screen from '../../../common/components/Screen';

export default function ImportIntro({ read }) {
  const { isAllowed } = usePermission({ action: 'importTracks' });
  const footer = (
    <Button icon="folder-open" label="Choose files" isBusy={read.isBusy} onPress={read.run} />
  );
  return (
    <Screen footer={footer}>
      <AppText variant="title">Find the summits in your old tracks</AppText>
      <AppText color="muted">
        Fellmark reads them on your phone. Nothing is logged until you have checked the result.
      </AppText>
      <Notice icon="star" message={!isAllowed && 'Importing tracks is part of Premium.'} />
      <Card isList>
        <ListRow
          icon="documents-outline"
          title="GPX, TCX, FIT or KML"
          subtitle="From any watch, handheld or app. Choose as many as you like"
        />
        <ListRow
          icon="archive-outline"
          title="A whole zip"
          subtitle="Such as the archive from Strava’s “Download your account”"
        />
        <ListRow
          icon="git-merge-outline"
          title="Nothing counted twice"
          subtitle="Walks and summits you have already logged are recognised"
        />
      </Card>
    </Screen>
  );
}
