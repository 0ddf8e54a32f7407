import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { Placeholder } from './placeholder';

interface Props {
  /** Shown in place of the usual message. */
  fallback?: ReactNode;
  /** A way out, for when it is the draft that breaks the screen. */
  onStartNew?: () => void;
  children: ReactNode;
}

export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  private readonly retry = (): void => this.setState({ failed: false });

  private readonly startNew = (): void => {
    this.props.onStartNew?.();
    this.retry();
  };

  render(): ReactNode {
    const { fallback, onStartNew, children } = this.props;
    if (!this.state.failed) return children;
    return (
      fallback ?? (
        <Placeholder icon={CircleAlert} title="This screen stopped working" text="Your saved work is safe.">
          <Button label="Try again" variant="primary" onPress={this.retry} />
          {onStartNew && <Button label="Start a new calculation" onPress={this.startNew} />}
        </Placeholder>
      )
    );
  }
}
