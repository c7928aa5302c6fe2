import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { FailureScreen } from './FailureScreen';
import { describeError } from '../features/errors/describeError';
import { t } from '../i18n/translate';

interface ErrorBoundaryState {
  reason: string | null;
}

/** Catches a render error. The runtime is outside React, so recording continues meanwhile. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { reason: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { reason: describeError(error) };
  }

  override render(): ReactNode {
    const { reason } = this.state;
    if (reason === null) return this.props.children;
    return (
      <FailureScreen
        title={t('errors.crashTitle')}
        message={t('errors.crashMessage', { reason })}
        onRetry={() => this.setState({ reason: null })}
      />
    );
  }
}
