import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { Permission, PermissionStatus } from '../services/services.ts';

/** Returns a permission's status, null until it is known. It is read again on returning from a prompt or from Settings. */
export function usePermission(permission: Permission): {
  status: PermissionStatus | null;
  requestPermission: () => Promise<void>;
} {
  const [status, setStatus] = useState<PermissionStatus | null>(null);
  useEffect(() => {
    const readStatus = (): void => void permission.getPermission().then(setStatus);
    readStatus();
    const subscription = AppState.addEventListener('change', readStatus);
    return () => subscription.remove();
  }, [permission]);
  return { status, requestPermission: async () => setStatus(await permission.requestPermission()) };
}
