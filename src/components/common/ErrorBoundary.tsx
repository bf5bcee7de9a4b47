import { Component, type ReactNode } from 'react';

import { FailureView } from './FailureView';

interface ErrorBoundaryProps {
  children: ReactNode;
  onError: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureView
        title="This screen could not be shown"
        message="Everything you saved is still on this phone."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
