import { useContext } from 'react';
import { FeedbackContext } from '../components/FeedbackProvider';

/**
 * - `confirm({ title, message, confirmLabel, cancelLabel, isDestructive })` resolves to a boolean.
 * - `showToast({ message, action: { label, onPress }, isError })`.
 */
export default function useFeedback() {
  return useContext(FeedbackContext);
}
