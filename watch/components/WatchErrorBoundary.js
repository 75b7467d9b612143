import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import MessageScreen from '../MessageScreen';

/** A reload restores the recording from its journal. */
export default class WatchErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  render() {
    return this.state.hasFailed ? (
      <MessageScreen
        message="Something went wrong. Your walks are kept."
        closeLabel="Restart"
        onClose={reloadAppAsync}
      />
    ) : (
      this.props.children
    );
  }
}
