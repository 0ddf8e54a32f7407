import { useEffect, useEffectEvent } from 'react';

/** In a browser, Escape does what Android's back button does. */
export function useBackKey(onBack: () => void): void {
  const back = useEffectEvent(onBack);
  useEffect(() => {
    const onKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') back();
    };
    // Text fields stop key events from bubbling, so listen on the way down.
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }, []);
}
