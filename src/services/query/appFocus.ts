import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/**
 * Pauses React Query's polling outside the foreground, and refetches stale reads on return.
 * Returns the function that stops it.
 */
export function startFocusTracking(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => subscription.remove();
}
