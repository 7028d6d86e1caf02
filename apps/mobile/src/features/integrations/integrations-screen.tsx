import type { ReactElement } from 'react';
import { BackHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { ConnectionNotice } from '../sync-status/connection-notice.tsx';
import { XeroCard } from '../xero/xero-card.tsx';
import { StripeCard } from './stripe-card.tsx';

export function IntegrationsScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Integrations" />}>
      <ScrollBody>
        <ConnectionNotice />
        <XeroCard />
        <StripeCard />
      </ScrollBody>
    </Screen>
  );
}
