import usePreference from '../../common/hooks/usePreference';
import { toggleItem } from '../../common/arrays';
import { followedListsPreference } from '../services/collections';

export default function useFollowedLists() {
  const [followedIds, setFollowedIds] = usePreference({ preference: followedListsPreference });
  return {
    followedIds,
    toggleFollowed: (listId) => setFollowedIds((listIds) => toggleItem(listIds, listId)),
  };
}
