import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '../i18n';
import { ErrorScreen } from './ErrorScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }

    return (
      <ErrorScreen
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
