import { getTradeChanges, tradeLabels, tradeSchema, type Website } from '@trade-service/domain';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useBusiness } from '../../sync/account-context.ts';
import { Badge } from '../../ui/badge.tsx';
import { SelectRow } from '../../ui/inputs/select-row.tsx';
import { SwitchRow } from '../../ui/inputs/switch-row.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { useConcurrentAction } from '../../ui/use-action.ts';
import { SlugModal } from './slug-modal.tsx';
import { useEditWebsite } from './use-website.ts';
import { getDomainBadge } from './website-wording.ts';

const tradeOptions = tradeSchema.options.map((trade) => ({ value: trade, label: tradeLabels[trade] }));

export function OptionsSection({ website }: { website: Website }): ReactElement {
  const { address } = useBusiness();
  const editWebsite = useConcurrentAction(useEditWebsite());

  return (
    <Section title="Options">
      <Card>
        <SwitchRow
          label="Contact form"
          hint="Enquiries arrive as leads"
          value={website.hasContactForm}
          onChange={(hasContactForm) => editWebsite(() => ({ hasContactForm }))}
        />
        {(address !== '' || website.isAddressShown) && (
          <SwitchRow
            label="Show my address"
            hint={address}
            value={website.isAddressShown}
            onChange={(isAddressShown) => editWebsite(() => ({ isAddressShown }))}
          />
        )}
        <SelectRow
          label="Trade"
          options={tradeOptions}
          value={website.trade}
          onChange={(trade) => editWebsite((current) => getTradeChanges(current, trade))}
        />
        <Row
          title="Business details"
          subtitle="Your logo, phone, email, ABN and licence"
          lineCount={2}
          onPress={() => router.push('/settings/profile')}
        />
        {website.slug !== null && <SlugRow slug={website.slug} />}
        <Row
          title="Custom domain"
          subtitle={website.customDomain ?? 'Use an address that you own'}
          trailing={website.customDomain === null ? undefined : <Badge {...getDomainBadge(website)} />}
          onPress={() => router.push('/settings/website/domain')}
        />
      </Card>
    </Section>
  );
}

function SlugRow({ slug }: { slug: string }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Row title="Web address" subtitle={slug} onPress={() => setIsEditing(true)} />
      {isEditing && <SlugModal slug={slug} onClose={() => setIsEditing(false)} />}
    </>
  );
}
