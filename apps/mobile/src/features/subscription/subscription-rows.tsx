import type { ReactElement } from 'react';
import { Badge } from '../../ui/badge.tsx';
import { IconTile } from '../../ui/icon-tile.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { openSubscription } from './open-subscription.ts';
import { phaseStyles } from './phase-styles.ts';
import { useSubscriptionSummary } from './use-subscription-summary.ts';

const TRIAL_WARNING_DAY_COUNT = 2;

/** The row in Settings. */
export function SubscriptionRow(): ReactElement {
  const summary = useSubscriptionSummary();
  const { icon, tone } = phaseStyles[summary?.phase ?? 'trial'];
  return (
    <Row
      leading={<IconTile icon={icon} tone={tone} />}
      title="Subscription"
      subtitle={summary?.headline}
      lineCount={2}
      trailing={summary ? <Badge label={summary.label} tone={tone} /> : undefined}
      onPress={openSubscription}
    />
  );
}

/** Shown on Today in the trial's last days, after a failed payment, and while lapsed. */
export function SubscriptionWarning(): ReactElement | null {
  const summary = useSubscriptionSummary();
  if (!summary) return null;
  const { phase, label, headline, trialDayCount } = summary;
  const isTrialEnding = trialDayCount !== null && trialDayCount <= TRIAL_WARNING_DAY_COUNT;
  if (!isTrialEnding && phase !== 'pastDue' && phase !== 'expired') return null;

  const { icon, tone } = phaseStyles[phase];
  return (
    <Card>
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        title={phase === 'expired' ? headline : `${label}: ${headline.toLowerCase()}`}
        subtitle={phase === 'pastDue' ? 'For your subscription' : 'Subscribe to keep going'}
        lineCount={2}
        onPress={openSubscription}
      />
    </Card>
  );
}
