import { pushDataSchema } from '@trade-service/domain';
import { noop } from 'es-toolkit/function';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useSyncStatus } from '../../sync/account-context.ts';
import { useCloseOverlays } from '../../ui/overlays/overlay-stack.tsx';
import { useAction } from '../../ui/use-action.ts';
import { usePermission } from '../../ui/use-permission.ts';
import { waitForSync } from '../sync-status/wait-for-sync.ts';
import { logRegistrationFailure, openNotification, registerPushToken } from './push.ts';

/** How long a tap waits for the change that the push announced. After that the record opens, and updates live. */
const SYNC_TIMEOUT_MS = 1500;

/** Keeps the push token registered, and opens the record of a tapped push. */
export function PushListener(): null {
  const { push } = useServices();
  const account = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const isGranted = usePermission(push).status === 'granted';
  const closeOverlays = useCloseOverlays('Discard your changes and open the alert?');

  useEffect(() => {
    if (isOnline && isGranted) registerPushToken(account, push).catch(logRegistrationFailure);
  }, [account, push, isOnline, isGranted]);

  const openTappedRecord = useAction(async (data: unknown) => {
    await waitForSync(account.sync, SYNC_TIMEOUT_MS).catch(noop);
    const pushData = pushDataSchema.parse(data);
    if (await closeOverlays()) await openNotification(account, pushData);
  });
  const handleTap = useEffectEvent(openTappedRecord.run);
  useEffect(() => push.subscribeToTaps((data) => handleTap(data)), [push]);
  return null;
}
