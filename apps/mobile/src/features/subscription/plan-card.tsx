import type { Tone } from '@trade-service/theme';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CreditCard from 'lucide-react-native/icons/credit-card';
import FileText from 'lucide-react-native/icons/file-text';
import Globe from 'lucide-react-native/icons/globe';
import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useSyncStatus } from '../../sync/account-context.ts';
import { IconTile } from '../../ui/icon-tile.tsx';
import type { IconGlyph } from '../../ui/icon.tsx';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { Text } from '../../ui/text.tsx';
import { useSessionToken } from '../auth/session-context.ts';
import { formatPlanPrice } from './describe-subscription.ts';

const PLAN_FEATURES: { icon: IconGlyph; tone: Tone; title: string; subtitle: string }[] = [
  { icon: FileText, tone: 'info', title: 'Unlimited quotes and invoices', subtitle: 'With GST worked out to the cent' },
  { icon: CalendarDays, tone: 'warning', title: 'Jobs, forms and receipts', subtitle: 'With or without reception' },
  { icon: CreditCard, tone: 'success', title: 'Card payments and Xero', subtitle: 'We add no fees of our own' },
  { icon: Globe, tone: 'info', title: 'Your own website', subtitle: 'Enquiries arrive as leads' },
];

export function PlanCard({ hasFeatures = false }: { hasFeatures?: boolean }): ReactElement {
  const price = usePriceText();
  return (
    <Card>
      <CardBody>
        <Text variant="secondary" color="textSecondary">
          One plan. Cancel anytime.
        </Text>
        <Text variant={price.isKnown ? 'title' : 'body'} color={price.isKnown ? 'text' : 'textSecondary'}>
          {price.text}
        </Text>
      </CardBody>
      {hasFeatures &&
        PLAN_FEATURES.map(({ icon, tone, ...texts }) => (
          <Row key={texts.title} leading={<IconTile icon={icon} tone={tone} />} lineCount={0} {...texts} />
        ))}
    </Card>
  );
}

function usePriceText(): { text: string; isKnown: boolean } {
  const { billing } = useServices();
  const token = useSessionToken();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [price, setPrice] = useState({ text: 'Getting the price…', isKnown: false });

  useEffect(() => {
    if (!isOnline || token === null) return;
    billing.getPlan(token).then(
      (plan) => setPrice({ text: formatPlanPrice(plan), isKnown: true }),
      () => setPrice({ text: "We can't get the price right now.", isKnown: false }),
    );
  }, [billing, token, isOnline]);

  return isOnline === false && !price.isKnown
    ? { text: "You're offline. Connect to see the price.", isKnown: false }
    : price;
}
