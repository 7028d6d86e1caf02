import { zodResolver } from '@hookform/resolvers/zod';
import { hasInvalidEmail, messageDestinationSchema, type Client, type MessageDestination } from '@trade-service/domain';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../sync/account-context.ts';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { FormModal } from '../../ui/forms/form-screen.tsx';

interface RecipientModalProps {
  client: Client;
  channel: MessageDestination['channel'];
  onSend: (destination: MessageDestination) => void;
  onClose: () => void;
}

/** Asks for the email address or mobile number that a send lacks, saves it to the client, and sends. */
export function RecipientModal({ client, channel, onSend, onClose }: RecipientModalProps): ReactElement {
  const { mutate } = useAccount();
  const isEmail = channel === 'email';
  // A client has one phone number, and a landline must not be overwritten.
  const shouldSaveRecipient = isEmail || client.phone === null;
  const form = useForm({
    resolver: zodResolver(messageDestinationSchema),
    defaultValues: { channel, recipient: isEmail ? (client.email ?? '') : '' },
  });

  async function saveAndSend(destination: MessageDestination): Promise<void> {
    if (shouldSaveRecipient) {
      const changes = isEmail ? { email: destination.recipient } : { phone: destination.recipient };
      await mutate('updateClient', { clientId: client.id, changes });
    }
    onSend(destination);
  }

  function getHint(): string {
    if (isEmail && hasInvalidEmail(client)) return `Email to ${client.email} bounced last time.`;
    return shouldSaveRecipient ? `Saved to ${client.name} for next time.` : 'Their saved number stays as it is.';
  }

  return (
    <FormModal
      title={isEmail ? 'Send by email' : 'Send by text'}
      submitLabel={shouldSaveRecipient ? 'Save and send' : 'Send text'}
      form={form}
      onSubmit={saveAndSend}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="recipient"
        label={isEmail ? 'Email' : 'Mobile'}
        kind={isEmail ? 'email' : 'phone'}
        hint={getHint()}
        autoComplete="off"
        autoFocus
      />
    </FormModal>
  );
}
