import { Component, type ReactNode } from 'react';

import type { CrashReporter } from '../services/crashReporter/types';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Footer } from './Footer';
import { Screen, ScrollContent } from './Screen';

interface ErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

/** Reports a rendering error, and offers to mount `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error: Error) {
    this.props.crashReporter.reportError(error);
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScrollContent>
          <EmptyState
            message="Something went wrong."
            detail="Your songs and notes are safe."
          />
        </ScrollContent>
        <Footer>
          <Button
            label="Back to Earmark"
            onPress={() => this.setState({ hasError: false })}
          />
        </Footer>
      </Screen>
    );
  }
}
