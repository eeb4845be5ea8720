import { Component, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';

import { useTheme } from '@/context/ThemeContext';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ScreenScrollView } from '../ui/ScreenScrollView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering with a recovery screen. React logs the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

function RecoveryScreen({ onRestart }: { onRestart: () => void }): ReactElement {
  const { colors } = useTheme();
  return (
    <ScreenScrollView screenKind="stack" style={{ backgroundColor: colors.background }}>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        message="Arcmile couldn't show this screen, but everything you saved is safe."
      >
        <Button label="Restart Arcmile" icon="refresh" onPress={onRestart} />
      </EmptyState>
    </ScreenScrollView>
  );
}
