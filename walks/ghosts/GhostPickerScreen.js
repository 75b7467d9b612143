import { useState } from 'react';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import NotFoundScreen from '../../common/components/NotFoundScreen';
import Screen from '../../common/components/Screen';
import Section from '../../common/components/Section';
import SegmentedControl from '../../common/components/SegmentedControl';
import { formatPartialDate } from '../../common/format/dates';
import { useDatabaseValue, useRecords } from '../../common/hooks/useRecords';
import RouteSummaryRow from '../../routes/components/RouteSummaryRow';
import { findRoute } from '../../routes/sharing/services/collections';
import useFollowRoute from '../following/hooks/useFollowRoute';
import { getCourse } from '../following/services/course';
import TimeRow from './components/TimeRow';
import useEarlierWalkMatching from './hooks/useEarlierWalkMatching';
import usePublicGhosts from './hooks/usePublicGhosts';
import { efforts } from './services/collections';
import { listOwnGhosts } from './services/ghosts';

const DIRECTION_OPTIONS = [
  { value: false, label: 'As planned' },
  { value: true, label: 'In reverse' },
];
const EMPTY_LIST_MESSAGES = {
  loading: 'Looking for public times…',
  current: 'Nobody else has published a time on this line yet.',
  offline: 'No public times are on this phone. Open this route with signal to fetch them.',
  failed: 'Public times could not be fetched. Open this page again to retry.',
};
const STALE_LIST_MESSAGES = {
  offline: 'No signal. These times were kept on your phone.',
  failed: 'These times were kept on your phone, and could not be updated.',
};

function OwnGhostsSection({ route, course, onSelect }) {
  useEarlierWalkMatching({ route });
  const entries = listOwnGhosts(useRecords({ collection: efforts }), course.lineId);
  return (
    <Section title="Your times">
      {entries.length === 0 ? (
        <AppText color="muted">
          Follow this line from start to finish, and your time becomes a ghost to race.
        </AppText>
      ) : (
        <Card isList>
          {entries.map(({ ghost, date }, index) => (
            <TimeRow
              key={ghost.id}
              rank={index + 1}
              title={index === 0 ? ghost.name : formatPartialDate(date)}
              subtitle={index === 0 && formatPartialDate(date)}
              splits={ghost.splits}
              onPress={() => onSelect(ghost)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

function PublicGhostsSection({ course, onSelect }) {
  const { ghosts, status } = usePublicGhosts({ course });
  const message = (ghosts.length === 0 ? EMPTY_LIST_MESSAGES : STALE_LIST_MESSAGES)[status];
  return (
    <Section title="Other walkers">
      {Boolean(message) && <AppText color="muted">{message}</AppText>}
      {ghosts.length > 0 && (
        <Card isList>
          {ghosts.map((ghost, index) => (
            <TimeRow
              key={ghost.id}
              rank={index + 1}
              title={ghost.name}
              splits={ghost.splits}
              onPress={() => onSelect(ghost)}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}

export default function GhostPickerScreen({ route: { params } }) {
  const { routeId } = params;
  const route = useDatabaseValue((database) => findRoute(database, routeId));
  const [isReversed, setIsReversed] = useState(params.isReversed ?? false);
  const followRoute = useFollowRoute();
  if (!route) {
    return <NotFoundScreen itemName="route" />;
  }
  const course = getCourse(route, { isReversed });
  const selectGhost = (ghost) => followRoute({ routeId, isReversed, ghost });

  return (
    <Screen
      footer={
        <Button variant="secondary" label="Walk with no ghost" onPress={() => selectGhost(null)} />
      }
    >
      <Card>
        <RouteSummaryRow route={route} />
      </Card>
      {route.type !== 'outAndBack' && (
        <SegmentedControl
          label="Direction"
          options={DIRECTION_OPTIONS}
          value={isReversed}
          onChange={setIsReversed}
        />
      )}
      <OwnGhostsSection route={route} course={course} onSelect={selectGhost} />
      <PublicGhostsSection course={course} onSelect={selectGhost} />
    </Screen>
  );
}
