import CirclePause from 'lucide-react-native/icons/circle-pause';
import Unplug from 'lucide-react-native/icons/unplug';
import { useState, type ReactElement } from 'react';
import { useAccount } from '../../sync/account-context.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { ActionSheet } from '../../ui/overlays/action-sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { disconnectStripe } from './stripe-commands.ts';

export function DisconnectStripeButton(): ReactElement {
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const disconnectAccount = useAction((shouldKeepAccount: boolean) => disconnectStripe(account, { shouldKeepAccount }));
  return (
    <>
      <TextButton label="Disconnect" color="danger" onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ActionSheet
          title="Disconnect Stripe?"
          subtitle="Clients won't be able to pay by card. Your Stripe account and past payments stay as they are."
          actions={[
            {
              label: 'Disconnect for now',
              subtitle: 'Connect this account again at any time',
              icon: CirclePause,
              onPress: () => disconnectAccount.run(true),
            },
            {
              label: 'Remove this account',
              subtitle: 'Connecting again sets up a new one',
              icon: Unplug,
              isDestructive: true,
              onPress: () => disconnectAccount.run(false),
            },
          ]}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
