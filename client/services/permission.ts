import type { PermissionResponse } from 'expo';

/**
 * Whether only the system's settings can help. Android also calls a permission denied once "Only
 * this time" has lapsed, and that one is worth asking for again.
 */
export function isRefused({ status, canAskAgain }: PermissionResponse, askedThisRun: boolean) {
  return status === 'denied' && (askedThisRun || !canAskAgain);
}
