import { useState } from 'react';
import { removeDuplicates } from '../../common/arrays';
import AppText from '../../common/components/AppText';
import Chip from '../../common/components/Chip';
import Row from '../../common/components/Row';
import Section from '../../common/components/Section';
import useFollowedLists from '../hooks/useFollowedLists';
import { getHillList } from '../services/hillTable';
import { POPULAR_LIST_IDS } from '../services/nextHill';

const MIN_SHOWN_LIST_COUNT = 3;

export default function HillListsSection({ hill, navigation }) {
  const { followedIds } = useFollowedLists();
  const [isExpanded, setIsExpanded] = useState(false);
  const mainListIds = removeDuplicates([...followedIds, ...POPULAR_LIST_IDS]).filter((listId) =>
    hill.listIds.includes(listId),
  );
  const listIds = removeDuplicates([...mainListIds, ...hill.listIds]);
  const collapsedCount = Math.max(mainListIds.length, MIN_SHOWN_LIST_COUNT);
  const hiddenCount = listIds.length - collapsedCount;
  const isCollapsed = !isExpanded && hiddenCount > 1;

  return (
    <Section title="Lists">
      {listIds.length === 0 && (
        <AppText color="muted">This top is on no current list, but you can still log it.</AppText>
      )}
      <Row wrap rowGap={0}>
        {(isCollapsed ? listIds.slice(0, collapsedCount) : listIds).map((listId) => (
          <Chip
            key={listId}
            label={getHillList(listId).name}
            onPress={() => navigation.push('ListDetail', { listId })}
          />
        ))}
        {isCollapsed && (
          <Chip
            icon="chevron-down"
            label={`${hiddenCount} more lists`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </Row>
    </Section>
  );
}
