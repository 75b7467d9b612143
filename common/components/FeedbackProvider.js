import { createContext, useCallback, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ConfirmDialog from './ConfirmDialog';
import Toast from './Toast';

export const FeedbackContext = createContext(null);

export default function FeedbackProvider({ children }) {
  const [dialogQueue, setDialogQueue] = useState([]);
  const [toast, setToast] = useState(null);
  const hideToast = useCallback(() => setToast(null), []);
  const [dialog] = dialogQueue;

  const feedback = useMemo(
    () => ({
      showToast: setToast,
      confirm(options) {
        Keyboard.dismiss();
        return new Promise((resolve) =>
          setDialogQueue((queue) => [...queue, { options, resolve }]),
        );
      },
    }),
    [],
  );

  function answerDialog(isConfirmed) {
    setDialogQueue((queue) => queue.filter((entry) => entry !== dialog));
    dialog.resolve(isConfirmed);
  }

  return (
    <FeedbackContext value={feedback}>
      {/* A flattened view would gain a native view with each dialog, and re-parent every screen. */}
      <View aria-hidden={Boolean(dialog)} collapsable={false} style={styles.content}>
        {children}
      </View>
      {toast && <Toast toast={toast} onHide={hideToast} />}
      {dialog && <ConfirmDialog {...dialog.options} onAnswer={answerDialog} />}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
