import { Component, type PropsWithChildren } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { ScrollArea } from './ScrollArea';

interface ErrorBoundaryProps extends PropsWithChildren {
  /** Runs before `children` mount again. */
  onReset(): void;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  private resetError = () => {
    this.props.onReset();
    this.setState({ hasError: false });
  };

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScrollArea>
        <EmptyState
          icon="bandage"
          title="Something went wrong"
          message="Your players and matches are safe on this device."
        >
          <Button label="Back to the start" onPress={this.resetError} />
        </EmptyState>
      </ScrollArea>
    );
  }
}
