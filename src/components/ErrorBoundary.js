import { Component } from 'react';
import { noteError } from '@/src/diagnostics';
import { ErrorState } from './states';

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    noteError(error);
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
