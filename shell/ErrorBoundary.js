import { Component } from 'react';
import ErrorScreen from './ErrorScreen';

export default class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Your log is safe on this phone, and a walk being recorded carries on."
        onRetry={() => this.setState({ hasFailed: false })}
      />
    );
  }
}
