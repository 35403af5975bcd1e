import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { getErrorMessage } from '@/services/serviceErrors';
import { translate } from '@/src/i18n/translate';

import { StartupFailure } from './StartupScreens';

type ErrorBoundaryState = { cause: string | null };

/** The runtime lives outside React, so a recording continues while this shows. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { cause: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { cause: getErrorMessage(error) };
  }

  override render(): ReactNode {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <StartupFailure
        title={translate('startup.crashTitle')}
        body={translate('startup.crashBody', { cause })}
        onRetry={() => this.setState({ cause: null })}
      />
    );
  }
}
