import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import { formatPartialDate } from '../../../common/format/dates';
import { formatCount, joinDetails } from '../../../common/format/text';
import useProgress from '../../../hills/hooks/useProgress';
import WalkThumbnail from '../../components/WalkThumbnail';
import { getWalkSummits } from '../../services/walkSummits';
import { getWalkTitle } from '../../services/walkTitle';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 20;

function LinkedWalkRow({ walk }) {
  const navigation = useNavigation();
  const summits = getWalkSummits(useProgress(), walk);
  const nearMissCount = walk.offeredHillIds.length;
  return (
    <ListRow
      title={getWalkTitle(walk, summits)}
      subtitle={joinDetails(
        formatPartialDate(walk.date),
        walk.trackBlobId ? summits.length > 0 && formatCount(summits.length, 'summit') : 'No track',
        nearMissCount > 0 && formatCount(nearMissCount, 'near miss', 'near misses'),
      )}
      leading={<WalkThumbnail outline={walk.outline} />}
      onPress={() => navigation.navigate('WalkDetail', { walkId: walk.id })}
    />
  );
}

export default function LinkedWalksSection({ title, walks }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  if (walks.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <Card isList>
        {walks.slice(0, rowCount).map((walk) => (
          <LinkedWalkRow key={walk.id} walk={walk} />
        ))}
        {walks.length > rowCount && (
          <Button
            variant="link"
            label="Show more"
            aria-label={`Show more: ${title}`}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </Card>
    </Section>
  );
}
