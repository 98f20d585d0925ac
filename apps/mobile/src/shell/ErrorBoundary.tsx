import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { i18n } from '../i18n/i18n';
import { reloadHost } from '../platform/host';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

interface ErrorBoundaryProps {
  children: ReactNode;
  /** Draws nothing after a failure, for parts that the app works without. */
  silent?: boolean;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  private retry = (): void => {
    // On the web the usual cause is a script that failed to load.
    reloadHost();
    this.setState({ failed: false });
  };

  override render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    if (this.props.silent) return null;
    return (
      <Screen>
        <EmptyState
          icon={CircleAlert}
          title={i18n.t('failure.crashTitle')}
          message={i18n.t('failure.crashMessage')}
        >
          <Button label={i18n.t('tryAgain')} onPress={this.retry} />
        </EmptyState>
      </Screen>
    );
  }
}
