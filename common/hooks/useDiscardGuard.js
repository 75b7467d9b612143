import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import useFeedback from './useFeedback';

/** Asks before leaving a form with unsaved changes. Call `allowLeaving` once they are saved. */
export default function useDiscardGuard({ hasChanges }) {
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const mayLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: 'Discard your changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return {
    allowLeaving() {
      isLeavingAllowedRef.current = true;
    },
  };
}
