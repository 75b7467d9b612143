import { useState } from 'react';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';

/** Runs `action`, then shows its error, or its result if that is a string. */
export default function PanelButton({ label, action }) {
  const [state, setState] = useState({ isBusy: false, message: null });

  async function runAction() {
    setState({ isBusy: true, message: null });
    try {
      setState({ isBusy: false, message: await action() });
    } catch (error) {
      setState({ isBusy: false, message: error.message });
    }
  }

  return (
    <>
      <Button variant="secondary" label={label} isBusy={state.isBusy} onPress={runAction} />
      {typeof state.message === 'string' && <AppText variant="caption">{state.message}</AppText>}
    </>
  );
}
