import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from '@/src/screens/RecoveryScreen';
import type { CrashReporter } from '@/src/shared/crashReporting/CrashReporter';
import { CrashReporterContext } from '@/src/shared/hooks/useCrashReporter';

interface ErrorBoundaryProps {
  children: ReactNode;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  static override contextType = CrashReporterContext;

  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    (this.context as CrashReporter).reportError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onContinue={() => this.setState({ hasError: false })} />;
  }
}
