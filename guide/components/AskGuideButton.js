import { useNavigation } from '@react-navigation/native';
import ActionTile from '../../common/components/ActionTile';

export default function AskGuideButton({ hill }) {
  const navigation = useNavigation();
  return (
    <ActionTile
      icon="chatbubbles-outline"
      label="Ask the guide"
      onPress={() => navigation.push('Guide', { hillId: hill.id })}
    />
  );
}
