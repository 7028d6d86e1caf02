import { isDomainConnected, type Website } from '@trade-service/domain';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { BackHeader, RecordHeading } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { DnsRecordSection } from './dns-record-section.tsx';
import { findWebsite } from './use-website.ts';
import { checkDomain, removeDomain } from './website-commands.ts';
import { getDomainBadge } from './website-wording.ts';

export function DomainSetup({ website, domain }: { website: Website; domain: string }): ReactElement {
  const { feedback } = useServices();
  const account = useAccount();
  const businessId = useBusiness().id;
  const isConnected = isDomainConnected(website);

  const checkRecords = useAction(async () => {
    await checkDomain(account);
    const checkedWebsite = await findWebsite(account.database.reader, { businessId });
    if (checkedWebsite && isDomainConnected(checkedWebsite)) feedback.showToast('Your domain is connected', 'success');
    else feedback.showToast('Not connected yet', 'error');
  });
  const confirmRemoveDomain = useAction(async () => {
    const isConfirmed =
      !website.domainVerified ||
      (await feedback.confirm({
        title: `Remove ${domain}?`,
        message: 'Your website will stop showing there. Its default address keeps working.',
        confirmLabel: 'Remove',
        cancelLabel: 'Cancel',
        isDestructive: true,
      }));
    if (isConfirmed) await removeDomain(account);
  });

  return (
    <Screen
      header={<BackHeader title="Custom domain" />}
      footer={
        <Button
          label="Check records"
          variant={isConnected ? 'secondary' : 'primary'}
          isBusy={checkRecords.isRunning}
          onPress={checkRecords.run}
        />
      }
    >
      <ScrollBody>
        <ConnectionNotice />
        <RecordHeading
          badge={getDomainBadge(website)}
          title={domain}
          subtitle={
            isConnected
              ? 'Keep both records in place to stay connected.'
              : 'Sign in where you bought the domain, open its DNS settings and add these two records. We check every hour.'
          }
        />
        {isConnected && website.publishedContent === null && (
          <Notice tone="warning" icon={EyeOff} title="Publish your website to show it here" />
        )}
        {website.dnsRecords.map((record) => (
          <DnsRecordSection key={record.type} record={record} />
        ))}
        <TextButton label="Remove domain" color="danger" onPress={confirmRemoveDomain.run} />
      </ScrollBody>
    </Screen>
  );
}
