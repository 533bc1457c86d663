import { useEffect, useReducer, useState } from 'react';
import { Platform } from 'react-native';

/** Several times as long as a modal takes to fade in. */
const RETRY_MS = 1500;

/**
 * iOS refuses a modal while another, a share sheet or a picker is open. React Native never asks
 * again, and the unseen modal then swallows every touch. Use `attempt` as the modal's key.
 */
export function useModalRetry() {
  const [shown, setShown] = useState(Platform.OS !== 'ios');
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (shown) return;
    const timer = setInterval(retry, RETRY_MS);
    return () => clearInterval(timer);
  }, [shown]);
  return { attempt, onShow: () => setShown(true) };
}
