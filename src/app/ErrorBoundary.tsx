import { Component, type ReactNode } from 'react';

import { FailureScreen } from './screens/FailureScreen';

interface ErrorBoundaryProps {
  onRestart: () => void;
  children: ReactNode;
}

/** React logs the error that it catches here. Restart mounts `children` again, at the first screen. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  private readonly restartChildren = (): void => {
    this.props.onRestart();
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        title="Something went wrong"
        message="Your saved samples are safe on this phone."
        actionLabel="Restart"
        onAction={this.restartChildren}
      />
    );
  }
}
