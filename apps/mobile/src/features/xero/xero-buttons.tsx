import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { useAction } from '../../ui/use-action.ts';
import { disconnectXero, startXeroConsent } from './xero-commands.ts';

export function ConnectXeroButton({ label }: { label: string }): ReactElement {
  const { browser } = useServices();
  const account = useAccount();
  const connectXero = useAction(async () => browser.open(await startXeroConsent(account)));
  return <Button label={label} isBusy={connectXero.isRunning} onPress={connectXero.run} />;
}

export function DisconnectXeroButton(): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const confirmDisconnect = useAction(async () => {
    const isConfirmed = await feedback.confirm({
      title: 'Disconnect Xero?',
      message: "Syncing stops. What's already in Xero stays there, and won't be sent twice if you reconnect.",
      confirmLabel: 'Disconnect',
      cancelLabel: 'Cancel',
      isDestructive: true,
    });
    if (isConfirmed) await disconnectXero(account);
  });
  return (
    <TextButton label="Disconnect" accessibleName="Disconnect Xero" color="danger" onPress={confirmDisconnect.run} />
  );
}
