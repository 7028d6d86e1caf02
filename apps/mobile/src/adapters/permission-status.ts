import type { PermissionStatus } from '../services/services.ts';

/** Android reports "denied" while it can still ask, which for the app is the same as not having asked. */
export function toPermissionStatus({
  granted,
  canAskAgain,
}: {
  granted: boolean;
  canAskAgain: boolean;
}): PermissionStatus {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
