import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ComponentType, type ReactNode } from 'react';
import { create } from 'zustand';
import { Page } from '@/components/patterns/page';
import { Placeholder } from '@/components/patterns/placeholder';
import { Button } from '@/components/ui/button';
import { APP_NAME } from '@/lib/brand';

export type LazyScreen<P> = ((props: P) => ReactNode) & { fetch(): Promise<void> };

/** Unlike React.lazy, this can be fetched ahead of need, and tries again after the signal has dropped. */
export function lazyScreen<P extends object>(load: () => Promise<ComponentType<P>>): LazyScreen<P> {
  const useCode = create<{ Screen?: ComponentType<P>; failed?: boolean }>(() => ({}));

  async function fetch(): Promise<void> {
    if (useCode.getState().Screen) return;
    useCode.setState({ failed: false });
    await load().then(
      (Screen) => useCode.setState({ Screen }),
      (error: unknown) => {
        console.warn(error);
        useCode.setState({ failed: true });
      },
    );
  }

  function Loader(props: P): ReactNode {
    const { Screen, failed } = useCode();
    useEffect(() => void fetch(), []);
    if (Screen) return <Screen {...props} />;
    return (
      <Page title={APP_NAME}>
        {failed ? (
          <Placeholder icon={WifiOff} title="This screen has not loaded" text="Check the connection.">
            <Button label="Try again" variant="primary" onPress={() => void fetch()} />
          </Placeholder>
        ) : (
          <Placeholder title="Loading" />
        )}
      </Page>
    );
  }

  return Object.assign(Loader, { fetch });
}
