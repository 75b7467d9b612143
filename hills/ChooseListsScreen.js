import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import Card from '../common/components/Card';
import CheckRow from '../common/components/CheckRow';
import Screen from '../common/components/Screen';
import { formatNumber } from '../common/format/text';
import usePreference from '../common/hooks/usePreference';
import { onboardedPreference } from '../common/storage/preferences';
import useFollowedLists from './hooks/useFollowedLists';
import { getHillList, HILL_LISTS } from './services/hillTable';
import { formatDefinition } from './services/listDefinitions';
import { POPULAR_LIST_IDS } from './services/nextHill';

export default function ChooseListsScreen() {
  const { followedIds, toggleFollowed } = useFollowedLists();
  const [, setIsOnboarded] = usePreference({ preference: onboardedPreference });
  return (
    <Screen footer={<Button label="Start bagging" onPress={() => setIsOnboarded(true)} />}>
      <AppText variant="title">Which lists are you working on?</AppText>
      <AppText color="muted">
        These go at the top of your home screen. Your summits count towards all {HILL_LISTS.length}{' '}
        lists either way.
      </AppText>
      <Card isList>
        {POPULAR_LIST_IDS.map(getHillList).map((list) => (
          <CheckRow
            key={list.id}
            title={`${list.name} · ${formatNumber(list.hillCount)}`}
            subtitle={formatDefinition(list)}
            isChecked={followedIds.includes(list.id)}
            onChange={() => toggleFollowed(list.id)}
          />
        ))}
      </Card>
    </Screen>
  );
}
