import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorState {
  error: Error | null;
}

/** Sits below CallProvider, so that a render error does not end a live call. */
export class ScreenErrorBoundary extends Component<{ children: ReactNode }, ErrorState> {
  override state: ErrorState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (error === null) return this.props.children;
    return <CrashScreen error={error} retry={async () => this.setState({ error: null })} />;
  }
}
