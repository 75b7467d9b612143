import IconButton from '../../common/components/IconButton';
import useFollowedLists from '../hooks/useFollowedLists';

export default function FollowButton({ list }) {
  const { followedIds, toggleFollowed } = useFollowedLists();
  const isFollowed = followedIds.includes(list.id);
  return (
    <IconButton
      icon={isFollowed ? 'star' : 'star-outline'}
      color={isFollowed ? 'warning' : 'muted'}
      label={`${isFollowed ? 'Stop following' : 'Follow'} the ${list.name}`}
      onPress={() => toggleFollowed(list.id)}
    />
  );
}
