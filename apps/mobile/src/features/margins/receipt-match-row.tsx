import { formatMoney, type ReceiptMatch } from '@trade-service/domain';
import Link from 'lucide-react-native/icons/link';
import type { ReactElement } from 'react';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useLinkMaterial } from './use-link-material.ts';

export function ReceiptMatchRow({ item, reference, expense }: ReceiptMatch): ReactElement {
  const linkMaterial = useLinkMaterial();
  return (
    <Row
      leading={<IconTile icon={Link} tone="warning" />}
      title="Counted twice?"
      subtitle={`The ${formatMoney(expense.amountCents)} receipt from ${expense.supplier} matches ${item.description}.`}
      lineCount={4}
      trailing={
        <TextButton
          label="Link"
          accessibleName={`Link ${item.description} to its receipt`}
          onPress={() => linkMaterial([reference], expense.id)}
        />
      }
    />
  );
}
