import { Component, type ReactNode } from 'react';
import { Translation } from 'react-i18next';

import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a crashed tree with an error screen whose retry button mounts the tree again. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen>
        <Translation>
          {(t) => (
            <ErrorState
              message={t('common.crashMessage')}
              onRetry={() => this.setState({ hasError: false })}
            />
          )}
        </Translation>
      </Screen>
    );
  }
}
