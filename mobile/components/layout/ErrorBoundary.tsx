import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component, type ReactNode } from 'react';

import { ErrorState } from '#mobile/components/ui/StateViews.tsx';
import { i18n } from '#mobile/lib/i18n/index.ts';

import { Screen } from './Screen.tsx';

interface ErrorBoundaryProps {
  onError: (error: Error) => void;
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces the screens after a rendering error. The services, and a recording, keep running. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    hideSplashScreen();
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ErrorState
          title={i18n.t('crash.title', { ns: 'app' })}
          message={i18n.t('crash.message', { ns: 'app' })}
          onRetry={() => this.setState({ hasError: false })}
        />
      </Screen>
    );
  }
}
