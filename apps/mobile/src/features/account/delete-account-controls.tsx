import { router } from 'expo-router';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useDeleteAccount } from './use-delete-account.ts';

/** The way into the Delete account screen, from Settings. */
export function DeleteAccountCard(): ReactElement {
  return (
    <Card>
      <Row
        leading={<IconTile icon={UserX} />}
        title="Delete account"
        subtitle="Remove your business for good"
        onPress={() => router.push('/settings/delete-account')}
      />
    </Card>
  );
}

/** For a user who has not finished setup, and so has no records to keep. */
export function DeleteEmptyAccountButton(): ReactElement {
  const deleteAccount = useDeleteAccount("We'll remove your sign-in and email address. You can sign up again anytime.");
  return <TextButton label="Delete account" color="textSecondary" onPress={deleteAccount.run} />;
}
