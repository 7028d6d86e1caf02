import { formatPhone } from '@trade-service/domain';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { Icon } from '../../ui/icon.tsx';
import { CheckboxRow } from '../../ui/lists/checkbox-row.tsx';
import { Row } from '../../ui/lists/row.tsx';
import type { ContactCandidate } from './contact-candidates.ts';

interface ContactRowProps {
  candidate: ContactCandidate;
  isSelected: boolean;
  onToggle: () => void;
}

export function ContactRow({ candidate, isSelected, onToggle }: ContactRowProps): ReactElement {
  const { client, isExistingClient, similarClient } = candidate;
  if (isExistingClient) {
    return (
      <Row
        leading={<Icon glyph={UserCheck} color="textSecondary" size={26} />}
        title={client.name}
        titleColor="textSecondary"
        subtitle="Already a client"
      />
    );
  }
  return (
    <CheckboxRow
      isChecked={isSelected}
      onToggle={onToggle}
      title={client.name}
      subtitle={getSubtitle(candidate)}
      lineCount={2}
      trailing={similarClient && <Badge label="Duplicate?" tone="warning" />}
    />
  );
}

function getSubtitle({ client: { name, phone, email, notes }, similarClient }: ContactCandidate): string {
  if (similarClient) return `Same ${similarClient.reason} as ${similarClient.client.name}`;
  const contactText = phone ? formatPhone(phone) : email;
  if (contactText === name) return 'No name saved';
  return contactText ?? (notes ? 'Incomplete phone or email' : 'No phone or email');
}
