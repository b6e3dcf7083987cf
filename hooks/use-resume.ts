import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` now, and whenever the app returns to the foreground. */
export function useLaunchAndResume(callback: () => void): void {
  useEffect(() => {
    callback();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') callback();
    });
    return () => subscription.remove();
  }, [callback]);
}
