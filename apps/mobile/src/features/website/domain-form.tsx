import { zodResolver } from '@hookform/resolvers/zod';
import { domainRequestSchema, errorWording, getErrorCode } from '@trade-service/domain';
import { spacing } from '@trade-service/theme';
import Copy from 'lucide-react-native/icons/copy';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { FormTextField } from '../../ui/forms/form-fields.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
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
        <ConnectionNotice />
        <View style={styles.heading}>
          <Text variant="title" role="heading">
            Use your own address
          </Text>
          <Text color="textSecondary">Show your website at a domain you own.</Text>
        </View>
        <FormTextField
          control={form.control}
          name="domain"
          label="Domain"
          kind="url"
          placeholder="www.example.com.au"
          hint="Start with www if you can."
          onSubmit={submitForm.run}
        />
        <Section title="What happens next">
          <Card>
            <Row
              leading={<IconTile icon={Copy} tone="info" />}
              title="Add two records"
              subtitle="Copy them into the DNS settings where you bought the domain."
              lineCount={0}
            />
            <Row
              leading={<IconTile icon={Lock} tone="success" />}
              title="We check and secure it"
              subtitle="Your website then shows there, with the padlock."
              lineCount={0}
            />
          </Card>
        </Section>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
