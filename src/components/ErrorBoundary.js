import { Component } from 'react';
import { ErrorState } from './states';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return (
      <ErrorState
        text="This screen could not be shown. Everything that you saved is still on this device."
        onRetry={() => this.setState({ failed: false })}
      />
    );
  }
}
