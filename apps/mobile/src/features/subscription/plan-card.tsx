import { useEffect, useState, type ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useSyncStatus } from '../../sync/account-context.ts';
import { Card, CardBody } from '../../ui/lists/card.tsx';
import { Section } from '../../ui/lists/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useSessionToken } from '../auth/session-context.ts';
import { CheckList } from './check-list.tsx';
import { formatPlanPrice } from './describe-subscription.ts';

const PLAN_FEATURES = [
  'Unlimited clients, quotes, jobs and invoices',
  'Card payments, Xero and your own website',
  'No lock-in. Cancel anytime.',
];

const LAPSED_ACCESS = [
  'See, edit and export everything',
  'Finish visits and record payments',
  'Let clients accept quotes, pay and enquire',
];

export function PlanCard(): ReactElement {
  const price = usePriceText();
  return (
    <Card>
      <CardBody>
        <Text variant="secondary" color="textSecondary">
          One plan, everything included
        </Text>
        <Text variant={price.isKnown ? 'title' : 'body'} color={price.isKnown ? 'text' : 'textSecondary'}>
          {price.text}
        </Text>
      </CardBody>
      <CheckList lines={PLAN_FEATURES} />
    </Card>
  );
}

export function LapsedAccessSection(): ReactElement {
  return (
    <Section title="Without it, you can still">
      <Card>
        <CheckList lines={LAPSED_ACCESS} />
      </Card>
    </Section>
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
