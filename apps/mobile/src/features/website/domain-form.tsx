import { zodResolver } from '@hookform/resolvers/zod';
import { domainRequestSchema, errorWording, getErrorCode } from '@trade-service/domain';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useAccount } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { EmptyState } from '../../ui/states/empty-state.tsx';
import { useAction } from '../../ui/use-action.ts';
import { OfflineBanner } from '../sync-status/offline-banner.tsx';
import { claimDomain } from './website-commands.ts';

export function DomainForm(): ReactElement {
  const account = useAccount();
  const form = useForm({ resolver: zodResolver(domainRequestSchema), defaultValues: { domain: '' } });
  const submitForm = useAction(
    form.handleSubmit(async ({ domain }) => {
      try {
        await claimDomain(account, domain);
      } catch (error) {
        if (getErrorCode(error) !== 'invalid_domain') throw error;
        form.setError('domain', { message: errorWording.invalid_domain });
      }
    }),
  );

  return (
    <Screen
      header={<BackHeader title="Custom domain" />}
      footer={<Button label="Continue" isBusy={submitForm.isRunning} onPress={submitForm.run} />}
    >
      <ScrollBody>
        <OfflineBanner />
        <EmptyState
          icon={Globe}
          title="Use your own address"
          message="Already own a domain? Add two records where you bought it, and your website shows there."
        />
        <FormTextField
          control={form.control}
          name="domain"
          label="Domain"
          kind="url"
          placeholder="www.example.com.au"
          hint="Start with www if you can. Your email isn't affected."
          onSubmit={submitForm.run}
        />
      </ScrollBody>
    </Screen>
  );
}
