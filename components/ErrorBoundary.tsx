import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { redactError } from '../utils/redactError';

type ErrorBoundaryProps = PropsWithChildren<{
  renderFallback: (onRetry: () => void) => ReactNode;
}>;

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(error: unknown) {
    // React reports a render error after this call, and without the global error handler.
    if (!__DEV__) {
      redactError(error);
    }
    return { hasError: true };
  }

  override render() {
    return this.state.hasError
      ? this.props.renderFallback(() => this.setState({ hasError: false }))
      : this.props.children;
  }
}

export default ErrorBoundary;
