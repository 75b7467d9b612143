import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect } from 'react';
import Row from './Row';

const createHeaderRenderer = (buttons) => () => <Row gap={0}>{buttons}</Row>;

/** Puts its children at the right of the screen's header, and sets the title if one is given. */
export default function ScreenHeader({ title, children }) {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      ...(title && { title }),
      headerRight: children ? createHeaderRenderer(children) : undefined,
    });
  }, [navigation, title, children]);
  return null;
}
