import { useNavigation } from '@react-navigation/native';
import Button from '../../common/components/Button';

export default function AskGuideButton({ hill }) {
  const navigation = useNavigation();
  return (
    <Button
      grow
      variant="secondary"
      icon="chatbubbles-outline"
      label="Ask the guide"
      onPress={() => navigation.push('Guide', { hillId: hill.id })}
    />
  );
}
