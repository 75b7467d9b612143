import { useMemo } from 'react';
import { sumBy } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import Card from '../../../common/components/Card';
import Column from '../../../common/components/Column';
import Icon from '../../../common/components/Icon';
import Notice from '../../../common/components/Notice';
import Row from '../../../common/components/Row';
import Screen from '../../../common/components/Screen';
import StatRow from '../../../common/components/StatRow';
import { formatNumber } from '../../../common/format/text';
import useIsOnline from '../../../common/hooks/useIsOnline';
import { useRecords } from '../../../common/hooks/useRecords';
import { spacing } from '../../../common/theme';
import useProgress from '../../../hills/hooks/useProgress';
import { walks } from '../../services/collections';
import { getWalkSummits } from '../../services/walkSummits';
import DisconnectButton from './DisconnectButton';
import HeldSummitCard from './HeldSummitCard';
import LinkedWalksSection from './LinkedWalksSection';
import LinkOptionsSection from './LinkOptionsSection';
import MissingPermissionsNotice from './MissingPermissionsNotice';
import ScanSection from './ScanSection';
import SummitOfferCard from './SummitOfferCard';

const selectLinkedWalks = (allWalks) =>
  allWalks
    .filter((walk) => walk.externalActivityId)
    .sort((first, second) => second.startedAt - first.startedAt);

function buildStats(linkedWalks, progress) {
  const countsByLabel = {
    Walks: linkedWalks.length,
    Summits: sumBy(linkedWalks, (walk) => getWalkSummits(progress, walk).length),
    'Near misses': sumBy(linkedWalks, (walk) => walk.offeredHillIds.length),
  };
  return Object.entries(countsByLabel).map(([label, count]) => ({
    label,
    value: formatNumber(count),
  }));
}

function StatusCard({ athleteName, linkedWalks }) {
  const progress = useProgress();
  const stats = useMemo(() => buildStats(linkedWalks, progress), [linkedWalks, progress]);
  return (
    <Card>
      <Row gap={spacing.gap}>
        <Icon name="checkmark-circle" size={32} color="success" />
        <Column fill gap={0}>
          <AppText variant="strong">
            {athleteName ? `Connected as ${athleteName}` : 'Connected'}
          </AppText>
          <AppText variant="caption" color="muted">
            New hikes, walks and runs arrive by themselves.
          </AppText>
        </Column>
      </Row>
      {linkedWalks.length > 0 && <StatRow stats={stats} />}
    </Card>
  );
}

export default function LinkDetails({ link }) {
  const isOnline = useIsOnline();
  const allWalks = useRecords({ collection: walks });
  const linkedWalks = useMemo(() => selectLinkedWalks(allWalks), [allWalks]);
  return (
    <Screen>
      <Notice
        icon="cloud-offline-outline"
        message={
          !isOnline && 'No signal. New hikes will reach this phone when you are back online.'
        }
      />
      <StatusCard athleteName={link.athleteName} linkedWalks={linkedWalks} />
      <MissingPermissionsNotice link={link} />
      <HeldSummitCard />
      <SummitOfferCard />
      <ScanSection scan={link.scan} />
      <LinkedWalksSection title="Latest from Strava" walks={linkedWalks} />
      <LinkedWalksSection
        title="Near misses to check"
        walks={linkedWalks.filter((walk) => walk.offeredHillIds.length > 0)}
      />
      <LinkOptionsSection canWriteDescriptions={link.canWriteDescriptions} />
      <DisconnectButton walkCount={linkedWalks.length} />
    </Screen>
  );
}
